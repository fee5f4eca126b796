export interface Clock {
  now(): Date;
}

/** This machine's own time. A process that shares a database with others uses `store.clock`. */
export const systemClock: Clock = { now: () => new Date() };

export function after(moment: Date, ms: number): Date {
  return new Date(moment.getTime() + ms);
}

export function isoOrNull(moment: Date | null | undefined): string | null {
  return moment?.toISOString() ?? null;
}
