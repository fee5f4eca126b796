import type { MapInfo } from '@moto/contract/geo';
import type {
  ExpressionSpecification,
  LayerSpecification,
  StyleSpecification,
  SymbolLayerSpecification,
} from 'maplibre-gl';
import { colors } from '@/component/common/theme';
import { serverUrl } from '@/environment/server';
import { blocksAround } from './blocks';
import { sea, seaLabelAt } from './shoreline';

type Label = Pick<SymbolLayerSpecification, 'type' | 'layout' | 'paint'>;

/** With no glyph server in the style, MapLibre draws labels in the browser's own fonts. */
function label(size: number, layout: Label['layout'] = {}, color: string = colors['map-label']): Label {
  return {
    type: 'symbol',
    layout: {
      'text-field': ['get', 'name'],
      'text-font': ['Inter', 'Roboto', 'Helvetica Neue', 'Segoe UI'],
      'text-size': size,
      ...layout,
    },
    paint: {
      'text-color': color,
      'text-halo-color': colors.land,
      'text-halo-width': color === colors['map-label'] ? 1.2 : 0,
    },
  };
}

const background = (color: string): LayerSpecification => ({
  id: 'background',
  type: 'background',
  paint: { 'background-color': color },
});

interface Source {
  source: string;
  'source-layer'?: string;
}

function roads(source: Source, kind: string, widthAt12: number, widthAt18: number): LayerSpecification {
  const width: ExpressionSpecification = ['interpolate', ['exponential', 1.6], ['zoom'], 12, widthAt12, 18, widthAt18];
  return {
    id: `roads-${kind}`,
    type: 'line',
    ...source,
    filter: ['==', ['get', 'class'], kind],
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: { 'line-color': colors.white, 'line-width': width },
  };
}

function streetMap({ path, minZoom, maxZoom }: NonNullable<MapInfo['tiles']>): StyleSpecification {
  const from = (layer: string): Source => ({
    source: 'town',
    'source-layer': layer,
  });
  return {
    version: 8,
    sources: { town: { type: 'vector', tiles: [serverUrl + path], minzoom: minZoom, maxzoom: maxZoom } },
    layers: [
      background(colors.land),
      { id: 'sea', type: 'fill', ...from('sea'), paint: { 'fill-color': colors.sea } },
      { id: 'land', type: 'fill', ...from('land'), paint: { 'fill-color': colors.land } },
      { id: 'parks', type: 'fill', ...from('parks'), paint: { 'fill-color': colors.park } },
      { id: 'water', type: 'fill', ...from('water'), paint: { 'fill-color': colors.sea } },
      roads(from('roads'), 'path', 0.2, 5),
      roads(from('roads'), 'minor', 0.6, 16),
      roads(from('roads'), 'major', 1.8, 26),
      { id: 'spots', ...from('spots'), minzoom: 16.5, ...label(10, { 'text-padding': 24, 'text-max-width': 7 }) },
      { id: 'street-names', ...from('roads'), minzoom: 14, ...label(11, { 'symbol-placement': 'line' }) },
      {
        id: 'places',
        ...from('places'),
        maxzoom: 15.5,
        ...label(12, { 'text-letter-spacing': 0.08, 'text-padding': 14 }),
      },
    ],
  };
}

function sketchMap({ centre, places }: MapInfo, seaName: string): StyleSpecification {
  const point = (coordinates: number[], properties: object): GeoJSON.Feature => ({
    type: 'Feature',
    geometry: { type: 'Point', coordinates },
    properties,
  });
  const features = places.map(({ lat, lng, name, major }) => point([lng, lat], { name, major }));
  return {
    version: 8,
    sources: {
      blocks: { type: 'geojson', data: blocksAround(centre) },
      sea: { type: 'geojson', data: sea },
      seaName: { type: 'geojson', data: point(seaLabelAt, { name: seaName }) },
      places: { type: 'geojson', data: { type: 'FeatureCollection', features } },
    },
    layers: [
      background(colors.land),
      { ...roads({ source: 'blocks' }, 'minor', 0.3, 14), minzoom: 12.5 },
      roads({ source: 'blocks' }, 'major', 1, 22),
      { id: 'sea', type: 'fill', source: 'sea', paint: { 'fill-color': colors.sea } },
      {
        id: 'shore',
        type: 'line',
        source: 'sea',
        layout: { 'line-join': 'round' },
        paint: { 'line-color': colors.white, 'line-width': 3 },
      },
      { id: 'sea-name', source: 'seaName', ...label(13, {}, colors['sea-label']) },
      {
        id: 'spots',
        type: 'circle',
        source: 'places',
        minzoom: 12.5,
        filter: ['!', ['get', 'major']],
        paint: {
          'circle-radius': 2.5,
          'circle-color': colors.line,
          'circle-stroke-color': colors.white,
          'circle-stroke-width': 1.5,
        },
      },
      {
        id: 'spot-names',
        source: 'places',
        minzoom: 12.5,
        filter: ['!', ['get', 'major']],
        ...label(11, { 'text-anchor': 'top', 'text-offset': [0, 0.5] }),
      },
      { id: 'districts', source: 'places', filter: ['get', 'major'], ...label(13, { 'text-letter-spacing': 0.12 }) },
    ],
  };
}

export function styleFor(info: MapInfo, seaName: string): StyleSpecification {
  return info.tiles ? streetMap(info.tiles) : sketchMap(info, seaName);
}
