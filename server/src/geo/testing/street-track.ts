import type { Point } from '@moto/contract/common';
import { shifted } from '@moto/contract/geometry';
import { withoutFalseFixes, type TimedFix } from '../false-fixes';
import { noisyTrack } from './noisy-track';
import type { Random } from './random';

/**
 * A ride among tall buildings: a noisy track with one to three bursts, each of up to six fixes that are 200 m to 3 km
 * off. A burst follows the rider at a distance, sticks to one wrong place, or scatters.
 */
function streetTrack(path: Point[], random: Random, hasBursts: boolean): TimedFix[] {
  const ridden = noisyTrack(path, { kmh: random.between(12, 45), noiseM: random.between(3, 15) }, random);
  const reported = [...ridden];
  const whole = (low: number, high: number) => Math.floor(random.between(low, high + 1));
  function error(): [number, number] {
    const [metres, angle] = [200 * 15 ** random.between(0, 1), random.between(0, 2 * Math.PI)];
    return [metres * Math.cos(angle), metres * Math.sin(angle)];
  }
  for (let bursts = hasBursts ? whole(1, 3) : 0; bursts > 0; bursts--) {
    const [from, count, offset] = [whole(0, ridden.length - 1), whole(1, 6), error()];
    const kind = random.pick(['follows', 'sticks', 'scatters']);
    for (let index = from; index < Math.min(ridden.length, from + count); index++) {
      reported[index] = shifted(ridden[kind === 'sticks' ? from : index]!, ...(kind === 'scatters' ? error() : offset));
    }
  }
  return reported.map((point, index) => ({ ...point, at: new Date(index * 5000) }));
}

/** What is left to measure of such a ride. */
export function cleanedStreetTrack(path: Point[], random: Random, { bursts = true } = {}): Point[] {
  const track = streetTrack(path, random, bursts);
  return withoutFalseFixes(track, { ...track[0]!, ...path[0] }, { ...track.at(-1)!, ...path.at(-1) });
}
