import { z } from 'zod';
import { applicationEvents } from './applications';
import { callEvents } from './calls';
import { chatEvents } from './chat';
import { byId, id, nothing } from './common';
import { deskEvents } from './desk';
import { driverHome, offer } from './driving';
import { fix, party, reportedFix } from './jobs';
import { limits } from './limits';
import { orderStatus } from './orders';
import { partnerEvents } from './partner';
import { rideStatus } from './rides';
import { supportEvents } from './support';
import { tariffEvents } from './tariff';

/** A hint that a job changed: fetch it, unless the version you hold is as new. `action` is the step that was taken. */
const jobChange = z.object({ id, code: z.string(), version: z.int(), audience: party, action: z.string() });

/** What the server sends on `/ws`, as `{event, data}`. Each schema is an allow-list. */
export const serverEvents = {
  'order.status': jobChange.extend({ status: orderStatus, restaurantId: id.optional() }),
  'ride.status': jobChange.extend({ status: rideStatus }),
  'driver.location': fix.extend({ jobId: id }),
  'offer.new': offer,
  'offer.expired': byId,
  /** Something in `GET /driver/me` changed that the driver did not do themselves. */
  'driver.changed': driverHome.pick({ missedOffers: true }),
  /** Something in `GET /me` changed, such as the role. */
  'account.changed': nothing,
  /** `GET /service/pause` changed. */
  'pause.changed': nothing,
  pong: nothing,
  ...partnerEvents,
  ...applicationEvents,
  ...supportEvents,
  ...tariffEvents,
  ...callEvents,
  ...chatEvents,
  ...deskEvents,
};
export type ServerEvent = keyof typeof serverEvents;
export type ServerEventData<Name extends ServerEvent> = z.infer<(typeof serverEvents)[Name]>;
export type ServerFrame = { [Name in ServerEvent]: { event: Name; data: ServerEventData<Name> } }[ServerEvent];

export const clientEvents = {
  'driver.location': reportedFix,
  'offer.accept': byId,
  'offer.decline': byId,
  /** The restaurants whose pages are open. Each frame replaces the last. */
  'restaurant.watch': z.object({ ids: z.array(id).max(limits.watchedRestaurants) }),
  ping: nothing,
};
export type ClientEvent = keyof typeof clientEvents;
export type ClientEventData<Name extends ClientEvent> = z.infer<(typeof clientEvents)[Name]>;
