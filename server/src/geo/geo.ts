import type { Point } from '@moto/contract/common';
import type { MapInfo, Place, RoadRoute, SearchResult } from '@moto/contract/geo';

/** What a driver may know of a door before pickup: never a house number or a named place. */
export interface Locality {
  street: string;
  neighbourhood: string;
}

/** The city's map. `undefined` means at sea, off the map, or no road between the two points. */
export interface Geo {
  info: MapInfo;
  search(q: string, near?: Point): SearchResult[];
  /** The place is a district or neighbourhood, exactly where search put it. */
  isAreaCentre(place: Point & { text: string }): boolean;
  /** Names a point. The answer keeps the point's own position, so a pin never jumps. */
  reverse(point: Point): Place | undefined;
  locality(point: Point): Locality | undefined;
  route(from: Point, to: Point, departAt: Date): Promise<RoadRoute | undefined>;
  /** The length of a ridden trip, without the zigzags of GPS noise. */
  trackMetres(track: readonly Point[]): Promise<number>;
  /** A gzipped vector tile. */
  tile(z: number, x: number, y: number): Uint8Array | undefined;
}

export interface GeoServices {
  geo: Geo;
}
