import type { Point } from '@moto/contract/common';
import { HOUR } from '@moto/contract/policy';
import type { ReactNode } from 'react';
import { useApiQuery } from '@/services/queries';
import { RouteLine } from './Canvas';
import { routeQuery } from './routeQuery';

/** The way that will be taken, dotted until a driver is on it. */
export function PlannedRoute({ from, to }: { from: Point; to: Point }): ReactNode {
  const route = useApiQuery('GET /geo/route', routeQuery(from, to), { staleTime: HOUR }).data;
  return route && <RouteLine dotted points={route.points} />;
}
