import type { Point } from '@moto/contract/common';
import { METRES_PER_DEGREE } from '@moto/contract/geometry';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

/** The projection's scale drifts a little across a circle, so the index is asked for slightly more. */
const MARGIN = 1.01;

/** A Mercator point, for a GiST index. It keeps angles, so near a spot it orders by true distance at any latitude. */
export function projected(at: { lat: SQLWrapper | number; lng: SQLWrapper | number }): SQL {
  return sql`point(${at.lng}, degrees(asinh(tan(radians(${at.lat})))))`;
}

/** A little more than the circle: check the exact distance afterwards. */
export function roughlyWithin(position: SQL, centre: Point, metres: number): SQL {
  const degrees = (metres * MARGIN) / METRES_PER_DEGREE / Math.cos((centre.lat * Math.PI) / 180);
  return sql`${position} <@ circle(${projected(centre)}, ${degrees})`;
}

export function nearestTo(position: SQL, centre: Point): SQL {
  return sql`${position} <-> ${projected(centre)}`;
}
