import type { Point } from '@moto/contract/common';
import { HOUR } from '@moto/contract/policy';
import { useApiQuery } from '@/services/queries';
import { routeQuery } from './routeQuery';

/** The way that a driver will take. Undefined until the server has found it. */
export function usePlannedRoute(from: Point, to: Point): Point[] | undefined {
  return useApiQuery('GET /geo/route', routeQuery(from, to), { staleTime: HOUR }).data?.points;
}
