import type { Countries } from '../accounts/phones/parse';
import type { Platform } from '../platform/platform';
import type { CallSettings } from './settings';

export interface CallServices extends Platform {
  calls: CallSettings;
  countries: Countries;
  /** Feedback owns the blocks, and this feature cannot import it. */
  hasBlocked: (s: Platform, customerId: string, driverId: string) => Promise<boolean>;
}

export interface CallBackServices extends CallServices {
  /** Runs in the transaction that gives an agent the number of a ticket's owner. */
  onCallBack: (tx: Platform, agentId: string, ticketId: string) => Promise<void>;
}
