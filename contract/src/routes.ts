import type { z } from 'zod';
import { accountRoutes } from './accounts';
import { addressRoutes } from './addresses';
import { applicationRoutes } from './applications';
import { attemptRoutes } from './attempts';
import { callRoutes } from './calls';
import { chatRoutes } from './chat';
import { demoRoutes } from './demo';
import { deskRoutes } from './desk';
import { cityRoutes } from './desk-city';
import { deskDriverRoutes } from './desk-drivers';
import { deskRestaurantRoutes } from './desk-restaurants';
import { doorPhotoRoutes } from './door-photos';
import { drivingRoutes } from './driving';
import { feedbackRoutes } from './feedback';
import { geoRoutes } from './geo';
import { ledgerRoutes } from './ledger';
import { legalRoutes } from './legal';
import { orderRoutes } from './order-routes';
import { partnerRoutes } from './partner';
import { paymentRoutes } from './payments';
import { privacyRoutes } from './privacy';
import { restaurantRoutes } from './restaurants';
import { rideRoutes } from './rides';
import { serviceRoutes } from './service';
import { supportRoutes } from './support';
import { tariffRoutes } from './tariff';

export const routes = {
  ...serviceRoutes,
  ...accountRoutes,
  ...geoRoutes,
  ...addressRoutes,
  ...restaurantRoutes,
  ...partnerRoutes,
  ...applicationRoutes,
  ...supportRoutes,
  ...tariffRoutes,
  ...ledgerRoutes,
  ...paymentRoutes,
  ...callRoutes,
  ...chatRoutes,
  ...feedbackRoutes,
  ...drivingRoutes,
  ...orderRoutes,
  ...doorPhotoRoutes,
  ...rideRoutes,
  ...attemptRoutes,
  ...deskRoutes,
  ...deskDriverRoutes,
  ...cityRoutes,
  ...deskRestaurantRoutes,
  ...privacyRoutes,
  ...legalRoutes,
  ...demoRoutes,
};

export type Routes = typeof routes;
export type Route = keyof Routes;

type Part = 'params' | 'query' | 'body';

/** The parts of a request as a client writes them. A part whose fields are all optional may be left out. */
export type RequestOf<Key extends Route> = {
  [P in Part & keyof Routes[Key] as object extends z.input<Routes[Key][P]> ? never : P]: z.input<Routes[Key][P]>;
} & { [P in Part & keyof Routes[Key]]?: z.input<Routes[Key][P]> };

/** The same parts as a handler receives them. */
export type ParsedRequestOf<Key extends Route> = { [P in Part & keyof Routes[Key]]: z.output<Routes[Key][P]> };

export type ResponseOf<Key extends Route> = Routes[Key]['response'] extends z.ZodType
  ? z.output<Routes[Key]['response']>
  : Uint8Array;
