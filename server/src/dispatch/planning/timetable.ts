import type { Point } from '@moto/contract/common';

/** How long things take. All times in planning are milliseconds since the epoch. */
export interface Pace {
  rideMs(from: Point, to: Point): number;
  /** A whole visit. The food changes hands halfway through it. */
  pickupMs: number;
  dropMs: number;
}

export type Stop = { jobId: string; at: Point } & (
  | { kind: 'pickup'; readyAt: number }
  /** Sharing the run may not push the delivery past `latestAt`. */
  | { kind: 'drop'; latestAt: number }
);

/** Where a courier was, and when. */
export interface Start {
  at: Point;
  time: number;
}

export interface Visit {
  stop: Stop;
  arrivesAt: number;
  /** The food changes hands. */
  doneAt: number;
  leavesAt: number;
}

const sameCounter = (a: Stop, b: Stop): boolean =>
  a.kind === 'pickup' && b.kind === 'pickup' && a.at.lat === b.at.lat && a.at.lng === b.at.lng;

/** When each stop of a run is done. Pickups in a row at one restaurant are one visit. */
export function timetable(start: Start, stops: readonly Stop[], pace: Pace): Visit[] {
  const visits: Visit[] = [];
  for (const stop of stops) {
    const last = visits.at(-1);
    const halfMs = (stop.kind === 'pickup' ? pace.pickupMs : pace.dropMs) / 2;
    const stays = last && sameCounter(last.stop, stop);
    const arrivesAt = stays
      ? last.arrivesAt
      : (last?.leavesAt ?? start.time) + pace.rideMs(last?.stop.at ?? start.at, stop.at);
    const earliest = stays ? last.doneAt : arrivesAt + halfMs;
    const doneAt = stop.kind === 'pickup' ? Math.max(earliest, stop.readyAt) : earliest;
    visits.push({ stop, arrivesAt, doneAt, leavesAt: doneAt + halfMs });
  }
  return visits;
}

/** Undefined when the job is not on that run. */
export function deliveredAt(visits: readonly Visit[], jobId: string): number | undefined {
  return visits.find(({ stop }) => stop.jobId === jobId && stop.kind === 'drop')?.doneAt;
}
