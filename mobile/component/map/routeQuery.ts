import type { Point } from '@moto/contract/common';

const written = ({ lat, lng }: Point): string => `${lat},${lng}`;

/** The request of `GET /geo/route`. */
export function routeQuery(from: Point, to: Point): { query: { from: string; to: string } } {
  return { query: { from: written(from), to: written(to) } };
}
