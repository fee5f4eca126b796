import type { Point } from '@moto/contract/common';
import { useQuery } from '@tanstack/react-query';
import type * as MapLibre from 'maplibre-gl';
import { createContext, use } from 'react';
import { webBase } from '@/environment/settings';
import { whenQuiet } from '@/services/quiet';
import './maplibre.css';

export interface Loaded {
  library: typeof MapLibre;
  map: MapLibre.Map;
}

let failures = 0;

/** By the browser, not the bundler: scripts/build-web.mjs copies the library beside the app. */
async function load(): Promise<Pick<Loaded, 'library'>> {
  await whenQuiet();
  // A browser remembers a failed import, so each new try needs a new address.
  const address = `${webBase}/maplibre/maplibre-gl.mjs?try=${failures}`;
  try {
    const library = (await import(/* @vite-ignore */ address)) as typeof MapLibre;
    // Keeps its worker between maps. Otherwise the next one would fetch it again, and stay blank offline.
    library.prewarm();
    return { library };
  } catch (error) {
    failures++;
    throw error;
  }
}

/** A query, so that a load that failed offline is tried again when the connection returns. */
export function useMapLibre(): typeof MapLibre | undefined {
  return useQuery({ queryKey: ['maplibre'], queryFn: load, staleTime: Infinity, structuralSharing: false }).data
    ?.library;
}

export const LiveMap = createContext<Loaded | null>(null);

export function useLiveMap(): Loaded {
  const loaded = use(LiveMap);
  if (!loaded) throw new Error('Markers and lines belong inside a MapView');
  return loaded;
}

export const lngLat = ({ lat, lng }: Point): [number, number] => [lng, lat];
