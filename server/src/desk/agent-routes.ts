import type { AccountServices } from '../accounts/services';
import type { Host } from '../platform/host';
import { pageOf, wholeList } from '../platform/paging';
import { transact } from '../platform/platform';
import { addAgent } from './accounts';
import { agentList, removeAgent } from './agents';
import { recordChange } from './record';
import { recordEntries } from './record-views';

export function registerAgents({ api }: Host, s: AccountServices): void {
  api.route('GET /desk/agents', async ({ caller }) => wholeList(await agentList(s, caller.id)));
  api.route('POST /desk/agents', async ({ caller, body }) => {
    await transact(s, async (tx) => recordChange(tx, caller.id, 'account.make_agent', await addAgent(tx, body.phone)));
    return {};
  });
  api.route('DELETE /desk/agents/:id', async ({ caller, params }) => {
    await transact(s, async (tx) =>
      recordChange(tx, caller.id, 'account.remove_agent', await removeAgent(tx, params.id)),
    );
    return {};
  });
  api.route('GET /desk/record', async ({ caller, query }) => pageOf(await recordEntries(s, caller.id, query), query));
}
