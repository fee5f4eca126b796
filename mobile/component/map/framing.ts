import type { Point } from '@moto/contract/common';
import { CLOSEST_FIT_ZOOM, DEFAULT_ZOOM, FIT_MARGIN, type Camera } from './types';

/** The world's width at zoom 0. */
const WORLD_PX = 512;

/** The centre and zoom at which a camera shows in this much room. Treats the town as flat. */
export function framing(camera: Camera, room: { width: number; height: number }): { centre: Point; zoom: number } {
  if (!('fit' in camera)) return { centre: camera.centre, zoom: camera.zoom ?? DEFAULT_ZOOM };
  const along = (axis: keyof Point): { middle: number; span: number } => {
    const values = camera.fit.map((point) => point[axis]);
    const [least, most] = [Math.min(...values), Math.max(...values)];
    return { middle: (least + most) / 2, span: most - least };
  };
  const zoomFor = (px: number, degrees: number): number =>
    Math.log2((Math.max(px - 2 * FIT_MARGIN, FIT_MARGIN) / WORLD_PX) * (360 / degrees));
  const [lat, lng] = [along('lat'), along('lng')];
  const stretch = 1 / Math.cos((lat.middle * Math.PI) / 180);
  return {
    centre: { lat: lat.middle, lng: lng.middle },
    zoom: Math.min(zoomFor(room.width, lng.span), zoomFor(room.height, lat.span * stretch), CLOSEST_FIT_ZOOM),
  };
}
