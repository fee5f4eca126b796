import type { Point } from '@moto/contract/common';
import { METRES_PER_DEGREE } from '@moto/contract/geometry';
import Flatbush from 'flatbush';

/** The straight pieces of many lines, packed flat because a city has millions. */
export interface Segments {
  /** Four numbers a piece: the latitude and longitude of each end. */
  ends: Float32Array;
  /** The number of the line that each piece is part of. */
  lines: Uint32Array;
}

export class SegmentList {
  private readonly ends: number[] = [];
  private readonly lines: number[] = [];

  add([from, to]: [Point, Point], line = 0): void {
    this.ends.push(from.lat, from.lng, to.lat, to.lng);
    this.lines.push(line);
  }

  packed(): Segments {
    return { ends: Float32Array.from(this.ends), lines: Uint32Array.from(this.lines) };
  }
}

type NearestLine = (point: Point, withinM: number) => { line: number; metres: number } | undefined;

/** Works in metres on a plane, which is true enough across one city. */
export function nearestLineIn({ ends, lines }: Segments, centre: Point): NearestLine {
  if (lines.length === 0) return () => undefined;
  const metresPerLng = METRES_PER_DEGREE * Math.cos((centre.lat * Math.PI) / 180);
  const north = (lat = 0): number => (lat - centre.lat) * METRES_PER_DEGREE;
  const east = (lng = 0): number => (lng - centre.lng) * metresPerLng;
  const endsOf = (piece: number): [number, number, number, number] => {
    const at = piece * 4;
    return [east(ends[at + 1]), north(ends[at]), east(ends[at + 3]), north(ends[at + 2])];
  };

  const index = new Flatbush(lines.length, 16, Float32Array);
  for (let piece = 0; piece < lines.length; piece++) {
    const [ax, ay, bx, by] = endsOf(piece);
    index.add(Math.min(ax, bx), Math.min(ay, by), Math.max(ax, bx), Math.max(ay, by));
  }
  index.finish();

  function metresTo(piece: number, x: number, y: number): number {
    const [ax, ay, bx, by] = endsOf(piece);
    const along = ((x - ax) * (bx - ax) + (y - ay) * (by - ay)) / ((bx - ax) ** 2 + (by - ay) ** 2 || 1);
    const share = Math.max(0, Math.min(1, along));
    return Math.hypot(ax + share * (bx - ax) - x, ay + share * (by - ay) - y);
  }

  return (point, withinM) => {
    const [x, y] = [east(point.lng), north(point.lat)];
    const [nearestBox] = index.neighbors(x, y, 1, withinM);
    if (nearestBox === undefined) return undefined;
    // The nearest box need not hold the nearest piece, but it bounds how far that can be.
    let best = { piece: nearestBox, metres: metresTo(nearestBox, x, y) };
    for (const piece of index.search(x - best.metres, y - best.metres, x + best.metres, y + best.metres)) {
      const metres = metresTo(piece, x, y);
      if (metres < best.metres) best = { piece, metres };
    }
    return best.metres <= withinM ? { line: lines[best.piece] ?? 0, metres: best.metres } : undefined;
  };
}
