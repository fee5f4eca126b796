import type { Point } from '@moto/contract/common';
import { shifted } from '@moto/contract/geometry';
import { lngLat } from './maplibre';

const BLOCK_M = 110;
const BLOCKS_EACH_WAY = 90;
const AVENUE_EVERY = 6;
const TILT = 0.42;

/** A bent grid of made-up blocks. It names nothing: it is there so that a sketch map shows scale and movement. */
export function blocksAround(centre: Point): GeoJSON.FeatureCollection {
  const corner = (column: number, row: number): number[] => {
    const x = BLOCK_M * (column + 0.3 * Math.sin(column * 1.7) + 0.7 * Math.sin(row / 4 + column / 9));
    const y = BLOCK_M * (row + 0.3 * Math.sin(row * 2.3) + 0.8 * Math.sin(column / 5 - row / 11));
    return lngLat(shifted(centre, x * Math.sin(TILT) + y * Math.cos(TILT), x * Math.cos(TILT) - y * Math.sin(TILT)));
  };
  const steps = Array.from({ length: 2 * BLOCKS_EACH_WAY + 1 }, (_, index) => index - BLOCKS_EACH_WAY);
  // Streets bend only at the avenues, since every map that opens copies each corner to its worker.
  const bends = steps.filter((step) => step % AVENUE_EVERY === 0);
  return {
    type: 'FeatureCollection',
    features: steps.map((step) => ({
      type: 'Feature',
      properties: { class: step % AVENUE_EVERY === 0 ? 'major' : 'minor' },
      geometry: {
        type: 'MultiLineString',
        coordinates: [bends.map((row) => corner(step, row)), bends.map((column) => corner(column, step))],
      },
    })),
  };
}
