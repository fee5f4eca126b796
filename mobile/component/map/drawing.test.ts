import type { Point } from '@moto/contract/common';
import { shifted } from '@moto/contract/geometry';
import { colors } from '@/component/common/theme';
import { framing } from './framing';
import { styleFor } from './web/style';

jest.mock('./web/maplibre.css', () => ({}));

const door = { lat: 40.985, lng: 29.026 };

/** Where each point lands, in pixels from the room's top left, by Web Mercator. */
function onScreen(fit: Point[], room: { width: number; height: number }) {
  const { centre, zoom } = framing({ fit }, room);
  const pxPerRadian = (512 * 2 ** zoom) / (2 * Math.PI);
  const north = ({ lat }: Point) => Math.log(Math.tan(Math.PI / 4 + (lat * Math.PI) / 360));
  return fit.map((point) => ({
    x: Math.round(room.width / 2 + (((point.lng - centre.lng) * Math.PI) / 180) * pxPerRadian),
    y: Math.round(room.height / 2 - (north(point) - north(centre)) * pxPerRadian),
  }));
}

test('a fit fills the room, but for the label around a marker at its edge', () => {
  const room = { width: 390, height: 190 };
  expect(onScreen([door, shifted(door, -900, 0)], room).map(({ y }) => y)).toEqual([60, 190 - 68]);
  expect(onScreen([door, shifted(door, 0, 2000)], room).map(({ x }) => x)).toEqual([72, 390 - 72]);
});

test('one point, and a map with no room at all, still have a sensible zoom', () => {
  expect(framing({ fit: [door, door] }, { width: 390, height: 400 }).zoom).toBe(16);
  expect(framing({ fit: [door, shifted(door, 900, 900)] }, { width: 0, height: -30 }).zoom).toBeGreaterThan(8);
});

test('the street map is land where no tile has come yet, and each tile draws its sea under its land', () => {
  const tiles = { path: '/tiles', minZoom: 8, maxZoom: 14 };
  expect(styleFor({ centre: door, tiles, places: [] }, 'Sea').layers.slice(0, 3)).toMatchObject([
    { type: 'background', paint: { 'background-color': colors.land } },
    { 'source-layer': 'sea', paint: { 'fill-color': colors.sea } },
    { 'source-layer': 'land', paint: { 'fill-color': colors.land } },
  ]);
});
