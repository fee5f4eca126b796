import type { Point } from './common';

export const METRES_PER_DEGREE = 111_195;

const radians = (degrees: number): number => (degrees * Math.PI) / 180;

/** Great-circle distance. */
export function metresBetween(a: Point, b: Point): number {
  const chord =
    Math.sin(radians(b.lat - a.lat) / 2) ** 2 +
    Math.cos(radians(a.lat)) * Math.cos(radians(b.lat)) * Math.sin(radians(b.lng - a.lng) / 2) ** 2;
  return ((2 * Math.asin(Math.min(1, Math.sqrt(chord))) * 180) / Math.PI) * METRES_PER_DEGREE;
}

export function pathMetres(path: readonly Point[]): number {
  return path.reduce((sum, point, index) => sum + metresBetween(path[index - 1] ?? point, point), 0);
}

export function nearestOf<Item extends Point>(items: Iterable<Item>, to: Point, withinM = Infinity): Item | undefined {
  let best: Item | undefined;
  let bestM = withinM;
  for (const item of items) {
    const metres = metresBetween(to, item);
    if (metres < bestM) [best, bestM] = [item, metres];
  }
  return best;
}

export function shifted(from: Point, northM: number, eastM: number): Point {
  return {
    lat: from.lat + northM / METRES_PER_DEGREE,
    lng: from.lng + eastM / (METRES_PER_DEGREE * Math.cos(radians(from.lat))),
  };
}

export function between(a: Point, b: Point, share: number): Point {
  return { lat: a.lat + (b.lat - a.lat) * share, lng: a.lng + (b.lng - a.lng) * share };
}

/** The point that many metres along a path, or its end. */
export function pointAlong([start, ...rest]: readonly [Point, ...Point[]], metres: number): Point {
  let from = start;
  let left = metres;
  for (const to of rest) {
    const leg = metresBetween(from, to);
    if (left < leg) return between(from, to, left / leg);
    left -= leg;
    from = to;
  }
  return from;
}

/** The centre of the grid cell that holds a point: every door in the cell gives the same answer. */
export function snappedToGrid(exact: Point, cellM: number): Point {
  const centre = (value: number, step: number): number => Number(((Math.floor(value / step) + 0.5) * step).toFixed(5));
  const latStep = cellM / METRES_PER_DEGREE;
  const lat = centre(exact.lat, latStep);
  return { lat, lng: centre(exact.lng, latStep / Math.cos(radians(lat))) };
}
