import type { DispatchServices } from '../dispatch/services';
import type { GeoServices } from '../geo/geo';
import type { PaymentServices } from '../payments/services';

export type RideServices = DispatchServices & PaymentServices & GeoServices;
