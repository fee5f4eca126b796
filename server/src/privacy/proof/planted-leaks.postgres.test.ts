import { expect, test } from 'vitest';
import { users } from '../../accounts/tables';
import type { App } from '../../app';
import { chatMessages } from '../../chat/tables';
import { jobs } from '../../jobs/tables';
import { orders } from '../../orders/tables';
import { eventsOf } from '../../platform/events';
import { publicPage } from '../../platform/http/server';
import { startServer } from '../../testing/server';
import { openTown, playDay, type Town } from '../testing/day';
import { routeTable } from '../testing/route-table';
import { sweep } from '../testing/sweep';

/** A town whose server has a fault, which the hook can switch on once the people exist. */
async function townWith(plant: (app: App, town: () => Town | undefined) => unknown) {
  const made: Town[] = [];
  made.push(await openTown({ prepare: (app) => void plant(app, () => made[0]) }));
  return made[0]!;
}

test('an extra field is caught, even encoded', async () => {
  const town = await townWith(({ http }, town) =>
    http.addHook('onSend', async (request, _reply, payload: string) => {
      if (request.routeOptions.url !== '/orders/:id/pickup') return payload;
      return JSON.stringify({ ...JSON.parse(payload), ref: btoa(`tel:${town()!.cast.customer.phone}`) });
    }),
  );
  await playDay(town);
  expect(await town.watch.findings()).toEqual(["customer's phone reached courier by POST /orders/:id/pickup"]);
});

test('a door or its photo that outlives its job is caught', async () => {
  const town = await townWith(({ http }, town) =>
    http.addHook('onSend', async (request, _reply, payload: string) => {
      if (request.method === 'PUT' && request.routeOptions.url === '/orders/:id/door-photo')
        return JSON.stringify((await town()!.cast.customer.call('GET /me/export')).doorPhotos);
      if (!['/orders/:id/pickup', '/orders/:id/deliver'].includes(request.routeOptions.url!)) return payload;
      return JSON.stringify({ ...JSON.parse(payload), flat: town()!.cast.customer.address.flat });
    }),
  );
  await playDay(town);
  expect(await town.watch.findings()).toEqual([
    "customer's door reached courier by POST /orders/:id/deliver",
    "customer's doorPhoto reached courier by PUT /orders/:id/door-photo",
  ]);
});

test('messages that outlive their job, or get past a block, are caught', async () => {
  const town = await openTown();
  await playDay(town, async (moment) => {
    if (moment !== 'after') return;
    await town.server.s.db.update(chatMessages).set({ afterJob: true, withheld: false });
    await sweep(town, ['GET /jobs/:id/messages'], []);
  });
  expect((await town.watch.findings()).sort()).toEqual([
    "courier's chatWithheld reached customer by GET /jobs/:id/messages",
    "courier's chatWithheld reached customer by GET /me/export",
    "customer's chatOnJob reached courier by GET /jobs/:id/messages",
  ]);
});

test('an event to the wrong user is caught', async () => {
  const town = await openTown();
  const { bus } = town.server.s;
  const stop = bus.subscribe(eventsOf(town.cast.customer.id), (frame) =>
    bus.publish(eventsOf(town.cast.otherCustomer.id), frame),
  );
  await playDay(town).finally(stop);
  expect(await town.watch.findings()).toContain("courier's position reached otherCustomer by socket driver.location");
});

test('a logged body is caught', async () => {
  const town = await townWith(({ http, services }) =>
    http.addHook('preHandler', async ({ body }) => services.log.info({ body })),
  );
  expect(await town.watch.findings()).toContain("customer's phone is readable in the log");
});

test('a door, a name or a kitchen note stored in the clear is caught', async () => {
  const town = await openTown();
  await playDay(town);
  await town.server.s.db.update(jobs).set({ code: town.cast.customer.address.building });
  const { mark } = town.cast.customer;
  await town.server.s.db.update(users).set({ plainName: mark.word('name') });
  await town.server.s.db.update(orders).set({ plainNote: mark.word('kitchenNote') });
  expect((await town.watch.findings()).sort()).toEqual(
    ['door', 'kitchenNote', 'name'].map((field) => `customer's ${field} is readable in a database dump`),
  );
});

test('a route that forgets whose the id is gets caught, though its answer holds no marker', async () => {
  const town = await townWith(({ http }, town) =>
    http.addHook('preHandler', async (request) => {
      if (request.routeOptions.url === '/tickets/:id/read') request.caller!.id = town()!.cast.customer.id;
    }),
  );
  await playDay(town);
  await sweep(town, ['POST /tickets/:id/read']);
  expect(await town.watch.findings()).toContain(
    'POST /tickets/:id/read tells otherDriver that an id of tickets exists (200, not 404)',
  );
});

test('a route outside the contract fails the run, with what to add', async () => {
  const { app } = await startServer({ prepare: ({ http }) => void http.get('/orders/:id/slip', publicPage, () => '') });
  expect(() => routeTable(app.http)).toThrow(/GET \/orders\/:id\/slip is outside the contract.*add it to `pages`/);
});
