import type { Point } from '@moto/contract/common';
import { metresBetween, shifted } from '@moto/contract/geometry';
import { MINUTE } from '@moto/contract/policy';
import { expect, test } from 'vitest';
import { seeded } from '../../geo/testing/random';
import { planOffers, type Courier, type WaitingJob } from './plan';
import { timetable, type Pace } from './timetable';

const at = (northM: number, eastM = 0) => shifted({ lat: 41, lng: 29 }, northM, eastM);
const pace: Pace = {
  rideMs: (from, to) => Math.round(metresBetween(from, to) * 150),
  pickupMs: 2 * MINUTE,
  dropMs: 2 * MINUTE,
};

function job(id: string, changes: Partial<WaitingJob> = {}): WaitingJob {
  const plain = {
    pickup: at(0),
    drop: at(2000),
    readyAt: 0,
    waitingSince: 0,
    paysCash: false,
    excluded: [],
    lapsed: [],
  };
  return { id, kind: 'order', ...plain, ...changes };
}

function courier(id: string, position = at(0)): Courier {
  return { id, position, start: { at: position, time: 0 }, stops: [], takesCash: true };
}

const pairs = (jobs: WaitingJob[], couriers: Courier[]) =>
  planOffers({ now: 0, jobs, couriers, pace }).map(({ jobId, courierId }) => `${jobId} to ${courierId}`);

test('the longest waiting chooses first, and a job that nobody can take holds up no other', () => {
  const jobs = [job('new'), job('old', { waitingSince: -2 }), job('remote', { waitingSince: -3, pickup: at(9000) })];
  expect(pairs(jobs, [courier('far', at(3000)), courier('near', at(1000))])).toEqual(['old to near', 'new to far']);
});

test('a cash job passes over a driver who owes too much', () => {
  const couriers = [{ ...courier('owing'), takesCash: false }, courier('far', at(3000))];
  expect(pairs([job('cash', { paysCash: true }), job('card')], couriers)).toEqual(['cash to far', 'card to owing']);
});

function carrying(id: string, position: Point, door: Point): Courier {
  const latestAt = pace.rideMs(position, door) + MINUTE;
  return { ...courier(id, position), stops: [{ kind: 'drop', jobId: `${id}'s`, at: door, latestAt }] };
}

test('a new order is the next job of a courier who is about to finish, and after a round, of a lone one who is not', () => {
  const dueSoon = { readyAt: 10 * MINUTE };
  const [ending, busy] = [carrying('ending', at(1500), at(200)), carrying('busy', at(2500), at(200))];
  expect(pairs([job('new', dueSoon)], [ending])).toEqual(['new to ending']);
  expect(pairs([job('new', dueSoon)], [busy])).toEqual([]);
  const leaving = carrying('leaving', at(1000), at(3000));
  expect(pairs([job('old', { waitingSince: -3 * MINUTE })], [leaving])).toEqual(['old to leaving']);
});

test('an order that is about to be given up takes the nearest of the runs that suit it best', () => {
  const couriers = [
    carrying('leaving', at(500), at(4500)),
    carrying('near', at(1000), at(4000)),
    carrying('far', at(1200), at(4000)),
  ];
  expect(pairs([job('old', { waitingSince: -5 * MINUTE })], couriers)).toEqual([]);
  expect(pairs([job('old', { waitingSince: -26 * MINUTE })], couriers)).toEqual(['old to near']);
});

test('however a run is built, it holds three orders at most, and none rides over 8 minutes longer than alone', () => {
  const random = seeded(1);
  const anywhere = (metres: number) => at(random.between(-metres, metres), random.between(-metres, metres));
  const sizes = new Set<number>();
  for (let round = 0; round < 200; round++) {
    let rider = courier('rider', anywhere(1000));
    for (const id of 'abcde') {
      const waiting = job(id, {
        pickup: anywhere(500),
        drop: anywhere(3000),
        readyAt: Math.round(random.between(0, 10 * MINUTE)),
        waitingSince: -random.between(0, 10 * MINUTE),
      });
      rider = { ...rider, ...planOffers({ now: 0, jobs: [waiting], couriers: [rider], pace })[0] };
    }
    sizes.add(rider.stops.length / 2);
    const visits = timetable(rider.start, rider.stops, pace);
    for (const id of new Set(rider.stops.map(({ jobId }) => jobId))) {
      const [picked, dropped] = visits.filter(({ stop }) => stop.jobId === id);
      expect([picked.stop.kind, dropped.stop.kind]).toEqual(['pickup', 'drop']);
      const aloneMs = pace.rideMs(picked.stop.at, dropped.stop.at) + 2 * MINUTE;
      expect(dropped.doneAt - picked.doneAt - aloneMs).toBeLessThanOrEqual(8 * MINUTE);
    }
  }
  expect(Math.max(...sizes)).toBe(3);
});
