import type { Point } from '@moto/contract/common';
import Flatbush from 'flatbush';

/** A closed line: its last point repeats its first. */
export type Ring = Point[];
export type Polygon = [outer: Ring, ...holes: Ring[]];

export interface Shape {
  polygons: Polygon[];
}

export interface Box {
  west: number;
  south: number;
  east: number;
  north: number;
}

export function boxOf(lines: Iterable<readonly Point[]>): Box {
  const box = { west: Infinity, south: Infinity, east: -Infinity, north: -Infinity };
  for (const line of lines) {
    for (const { lat, lng } of line) {
      box.west = Math.min(box.west, lng);
      box.south = Math.min(box.south, lat);
      box.east = Math.max(box.east, lng);
      box.north = Math.max(box.north, lat);
    }
  }
  return box;
}

export function middleOf(points: readonly Point[]): Point {
  const { west, south, east, north } = boxOf([points]);
  return { lat: (south + north) / 2, lng: (west + east) / 2 };
}

export function edgesOf(line: readonly Point[]): [Point, Point][] {
  return line.slice(1).map((to, index) => [line[index] ?? to, to]);
}

/** Finds the items whose boxes meet a box. */
export function boxIndex<Item>(items: readonly Item[], boxFor: (item: Item) => Box): (box: Box) => Item[] {
  if (items.length === 0) return () => [];
  const index = new Flatbush(items.length);
  for (const item of items) {
    const { west, south, east, north } = boxFor(item);
    index.add(west, south, east, north);
  }
  index.finish();
  return ({ west, south, east, north }) => index.search(west, south, east, north).map((at) => items[at] as Item);
}

/** Whether a point is inside the rings, by the number of edges to its east. Quick for a coast of any length. */
export function insideTest(rings: readonly Ring[]): (point: Point) => boolean {
  const edgesIn = boxIndex(rings.flatMap(edgesOf), (edge) => boxOf([edge]));
  return ({ lat, lng }) => {
    const crossed = edgesIn({ west: lng, south: lat, east: Infinity, north: lat }).filter(
      ([a, b]) => a.lat > lat !== b.lat > lat && lng < a.lng + ((lat - a.lat) / (b.lat - a.lat)) * (b.lng - a.lng),
    );
    return crossed.length % 2 === 1;
  };
}

/** Finds the shapes that hold a point. */
export function shapeIndex<Item extends Shape>(shapes: readonly Item[]): (point: Point) => Item[] {
  const parts = shapes.flatMap((shape) =>
    shape.polygons.map((polygon) => ({ shape, box: boxOf(polygon), holds: insideTest(polygon) })),
  );
  const partsIn = boxIndex(parts, ({ box }) => box);
  return (point) =>
    partsIn({ west: point.lng, south: point.lat, east: point.lng, north: point.lat })
      .filter(({ holds }) => holds(point))
      .map(({ shape }) => shape);
}
