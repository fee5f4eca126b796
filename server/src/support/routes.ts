import type { Ticket } from '@moto/contract/support';
import { and, eq, not, sql, type SQL } from 'drizzle-orm';
import { userById } from '../accounts/accounts';
import type { Host } from '../platform/host';
import { pageOf, wholeList } from '../platform/paging';
import type { Platform } from '../platform/platform';
import { orNotFound } from '../platform/problem';
import { attachPhoto, ticketPhoto } from './photos';
import { tickets } from './tables';
import { listedFor, messageExists, openTicket, ownTicket, writeAsOwner } from './tickets';
import { findTicket, latestTrips, ticketsAfter, ticketSummaries } from './views';

/** A ticket that is answered and closed in one go stays among the active ones until the answer is read. */
const done = sql`(${tickets.status} = 'closed' and not ${tickets.unread})`;
const inState = { active: not(done), closed: done };

export function registerSupport({ api }: Host, s: Platform): void {
  async function view(userId: string, id: string): Promise<Ticket> {
    const ticket = orNotFound(await findTicket(s, ownTicket(userId, id)));
    if (ticket.category !== 'not_paid') return ticket;
    return { ...ticket, cashOff: (await userById(s, userId)).cashBarred };
  }

  api.route('GET /tickets', async ({ caller, query }) => {
    const which = and(listedFor(caller.id), query.state && inState[query.state], ticketsAfter(query));
    return pageOf(await ticketSummaries(s, which, query.limit + 1), query);
  });
  api.route('GET /tickets/counts', async ({ caller }) => {
    const count = (which: SQL): Promise<number> => s.db.$count(tickets, and(listedFor(caller.id), which));
    return {
      active: await count(inState.active),
      closed: await count(inState.closed),
      unread: await count(eq(tickets.unread, true)),
    };
  });
  api.route('GET /tickets/trips', async ({ caller }) => wholeList(await latestTrips(s, caller.id)));
  api.creates('POST /tickets', {
    async create({ caller, body }, id) {
      await openTicket(s, caller.id, id, body);
      return view(caller.id, id);
    },
    replay: ({ caller }, id) => findTicket(s, ownTicket(caller.id, id)),
  });
  api.route('GET /tickets/:id', ({ caller, params }) => view(caller.id, params.id));
  api.creates('POST /tickets/:id/messages', {
    async create({ caller, params, body }, id) {
      await writeAsOwner(s, { id, ticketId: params.id, authorId: caller.id, text: body.text });
      return view(caller.id, params.id);
    },
    replay: async ({ caller, params }, id) => ((await messageExists(s, id)) ? view(caller.id, params.id) : undefined),
  });
  api.route('PUT /tickets/:id/photo', async ({ caller, params, file }) => {
    await attachPhoto(s, caller.id, params.id, file.bytes);
    return view(caller.id, params.id);
  });
  api.route('GET /tickets/:id/photo', ({ caller, params }) => ticketPhoto(s, ownTicket(caller.id, params.id)));
  api.route('POST /tickets/:id/read', async ({ caller, params }) => {
    const [read] = await s.db.update(tickets).set({ unread: false }).where(ownTicket(caller.id, params.id)).returning();
    orNotFound(read);
    return {};
  });
}
