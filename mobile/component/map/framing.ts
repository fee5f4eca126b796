import type { Point } from '@moto/contract/common';
import type { Camera } from './types';

/** The world's width at zoom 0. */
const WORLD_PX = 512;
const DEFAULT_ZOOM = 15;
const CLOSEST_FIT_ZOOM = 16;
/** Room for the markers at the edges of a fit. A label is wider than its marker, and stands over or under it. */
const MARGINS = { side: 72, top: 60, bottom: 68 };
/** In a map too small for the margins, the points still get this much. */
const LEAST_PX = 24;

/** The centre and zoom at which a camera shows in this much room. Treats the town as flat. */
export function framing(camera: Camera, room: { width: number; height: number }): { centre: Point; zoom: number } {
  if (!('fit' in camera)) return { centre: camera.centre, zoom: camera.zoom ?? DEFAULT_ZOOM };
  const along = (axis: keyof Point): { middle: number; span: number } => {
    const values = camera.fit.map((point) => point[axis]);
    const [least, most] = [Math.min(...values), Math.max(...values)];
    return { middle: (least + most) / 2, span: most - least };
  };
  const zoomFor = (px: number, degrees: number): number =>
    Math.log2((Math.max(px, LEAST_PX) / WORLD_PX) * (360 / degrees));
  const [lat, lng] = [along('lat'), along('lng')];
  const stretch = 1 / Math.cos((lat.middle * Math.PI) / 180);
  const zoom = Math.min(
    zoomFor(room.width - 2 * MARGINS.side, lng.span),
    zoomFor(room.height - MARGINS.top - MARGINS.bottom, lat.span * stretch),
    CLOSEST_FIT_ZOOM,
  );
  const latPerPx = 360 / (WORLD_PX * 2 ** zoom * stretch);
  return { centre: { lat: lat.middle - (latPerPx * (MARGINS.bottom - MARGINS.top)) / 2, lng: lng.middle }, zoom };
}
