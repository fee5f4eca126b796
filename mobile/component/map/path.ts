import type { Point } from '@moto/contract/common';
import { between, metresBetween, pointAlong } from '@moto/contract/geometry';

export type Path = readonly [Point, ...Point[]];

/** How far from `a` to `b` (0 to 1) the point nearest to `spot` lies. */
function nearestShare(a: Point, b: Point, spot: Point): number {
  const squeeze = Math.cos((a.lat * Math.PI) / 180);
  const [x, y] = [(b.lng - a.lng) * squeeze, b.lat - a.lat];
  const share = ((spot.lng - a.lng) * squeeze * x + (spot.lat - a.lat) * y) / (x * x + y * y || 1);
  return Math.min(1, Math.max(0, share));
}

/** Where on a path a fix is: how far along, and how far to the side. */
export function locateOn(path: Path, spot: Point): { alongM: number; offM: number } {
  let best = { alongM: 0, offM: metresBetween(path[0], spot) };
  let walked = 0;
  path.reduce((a, b) => {
    const share = nearestShare(a, b, spot);
    const offM = metresBetween(between(a, b, share), spot);
    const leg = metresBetween(a, b);
    if (offM < best.offM) best = { alongM: walked + leg * share, offM };
    walked += leg;
    return b;
  });
  return best;
}

/** The part of a path between two distances along it. */
export function stretchOf(path: Path, fromM: number, toM: number): Path {
  let walked = 0;
  const corners = path.slice(0, -1).filter((point, index) => {
    walked += metresBetween(path[index - 1] ?? point, point);
    return walked > fromM && walked < toM;
  });
  return [pointAlong(path, fromM), ...corners, pointAlong(path, toM)];
}
