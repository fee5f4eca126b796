import type { JobServices } from '../jobs/services';
import type { CardGateway } from './gateway';

export interface PaymentServices extends JobServices {
  /** With none, the service takes cash only. */
  gateway: CardGateway | undefined;
}
