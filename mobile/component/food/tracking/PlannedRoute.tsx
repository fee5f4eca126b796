import type { Point } from '@moto/contract/common';
import { HOUR } from '@moto/contract/policy';
import type { ReactNode } from 'react';
import { RouteLine } from '@/component/map';
import { useApiQuery } from '@/services/queries';

/** The way that the food will take, dotted until a courier is on it. */
export function PlannedRoute({ from, to }: { from: Point; to: Point }): ReactNode {
  const query = { from: `${from.lat},${from.lng}`, to: `${to.lat},${to.lng}` };
  const route = useApiQuery('GET /geo/route', { query }, { staleTime: HOUR }).data;
  return route && <RouteLine dotted points={route.points} />;
}
