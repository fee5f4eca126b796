import type { DispatchServices } from '../dispatch/services';
import type { GeoServices } from '../geo/geo';
import type { PaymentServices } from '../payments/services';

export type OrderServices = DispatchServices & PaymentServices & GeoServices;

export const orderTasks = {
  unanswered: 'orders.unanswered',
  preparing: 'orders.preparing',
  findCourier: 'orders.find-courier',
} as const;
