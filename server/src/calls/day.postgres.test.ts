import type { Party } from '@moto/contract/jobs';
import { MINUTE } from '@moto/contract/policy';
import { inArray } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { seeded } from '../geo/testing/random';
import { jobs } from '../jobs/tables';
import { startServer } from '../testing/server';
import { followJobWithCalls } from './sessions';
import { addPeople, addRunningJobs, type Person } from './testing/crowd';
import { Switchboard, type Line, type ModelJob } from './testing/switchboard';

const JOBS = 10_000;
const STEP_MS = 10 * MINUTE;
const STEPS = 144;

const ridePairs: [Party, Party][] = [
  ['customer', 'driver'],
  ['driver', 'customer'],
];
const orderPairs: [Party, Party][] = [...ridePairs, ...ridePairs, ['restaurant', 'customer'], ['driver', 'restaurant']];

test('over a day of 10,000 jobs on 20 numbers, no call reaches the wrong person', { timeout: 600_000 }, async () => {
  const server = await startServer();
  const { s } = server;
  const random = seeded(Number(process.env.TEST_SEED ?? 2027));
  const chance = (share: number) => random.between(0, 1) < share;
  const board = new Switchboard(server);
  const idleDrivers = await addPeople(s, 400);
  // Drivers order too. A few kitchens take most orders, and run out of numbers.
  const customers = [...(await addPeople(s, 1500)), ...idleDrivers];
  const kitchens = await addPeople(s, 30);
  const pickKitchen = () => kitchens[Math.floor(random.between(0, 1) ** 7 * kitchens.length)];
  function takeDriver(customer: Person) {
    const driver = random.pick(idleDrivers.filter((each) => each !== customer));
    idleDrivers.splice(idleDrivers.indexOf(driver), 1);
    return driver;
  }
  const lines: Line[] = [];
  let running: (ModelJob & { lastStep: number })[] = [];
  let completed: typeof running = [];
  let begun = 0;

  /** Writes the change, and tells the listener as `changeJob` does. */
  async function change(list: ModelJob[], fields: Partial<typeof jobs.$inferInsert>) {
    const these = inArray(
      jobs.id,
      list.map(({ id }) => id),
    );
    const changed = await s.db.update(jobs).set(fields).where(these).returning();
    const before = (id: string) => ({ endedAt: null, driverId: list.find((job) => job.id === id)!.driver.id });
    await Promise.all(changed.map((job) => followJobWithCalls(s, job, { ...job, ...before(job.id) })));
  }

  function endLines(list: ModelJob[], endOf: (line: Line) => number) {
    for (const line of list.flatMap((job) => job.lines)) line.endsAt = Math.min(line.endsAt, endOf(line));
  }

  for (let step = 1; step <= STEPS; step++) {
    const now = s.clock.now();
    const parties = Array.from({ length: Math.round((JOBS * step) / STEPS) - begun }, () => {
      const customer = random.pick(customers);
      return { customer, driver: takeDriver(customer), restaurant: chance(0.7) ? pickKitchen() : undefined };
    });
    const ids = await addRunningJobs(s, parties);
    running.push(
      ...parties.map((each, at) => ({ ...each, id: ids[at]!, lines: [], lastStep: step + random.pick([1, 2, 3]) })),
    );
    begun += ids.length;

    // All who tap Call in these ten minutes do so at once, and then all dial at once.
    const tapped = await Promise.all([
      ...running
        .filter(() => chance(0.12))
        .map((job) => board.request(job, random.pick(job.restaurant ? orderPairs : ridePairs), Infinity)),
      ...completed
        .filter(() => chance(0.04))
        .map((job) => board.request(job, random.pick(ridePairs), now.getTime() + 20 * MINUTE)),
    ]);
    const given = tapped.filter((line) => line !== undefined);
    lines.push(...given);
    const fromCallLogs = Array.from({ length: Math.min(25, lines.length / 20) }, () => random.pick(lines.slice(-1000)));
    await Promise.all([
      ...[...given, ...fromCallLogs].map(({ people, number }) => board.dial(random.pick(people), number)),
      ...Array.from({ length: 5 }, () => board.dial(random.pick(customers), random.pick(s.calls.pool))),
    ]);

    const ending = running.filter(({ lastStep }) => lastStep === step);
    running = running.filter((job) => !ending.includes(job));
    const cancelled = ending.filter(() => chance(0.1));
    completed = ending.filter((job) => !cancelled.includes(job));
    await change(cancelled, { endedAt: now });
    await change(completed, { endedAt: now, completed: true });
    endLines(cancelled, () => now.getTime());
    endLines(completed, ({ sides }) => now.getTime() + (sides.includes('customer') ? 30 * MINUTE : 0));

    const handedOver = random.pick(running);
    const next = takeDriver(handedOver.customer);
    await change([handedOver], { driverId: next.id });
    endLines([handedOver], ({ sides }) => (sides.includes('driver') ? now.getTime() : Infinity));
    idleDrivers.push(handedOver.driver, ...ending.map(({ driver }) => driver));
    handedOver.driver = next;
    await server.advance(STEP_MS);
  }

  expect([begun, s.calls.pool.length]).toEqual([JOBS, 20]);
  // The day must have been a hard one.
  for (const [what, times] of Object.entries(board.seen)) expect(times, what).toBeGreaterThan(50);
});
