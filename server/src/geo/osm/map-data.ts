import type { Point } from '@moto/contract/common';
import type { Entry } from '../entry';
import type { Areas } from './areas';
import type { Segments } from './segments';
import type { Shape } from './shapes';

/** Raise it when `MapData` changes, so that an older import is refused. */
export const MAP_FORMAT = 2;
/** Raise it when a file would now give a better map. Older imports still open, and importing again rebuilds them. */
export const BUILD_REVISION = 1;

export const MIN_ZOOM = 6;
/** Clients magnify these tiles for closer views. */
export const MAX_ZOOM = 14;

export const tileKey = (z: number, x: number, y: number): string => `${z}/${x}/${y}`;

/** A park, campus or the like: what people inside it name instead of a street. */
export interface Ground extends Shape {
  entry: Entry;
}

/** All that an import makes, apart from Valhalla's own files. */
export interface MapData {
  centre: Point;
  entries: Entry[];
  areas: Areas;
  land: Shape;
  grounds: Ground[];
  /** The roads that a motorcycle can ride. */
  roads: Segments;
  /** The roads that a door can be on. A segment's line number is its place in `entries`. */
  streets: { segments: Segments; entries: Entry[] };
  /** Gzipped vector tiles, by `tileKey`. */
  tiles: Map<string, Uint8Array>;
}
