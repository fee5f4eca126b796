import type { Point } from '@moto/contract/common';
import { HOUR } from '@moto/contract/policy';
import type { RequestOf, ResponseOf } from '@moto/contract/routes';
import { api } from '@/services/api';
import { useApiQuery } from '@/services/queries';

export function useMapInfo(): ResponseOf<'GET /geo/map'> | undefined {
  return useApiQuery('GET /geo/map', {}, { staleTime: HOUR }).data;
}

function routeRequest(from: Point, to: Point): RequestOf<'GET /geo/route'> {
  return { query: { from: `${from.lat},${from.lng}`, to: `${to.lat},${to.lng}` } };
}

export function fetchRoute(from: Point, to: Point): Promise<ResponseOf<'GET /geo/route'>> {
  return api('GET /geo/route', routeRequest(from, to));
}

/** The way that a driver will take. It is undefined until the server has found it. */
export function usePlannedRoute(from: Point, to: Point): Point[] | undefined {
  return useApiQuery('GET /geo/route', routeRequest(from, to), { staleTime: HOUR }).data?.points;
}
