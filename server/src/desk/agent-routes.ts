import { setManager } from '../accounts/managers';
import type { AccountServices } from '../accounts/services';
import type { Host } from '../platform/host';
import { pageOf, wholeList } from '../platform/paging';
import { transact } from '../platform/platform';
import { addAgent } from './accounts';
import { agentIdByHandle, agentList, removeAgent } from './agents';
import { recordChange } from './record';
import { recordEntries } from './record-views';

export function registerAgents({ api }: Host, s: AccountServices): void {
  api.route('GET /desk/agents', async ({ caller }) => wholeList(await agentList(s, caller.id)));
  api.route('POST /desk/agents', async ({ caller, body }) => {
    await transact(s, async (tx) =>
      recordChange(
        tx,
        caller.id,
        'account.make_agent',
        await addAgent(tx, body.phone, { firstName: body.firstName ?? '' }),
      ),
    );
    return {};
  });
  api.route('PATCH /desk/agents/:id', async ({ caller, params, body: { manager } }) => {
    await transact(s, async (tx) => {
      const id = await agentIdByHandle(tx, params.id);
      await setManager(tx, id, manager);
      await recordChange(tx, caller.id, manager ? 'account.make_manager' : 'account.remove_manager', id);
    });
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
