import { shifted } from '@moto/contract/geometry';
import type { GeoJSONSource, LayerSpecification } from 'maplibre-gl';
import { useEffect, useId, useMemo, useState, type ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { colors } from '@/component/common';
import type { AreaCircleProps, PinProps, RouteLineProps } from '../types';
import { lngLat, useLiveMap } from './maplibre';

export function Pin({ at: { lat, lng }, layer = 0, onPress, children }: PinProps): ReactNode {
  const { map, library } = useLiveMap();
  const [marker] = useState(() => {
    const element = document.createElement('div');
    Object.assign(element.style, { zIndex: layer, pointerEvents: 'none' });
    // Unless it has a role, MapLibre announces every marker as a button.
    element.setAttribute('role', 'group');
    return new library.Marker({ element, subpixelPositioning: true }).setLngLat([lng, lat]);
  });
  useEffect(() => {
    marker.addTo(map);
    return () => void marker.remove();
  }, [map, marker]);
  useEffect(() => void marker.setLngLat([lng, lat]), [marker, lat, lng]);
  const pressable = onPress && (
    <div onClick={onPress} style={{ pointerEvents: 'auto', cursor: 'pointer' }}>
      {children}
    </div>
  );
  return createPortal(pressable ?? children, marker.getElement());
}

type Look = Pick<Extract<LayerSpecification, { type: 'line' | 'fill' }>, 'type' | 'paint' | 'layout'>;

function useShape(geometry: GeoJSON.Geometry, looks: Look[]): null {
  const { map } = useLiveMap();
  const source = useId();
  useEffect(() => {
    map.addSource(source, { type: 'geojson', data: { type: 'FeatureCollection', features: [] } });
    const layers = looks.map((look, index) => ({ ...look, id: source + String(index), source }) as LayerSpecification);
    layers.forEach((layer) => map.addLayer(layer));
    return () => {
      // The map may have gone first, and its sources with it.
      if (!map.getSource(source)) return;
      layers.forEach(({ id }) => map.removeLayer(id));
      map.removeSource(source);
    };
  }, [map, source, looks]);
  useEffect(() => void map.getSource<GeoJSONSource>(source)?.setData(geometry), [map, source, looks, geometry]);
  return null;
}

const round = { 'line-cap': 'round', 'line-join': 'round' } as const;
const solid: Look[] = [
  { type: 'line', layout: round, paint: { 'line-color': colors.white, 'line-width': 8 } },
  { type: 'line', layout: round, paint: { 'line-color': colors.ink, 'line-width': 4.5 } },
];
const dots: Look[] = [
  { type: 'line', layout: round, paint: { 'line-color': colors.line, 'line-width': 3.5, 'line-dasharray': [0, 2] } },
];

export function RouteLine({ points, dotted }: RouteLineProps): ReactNode {
  const line = useMemo(() => ({ type: 'LineString' as const, coordinates: points.map(lngLat) }), [points]);
  return useShape(line, dotted ? dots : solid);
}

const disc = (color: string): Look[] => [
  { type: 'fill', paint: { 'fill-color': color, 'fill-opacity': 0.17 } },
  { type: 'line', paint: { 'line-color': color, 'line-width': 1 } },
];
const discs = { brand: disc(colors.brand), ink: disc(colors.ink) };
const CORNERS = 64;

export function AreaCircle({ centre: { lat, lng }, radiusM, tone = 'brand' }: AreaCircleProps): ReactNode {
  const outline = useMemo(() => {
    const ring = Array.from({ length: CORNERS + 1 }, (_, corner) => {
      const angle = (2 * Math.PI * corner) / CORNERS;
      return lngLat(shifted({ lat, lng }, radiusM * Math.cos(angle), radiusM * Math.sin(angle)));
    });
    return { type: 'Polygon' as const, coordinates: [ring] };
  }, [lat, lng, radiusM]);
  return useShape(outline, discs[tone]);
}
