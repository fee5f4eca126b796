import type { Point } from '@moto/contract/common';
import { metresBetween } from '@moto/contract/geometry';

/** Movement smaller than this cannot be told from GPS noise. */
const STRIDE_M = 60;

/** Drops a lone fix that leaps away and comes straight back. */
function withoutSpikes(track: readonly Point[]): Point[] {
  return track.filter((fix, index) => {
    const before = track[index - 1];
    const after = track[index + 1];
    if (!before || !after) return true;
    const leap = Math.min(metresBetween(before, fix), metresBetween(fix, after));
    return leap < STRIDE_M || leap < metresBetween(before, after);
  });
}

/** The track in strides long enough that noise adds little to each. */
export function filteredTrack(track: readonly Point[]): Point[] {
  const kept: Point[] = [];
  for (const [index, fix] of withoutSpikes(track).entries()) {
    const last = kept.at(-1);
    if (index === 0 || (last && metresBetween(last, fix) >= STRIDE_M)) kept.push(fix);
  }
  const end = track.at(-1);
  return end && end !== kept.at(-1) ? [...kept, end] : kept;
}

export function pathMetres(path: readonly Point[]): number {
  return path.reduce((sum, point, index) => sum + metresBetween(path[index - 1] ?? point, point), 0);
}
