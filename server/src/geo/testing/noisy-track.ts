import type { Point } from '@moto/contract/common';
import { pathMetres, pointAlong, shifted } from '@moto/contract/geometry';
import type { Random } from './random';

interface Riding {
  kmh: number;
  /** The standard deviation of a fix's error, on each axis. */
  noiseM: number;
}

/** The fixes that a phone sends every five seconds along a path, with half a minute at a light each kilometre. */
export function noisyTrack(path: Point[], { kmh, noiseM }: Riding, random: Random): Point[] {
  const stepM = (kmh / 3.6) * 5;
  const steps = Math.ceil(pathMetres(path) / stepM);
  return Array.from({ length: steps + 1 }, (_, step) => step * stepM)
    .flatMap((metres) => Array<number>(metres % 1000 < stepM ? 7 : 1).fill(metres))
    .map((metres) => pointAlong(path as [Point], metres))
    .map((point) => shifted(point, random.normal() * noiseM, random.normal() * noiseM));
}
