import type { Point } from '@moto/contract/common';
import { insideTest, type Polygon } from '../shapes';

const keyOf = (point: Point | undefined): string => `${point?.lat ?? ''},${point?.lng ?? ''}`;

export const isClosed = (line: Point[]): boolean => line.length > 3 && keyOf(line[0]) === keyOf(line.at(-1));

/** Joins lines end to end, turning them round where needed. Each chain runs the way that its first line does. */
export function chained(lines: Point[][]): Point[][] {
  const unused = new Set(lines.filter((line) => line.length > 1));
  const byEnd = new Map<string, Point[][]>();
  for (const line of unused) {
    for (const key of [line[0], line.at(-1)].map(keyOf)) byEnd.set(key, [...(byEnd.get(key) ?? []), line]);
  }

  function extend(chain: Point[]): Point[] {
    while (!isClosed(chain)) {
      const end = keyOf(chain.at(-1));
      const next = byEnd.get(end)?.find((line) => unused.has(line));
      if (!next) break;
      unused.delete(next);
      chain.push(...(keyOf(next[0]) === end ? next : next.toReversed()).slice(1));
    }
    return chain;
  }

  const chains: Point[][] = [];
  for (const line of unused) {
    unused.delete(line);
    chains.push(extend(extend([...line]).reverse()).reverse());
  }
  return chains;
}

/** An outline that the extract's edge cut open is left out. */
export function polygonsOf(outerLines: Point[][], innerLines: Point[][]): Polygon[] {
  const holes = chained(innerLines).filter(isClosed);
  return chained(outerLines)
    .filter(isClosed)
    .map((outer) => {
      if (holes.length === 0) return [outer];
      const holds = insideTest([outer]);
      return [outer, ...holes.filter((hole) => hole.some(holds))];
    });
}
