import type { CustomerOrder, OrderView } from '@moto/contract/orders';
import type { CustomerRide } from '@moto/contract/rides';

/** An order or ride of the signed-in user, as its customer sees it. */
export type OwnJob = CustomerOrder | CustomerRide;

export const isOwn = (order: OrderView): order is CustomerOrder => order.audience === 'customer';

export const amountOf = (job: OwnJob): number => (job.kind === 'order' ? job.totalKurus : job.fareKurus);

/** What is left for the card or for cash, after credit. */
export const toPayOf = (job: OwnJob): number => amountOf(job) - job.creditKurus;
