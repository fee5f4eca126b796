import type { DeskCase } from '@moto/contract/desk';
import { eq, sql } from 'drizzle-orm';
import { readCode } from '../jobs/codes';
import { jobs } from '../jobs/tables';
import type { Host } from '../platform/host';
import { wholeList } from '../platform/paging';
import { transact, type Platform } from '../platform/platform';
import { orNotFound } from '../platform/problem';
import { ticketPhoto } from '../support/photos';
import { tickets, type TicketRow } from '../support/tables';
import { closeTicket, messageExists, replyAsAgent } from '../support/tickets';
import { attachableTrips, attachJob } from './attaching';
import { admitToCase, caseQueue, casesFor, caseView } from './cases';
import { recordChange, recordOpening, type AgentRequest } from './record';
import { allowCash, changeStanding } from './standing';

export function registerCases({ api }: Host, s: Platform): void {
  async function act(
    { caller, params }: AgentRequest,
    action: 'reply' | 'close' | 'allow_cash' | 'attach',
    work: (tx: Platform, ticket: TicketRow) => Promise<void>,
  ): Promise<DeskCase> {
    await transact(s, async (tx) => {
      await work(tx, (await admitToCase(tx, caller.id, params.id)).ticket);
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
    act(request, 'close', (tx) => closeTicket(tx, request.params.id, request.body.seenMessages)),
  );
  api.route('GET /desk/cases/:id/trips', async ({ caller, params, query }) => {
    const { ticket } = await admitToCase(s, caller.id, params.id);
    await recordOpening(s, caller.id, 'case.open', params.id);
    return wholeList(await attachableTrips(s, caller.id, ticket, sql`starts_with(${jobs.code}, ${readCode(query.q)})`));
  });
  api.route('POST /desk/cases/:id/attach', (request) =>
    act(request, 'attach', (tx, ticket) => attachJob(tx, request.caller.id, ticket, request.body)),
  );
  api.route('POST /desk/cases/:id/standing', async ({ caller, params, body }) => {
    const { ticket } = await admitToCase(s, caller.id, params.id);
    await transact(s, (tx) => changeStanding(tx, caller.id, orNotFound(ticket.userId), body));
    return caseView(s, caller.id, params.id);
  });
  api.route('POST /desk/cases/:id/allow-cash', (request) =>
    act(request, 'allow_cash', (tx, { userId }) => allowCash(tx, orNotFound(userId))),
  );
}
