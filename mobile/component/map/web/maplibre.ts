import type { Point } from '@moto/contract/common';
import type * as MapLibre from 'maplibre-gl';
import { createContext, use } from 'react';
import { webBase } from '@/environment/settings';
import './maplibre.css';

export interface Loaded {
  library: typeof MapLibre;
  map: MapLibre.Map;
}

/** By the browser, not the bundler: scripts/build-web.mjs copies the library beside the app. */
export function loadMapLibre(): Promise<typeof MapLibre> {
  const address = `${webBase}/maplibre/maplibre-gl.mjs`;
  return import(/* @metro-ignore */ address) as Promise<typeof MapLibre>;
}

export const LiveMap = createContext<Loaded | null>(null);

export function useLiveMap(): Loaded {
  const loaded = use(LiveMap);
  if (!loaded) throw new Error('Markers and lines belong inside a MapView');
  return loaded;
}

export const lngLat = ({ lat, lng }: Point): [number, number] => [lng, lat];
