import type { Point } from '@moto/contract/common';
import { nearestOf, shifted } from '@moto/contract/geometry';
import { boxIndex, boxOf, shapeIndex, type Shape } from './shapes';

/** OpenStreetMap's `admin_level` of a Turkish ilçe and mahalle. */
export const DISTRICT_LEVEL = 6;
export const NEIGHBOURHOOD_LEVEL = 8;

const SETTLEMENT_REACH_M = 1500;

export interface Boundary extends Shape {
  name: string;
  level: number;
}

/** A neighbourhood or village that is mapped as a point. */
export interface Settlement extends Point {
  name: string;
}

export interface Areas {
  boundaries: Boundary[];
  settlements: Settlement[];
}

export interface AreaNames {
  neighbourhood: string;
  district: string;
}

/** Names the neighbourhood and district at a point. Either is empty where the map does not say. */
export function areaNamer({ boundaries, settlements }: Areas): (point: Point) => AreaNames {
  const boundariesAt = shapeIndex(boundaries);
  const settlementsNear = boxIndex(settlements, (at) =>
    boxOf([[-SETTLEMENT_REACH_M, SETTLEMENT_REACH_M].map((metres) => shifted(at, metres, metres))]),
  );
  return (point) => {
    const [smallest, next] = boundariesAt(point).sort((a, b) => b.level - a.level);
    if (smallest && smallest.level >= NEIGHBOURHOOD_LEVEL) {
      return { neighbourhood: smallest.name, district: next?.name ?? '' };
    }
    const settlement = nearestOf(settlementsNear(boxOf([[point]])), point);
    return { neighbourhood: settlement?.name ?? '', district: smallest?.name ?? '' };
  };
}
