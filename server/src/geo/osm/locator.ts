import type { Point } from '@moto/contract/common';
import { nearestOf, shifted } from '@moto/contract/geometry';
import { placeOf, type Entry } from '../entry';
import type { Geo } from '../geo';
import { areaNamer } from './areas';
import type { MapData } from './map-data';
import { nearestLineIn } from './segments';
import { shapeIndex } from './shapes';

/** A point further than this from every road is off the map. It leaves room for the middle of a large park. */
export const ROAD_REACH_M = 1000;
/** Piers, bridges and GPS error put people a little way off the mapped shore. */
const SHORE_SLACK_M = 75;
const STREET_REACH_M = 2 * ROAD_REACH_M;
const DOOR_REACH_M = 15;

const around = [-SHORE_SLACK_M, 0, SHORE_SLACK_M];

interface Locator extends Pick<Geo, 'reverse' | 'locality'> {
  serves: (point: Point) => boolean;
}

export function createLocator(map: MapData): Locator {
  const nearestRoad = nearestLineIn(map.roads, map.centre);
  const nearestStreet = nearestLineIn(map.streets.segments, map.centre);
  const landAt = shapeIndex([map.land]);
  const groundsAt = shapeIndex(map.grounds);
  const areaAt = areaNamer(map.areas);

  function serves(point: Point): boolean {
    const road = nearestRoad(point, ROAD_REACH_M);
    if (!road) return false;
    if (road.metres <= SHORE_SLACK_M) return true;
    return around.some((north) => around.some((east) => landAt(shifted(point, north, east)).length > 0));
  }

  /** The nearest street, in the point's own neighbourhood. Where no street has a name, the area stands for one. */
  function streetAt(point: Point): Entry {
    const found = nearestStreet(point, STREET_REACH_M);
    const street = found && map.streets.entries[found.line];
    const area = areaAt(point);
    if (street) return area.neighbourhood ? { ...street, ...area } : street;
    return { ...point, ...area, id: 'unnamed', kind: 'area', name: area.neighbourhood || area.district || '?' };
  }

  return {
    serves,
    reverse(point) {
      if (!serves(point)) return undefined;
      const street = streetAt(point);
      const door = nearestOf(street.doors ?? [], point, DOOR_REACH_M);
      const grounds = groundsAt(point).map(({ entry }) => entry);
      return placeOf((door ? street : nearestOf(grounds, point)) ?? street, point, door?.number);
    },
    locality(point) {
      if (!serves(point)) return undefined;
      const { name, neighbourhood, district } = streetAt(point);
      return { street: name, neighbourhood: neighbourhood || district };
    },
  };
}
