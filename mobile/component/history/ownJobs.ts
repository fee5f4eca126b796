import type { CustomerOrder } from '@moto/contract/orders';
import type { CustomerRide } from '@moto/contract/rides';
import { jobRoutes } from '@/services/jobRoutes';
import { goTo } from '@/services/navigation';
import { queryClient } from '@/services/queryClient';

export type OwnJob = CustomerOrder | CustomerRide;

export const amountOf = (job: OwnJob): number => (job.kind === 'order' ? job.totalKurus : job.fareKurus);

const pages = {
  order: { running: 'OrderTracking', ended: 'OrderReceipt' },
  ride: { running: 'RideTracking', ended: 'RideReceipt' },
} as const;

/** Opens a job from a list. The list holds its whole view, so the page shows at once, offline too. */
export function openJob(job: OwnJob): void {
  const { running, ended } = pages[job.kind];
  const params = { id: job.id };
  // Dated as old, so that the page still asks the server.
  queryClient.setQueryData([jobRoutes[job.kind], { params }], job, { updatedAt: 1 });
  goTo(job.endedAt ? ended : running, params);
}
