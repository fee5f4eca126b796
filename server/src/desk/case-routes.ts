import type { DeskCase } from '@moto/contract/desk';
import { eq } from 'drizzle-orm';
import type { Host } from '../platform/host';
import { transact, type Platform } from '../platform/platform';
import { orNotFound } from '../platform/problem';
import { ticketPhoto } from '../support/photos';
import { tickets } from '../support/tables';
import { closeTicket, messageExists, replyAsAgent } from '../support/tickets';
import { allowCash } from './accounts';
import { admitToCase, caseQueue, casesFor, caseView } from './cases';
import { recordChange, recordOpening, type AgentRequest } from './record';

export function registerCases({ api }: Host, s: Platform): void {
  async function act(
    { caller, params }: AgentRequest,
    action: 'reply' | 'close' | 'allow_cash',
    work: (tx: Platform, ownerId: string | undefined) => Promise<void>,
  ): Promise<DeskCase> {
    await transact(s, async (tx) => {
      await work(tx, (await admitToCase(tx, caller.id, params.id)).owner?.id);
      await recordChange(tx, caller.id, `case.${action}`, params.id);
    });
    return caseView(s, caller.id, params.id);
  }

  api.route('GET /desk/cases', ({ caller, query }) => caseQueue(s, casesFor(caller.id, query.filter, query.q), query));

  api.route('GET /desk/cases/:id', async ({ caller, params }) => {
    const view = await caseView(s, caller.id, params.id);
    await recordOpening(s, caller.id, 'case.open', params.id);
    return view;
  });
  api.route('GET /desk/cases/:id/photo', async ({ caller, params }) => {
    await admitToCase(s, caller.id, params.id);
    const photo = await ticketPhoto(s, eq(tickets.id, params.id));
    await recordOpening(s, caller.id, 'case.photo', params.id);
    return photo;
  });
  api.creates('POST /desk/cases/:id/reply', {
    create: ({ caller, params, body }, id) =>
      act({ caller, params }, 'reply', (tx) =>
        replyAsAgent(tx, { id, ticketId: params.id, authorId: caller.id, text: body.text }),
      ),
    replay: async ({ caller, params }, id) =>
      (await messageExists(s, id)) ? caseView(s, caller.id, params.id) : undefined,
  });
  api.route('POST /desk/cases/:id/close', (request) =>
    act(request, 'close', (tx) => closeTicket(tx, request.params.id)),
  );
  api.route('POST /desk/cases/:id/allow-cash', (request) =>
    act(request, 'allow_cash', (tx, ownerId) => allowCash(tx, orNotFound(ownerId))),
  );
}
