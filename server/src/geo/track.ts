import type { Point } from '@moto/contract/common';
import { between, metresBetween } from '@moto/contract/geometry';

/** A stride is this many times the track's jitter, so that noise adds little to its length. */
const STRIDE_IN_JITTERS = 6;
const SHORTEST_STRIDE_M = 25;
const LONGEST_STRIDE_M = 250;
/** A fix that leaps this many ordinary steps away and comes straight back is false. */
const SPIKE_IN_STEPS = 4;

export function quantile(values: number[], share: number): number {
  return values.toSorted((a, b) => a - b)[Math.floor(values.length * share)] ?? 0;
}

function stepsOf(path: readonly Point[]): number[] {
  return path.slice(1).map((point, index) => metresBetween(path[index] ?? point, point));
}

function withoutSpikes(track: readonly Point[]): Point[] {
  const spikeM = Math.max(SHORTEST_STRIDE_M, quantile(stepsOf(track), 0.5)) * SPIKE_IN_STEPS;
  return track.filter((fix, index) => {
    const [before, after] = [track[index - 1], track[index + 1]];
    if (!before || !after) return true;
    const leap = Math.min(metresBetween(before, fix), metresBetween(fix, after));
    return leap < spikeM || leap < metresBetween(before, after);
  });
}

/** How far fixes stray from midway between their neighbours. The low quartile leaves out real corners. */
function jitterM(track: Point[]): number {
  const strays = track
    .slice(2)
    .map((after, index) => metresBetween(track[index + 1] ?? after, between(track[index] ?? after, after, 0.5)));
  return quantile(strays, 0.25);
}

/** The track without false fixes, in strides that are longer the noisier it is. */
export function filteredTrack(track: readonly Point[]): Point[] {
  const fixes = withoutSpikes(track);
  const strideM = Math.min(LONGEST_STRIDE_M, Math.max(SHORTEST_STRIDE_M, jitterM(fixes) * STRIDE_IN_JITTERS));
  const kept: Point[] = [];
  for (const [index, fix] of fixes.entries()) {
    const last = kept.at(-1);
    if (!last || index === fixes.length - 1 || metresBetween(last, fix) >= strideM) kept.push(fix);
  }
  return kept;
}
