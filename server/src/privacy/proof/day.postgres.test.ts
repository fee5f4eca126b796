import { MINUTE } from '@moto/contract/policy';
import { expect, test } from 'vitest';
import type { Person } from '../testing/cast';
import { openTown, playDay } from '../testing/day';
import { routeTable } from '../testing/route-table';
import { sweep } from '../testing/sweep';

test(
  'through a whole day, every route tells every person only what the table allows',
  { timeout: 10 * MINUTE },
  async () => {
    const town = await openTown();
    const { watch } = town;
    const table = routeTable(town.server.app.http);
    const reads = table.filter((route) => route.startsWith('GET'));
    // Each person adds much time, so the restaurant's other people are swept at one moment. They are watched throughout.
    const { staff, branchStaff, removedMember, parties, strangers } = town.cast;
    const isMain = (person: Person) => person !== staff && person !== branchStaff && person !== removedMember;
    await playDay(town, (moment) => {
      if (moment === 'during') return sweep(town, table);
      if (moment === 'assigned' || moment === 'later') return sweep(town, reads, [], parties.filter(isMain));
      return sweep(town, table, [undefined, ...strangers.filter(isMain)], parties.filter(isMain));
    });

    expect.soft(await watch.findings()).toEqual([]);
    const advice =
      'Nobody was shown these views, so none was searched. Bring each about in server/src/privacy/testing/day.ts';
    expect.soft(watch.unseenViews(table), advice).toEqual([]);
    // What the table allows did arrive, so the search was not blind.
    expect([...watch.shared]).toEqual(
      expect.arrayContaining([
        ...['name', 'plate', 'portrait', 'position'].map((field) => `courier's ${field} reached customer`),
        ...['name', 'caseText', 'casePhoto', 'door', 'doorPhoto'].map((field) => `customer's ${field} reached agent`),
        "courier's document reached agent",
        ...['door', 'chatOnJob', 'chatAfterJob'].map((field) => `customer's ${field} reached courier`),
        "customer's chatToKitchen reached partner",
        "rider's chatToCustomer reached customer",
        "courier's chatWithheld reached agent",
        "customer's pickup reached rider",
        "customer's destination reached rider",
        ...['partner', 'staff', 'removedMember'].map((member) => `customer's kitchenNote reached ${member}`),
        "partner's legal reached agent",
      ]),
    );
  },
);
