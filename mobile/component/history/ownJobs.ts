import type { CustomerOrder } from '@moto/contract/orders';
import type { CustomerRide } from '@moto/contract/rides';
import { goTo } from '@/services/navigation';
import { queryClient } from '@/services/queryClient';

export type OwnJob = CustomerOrder | CustomerRide;

export const amountOf = (job: OwnJob): number => (job.kind === 'order' ? job.totalKurus : job.fareKurus);

const pages = {
  order: { route: 'GET /orders/:id', running: 'OrderTracking', ended: 'OrderReceipt' },
  ride: { route: 'GET /rides/:id', running: 'RideTracking', ended: 'RideReceipt' },
} as const;

/** Opens a job from a list. The list holds its whole view, so the page shows at once, offline too. */
export function openJob(job: OwnJob): void {
  const { route, running, ended } = pages[job.kind];
  const params = { id: job.id };
  // Dated as old, so that the page still asks the server.
  queryClient.setQueryData([route, { params }], job, { updatedAt: 1 });
  goTo(job.endedAt ? ended : running, params);
}
