import type { Point } from '@moto/contract/common';
import type { Geometry } from 'geojson';
import type { Entry } from '../../entry';
import { boxOf, type Box, type Polygon, type Shape } from '../shapes';
import type { Extract, Road } from './extract';

/** The zoom at which each kind of thing first shows. */
const minZoom = { land: 0, district: 0, major: 8, water: 8, parks: 11, area: 11, minor: 12, path: 14, spot: 14 };

const shortTypes: Record<string, string> = { Sokağı: 'Sk.', Sokak: 'Sk.', Caddesi: 'Cd.', Bulvarı: 'Blv.' };

/** One thing on the web map. Its geometry is made when a tile needs it, since a whole city's would fill the memory. */
export interface Drawing {
  layer: 'land' | 'water' | 'parks' | 'roads' | 'places' | 'spots';
  minZoom: number;
  properties: { name?: string; class?: string };
  box: Box;
  geometry: () => Geometry;
}

const position = ({ lat, lng }: Point): number[] => [lng, lat];

function filled(polygons: Polygon[], layer: 'land' | 'water' | 'parks'): Drawing[] {
  return polygons.map((rings) => ({
    layer,
    minZoom: minZoom[layer],
    properties: {},
    box: boxOf(rings),
    geometry: () => ({ type: 'Polygon', coordinates: rings.map((ring) => ring.map(position)) }),
  }));
}

function stroked(road: Road): Drawing {
  const name = road.name.replace(/(?<= )(Sokağı|Sokak|Caddesi|Bulvarı)$/, (type) => shortTypes[type] ?? type);
  return {
    layer: 'roads',
    minZoom: minZoom[road.class],
    properties: name ? { class: road.class, name } : { class: road.class },
    box: boxOf([road.line()]),
    geometry: () => ({ type: 'LineString', coordinates: road.line().map(position) }),
  };
}

function labelled(entry: Entry): Drawing {
  const areaZoom = entry.neighbourhood ? minZoom.area : minZoom.district;
  return {
    layer: entry.kind === 'area' ? 'places' : 'spots',
    minZoom: entry.kind === 'area' ? areaZoom : minZoom.spot,
    properties: { name: entry.name },
    box: boxOf([[entry]]),
    geometry: () => ({ type: 'Point', coordinates: position(entry) }),
  };
}

export function drawingsOf(extract: Extract, land: Shape, entries: Entry[]): Drawing[] {
  return [
    ...filled(land.polygons, 'land'),
    ...filled(extract.green, 'parks'),
    ...filled(extract.water, 'water'),
    ...extract.roads.map(stroked),
    ...entries.filter(({ kind }) => kind !== 'street').map(labelled),
  ];
}
