import type { Point } from '@moto/contract/common';
import { metresBetween } from '@moto/contract/geometry';
import { SECOND } from '@moto/contract/policy';
import { quantile } from './track';

export interface TimedFix extends Point {
  at: Date;
}

/** 144 km/h. */
const TOP_SPEED_M_PER_S = 40;
/** Two true fixes of one place can be this far apart. */
const NOISE_M = 50;
/** The speed at a fix is the median of this many steps on each side, so that a burst does not set it. */
const STEPS_AROUND = 15;
/** A long stretch is more likely true, so each of its seconds excuses this much jumping. */
const CREDIT_M_PER_S = 2;
/** Bounds the work on a track that is all jumps. */
const MOST_STRETCHES_SKIPPED = 60;

/** Fixes that follow each other without a jump. */
interface Stretch {
  fixes: TimedFix[];
  first: TimedFix;
  last: TimedFix;
  /** In metres a second, around its first fix. */
  usualSpeed: number;
}

/** The best way found from the trip's start to the end of a stretch. */
interface Chain {
  stretch: Stretch;
  cost: number;
  previous?: Chain;
}

const secondsBetween = (from: TimedFix, to: TimedFix): number => (+to.at - +from.at) / SECOND;

/** How much further apart two fixes are than that speed explains. */
function excessM(from: TimedFix, to: TimedFix, speed: number): number {
  return Math.max(0, metresBetween(from, to) - speed * secondsBetween(from, to));
}

const stretchOf = (fix: TimedFix, usualSpeed: number): Stretch => ({ fixes: [fix], first: fix, last: fix, usualSpeed });

function cutAtJumps(track: readonly TimedFix[]): Stretch[] {
  const speeds = track.map((fix, index) => {
    const before = track[index - 1] ?? fix;
    return metresBetween(before, fix) / Math.max(1, secondsBetween(before, fix));
  });
  const stretches: Stretch[] = [];
  for (const [index, fix] of track.entries()) {
    const from = Math.max(1, Math.min(index - STEPS_AROUND, track.length - 2 * STEPS_AROUND));
    const usualSpeed = Math.min(TOP_SPEED_M_PER_S, quantile(speeds.slice(from, from + 2 * STEPS_AROUND), 0.5));
    const current = stretches.at(-1);
    if (current && excessM(current.last, fix, usualSpeed) <= NOISE_M) {
      current.fixes.push(fix);
      current.last = fix;
    } else {
      stretches.push(stretchOf(fix, usualSpeed));
    }
  }
  return stretches;
}

/** Adds the stretch to whichever chain reaches it most cheaply. */
function extend(chains: Chain[], stretch: Stretch): Chain {
  const credit = CREDIT_M_PER_S * secondsBetween(stretch.first, stretch.last);
  return chains
    .map((previous) => {
      const jumpM = excessM(previous.stretch.last, stretch.first, stretch.usualSpeed);
      return { stretch, previous, cost: previous.cost + jumpM - credit };
    })
    .reduce((best, chain) => (chain.cost < best.cost ? chain : best));
}

/**
 * Between tall buildings a phone reports a wrong place, often several times in a row. The track is cut wherever it
 * jumps, and the stretches that are kept lead from `start` to `end` with the least jumping, and with no jump that a
 * motorcycle could not make. A real detour has no jumps, so it stays.
 */
export function withoutFalseFixes(track: readonly TimedFix[], start: TimedFix, end: TimedFix): TimedFix[] {
  const origin: Chain = { stretch: stretchOf(start, 0), cost: 0 };
  const chains: Chain[] = [];
  for (const stretch of cutAtJumps(track)) {
    const inReach = chains
      .slice(-MOST_STRETCHES_SKIPPED)
      .filter((chain) => excessM(chain.stretch.last, stretch.first, TOP_SPEED_M_PER_S) <= NOISE_M);
    chains.push(extend([origin, ...inReach], stretch));
  }
  const kept: Stretch[] = [];
  const whole = extend([origin, ...chains], stretchOf(end, chains.at(-1)?.stretch.usualSpeed ?? 0));
  for (let chain: Chain | undefined = whole; chain; chain = chain.previous) kept.push(chain.stretch);
  return kept.reverse().flatMap(({ fixes }) => fixes);
}
