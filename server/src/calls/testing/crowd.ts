import { randomUUID } from 'node:crypto';
import { storeNumber } from '../../accounts/phones/directory';
import { users } from '../../accounts/tables';
import { jobs, type JobPlaces } from '../../jobs/tables';
import type { Platform } from '../../platform/platform';
import { members, restaurants } from '../../restaurants/tables';

export interface Person {
  id: string;
  phone: string;
}

let serial = 0;

/** Accounts by the thousand, which signing in would take minutes to make. */
export async function addPeople(s: Platform, count: number): Promise<Person[]> {
  const now = s.clock.now();
  const people = Array.from({ length: count }, () => ({ id: randomUUID(), phone: `+90${5_420_000_000 + ++serial}` }));
  await s.db.insert(users).values(people.map(({ id }) => ({ id, createdAt: now, lastSeenAt: now })));
  await Promise.all(people.map(({ id, phone }) => storeNumber(s, id, phone, 'account')));
  return people;
}

export interface Parties {
  customer: Person;
  driver: Person;
  restaurant?: Person | undefined;
}

/** Each owns a restaurant that has their own id. */
async function addKitchens(s: Platform, owners: Person[]) {
  const place = { name: '', foldedName: '', street: '', neighbourhood: '', lat: 41, lng: 29, radiusKm: 1 };
  for (const { id } of new Set(owners)) {
    await s.db
      .insert(restaurants)
      .values({ ...place, id, category: 'kebab', hours: [], openMinutes: '{}' })
      .onConflictDoNothing();
    await s.db
      .insert(members)
      .values({ restaurantId: id, userId: id, role: 'owner', joinedAt: s.clock.now() })
      .onConflictDoNothing();
  }
}

/** Jobs that have their driver already, with no money or map behind them. Returns their ids. */
export async function addRunningJobs(s: Platform, list: Parties[]) {
  const area = { street: '', neighbourhood: '', lat: 41, lng: 29 };
  const blank = { version: 1, amountKurus: 0, earningsKurus: 0, paysCash: true };
  const places = { places: s.cipher.seal({} as JobPlaces), pickupArea: area, dropArea: area };
  const rows = list.map(({ customer, driver, restaurant }) => ({
    ...{ id: randomUUID(), code: String(++serial), createdAt: s.clock.now(), ...blank, ...places },
    ...(restaurant
      ? ({ kind: 'order', status: 'preparing' } as const)
      : ({ kind: 'ride', status: 'assigned' } as const)),
    ...{ customerId: customer.id, driverId: driver.id, restaurantId: restaurant?.id },
  }));
  await addKitchens(
    s,
    list.flatMap(({ restaurant }) => restaurant ?? []),
  );
  await s.db.insert(jobs).values(rows);
  return rows.map(({ id }) => id);
}
