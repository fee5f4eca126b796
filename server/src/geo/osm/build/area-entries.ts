import type { Point } from '@moto/contract/common';
import { nearestOf } from '@moto/contract/geometry';
import type { Entry } from '../../entry';
import { NEIGHBOURHOOD_LEVEL, type AreaNames, type Areas, type Boundary } from '../areas';
import { middleOf, shapeIndex } from '../shapes';

/** An area is placed on its most central street, since the middle of its outline may be at sea or next door. */
export function areaEntries(
  { boundaries, settlements }: Areas,
  streets: Point[],
  areaAt: (point: Point) => AreaNames,
): Entry[] {
  const boundariesAt = shapeIndex(boundaries);
  const streetsIn = new Map<Boundary, Point[]>(boundaries.map((boundary) => [boundary, []]));
  for (const { lat, lng } of streets) {
    for (const boundary of boundariesAt({ lat, lng })) streetsIn.get(boundary)?.push({ lat, lng });
  }

  const outlined = [...streetsIn].map(([{ name, level, polygons }, inside]) => {
    const at = nearestOf(inside, middleOf(inside)) ?? middleOf(polygons.flat(2));
    return level < NEIGHBOURHOOD_LEVEL
      ? { name, ...at, neighbourhood: '', district: name }
      : { name, ...at, ...areaAt(at), neighbourhood: name };
  });
  const points = settlements
    .filter((settlement) => !boundariesAt(settlement).some(({ name }) => name === settlement.name))
    .map((settlement) => ({ ...settlement, ...areaAt(settlement) }));
  return [...outlined, ...points].map((area, index) => ({ ...area, id: `area-${index}`, kind: 'area' }));
}
