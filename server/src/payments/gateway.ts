/** All that a provider learns of a customer. It never includes a phone number or a door. */
export interface Buyer {
  /** The same for all of one customer's cards and payments. It is not their account's id. */
  id: string;
  firstName: string;
  /** Null when the customer is not there, as when a fare grows. */
  ip: string | null;
}

export interface Sale {
  buyer: Buyer;
  kind: 'order' | 'ride';
  /** Where the job goes. */
  neighbourhood: string;
  /** Where the provider sends the customer's browser after a challenge. Null when nobody is there to answer one. */
  callbackUrl: string | null;
}

export interface Hold {
  id: string;
  capturedKurus: number;
  refundedKurus: number;
  /** Nothing is held any more, and nothing that was captured is kept. */
  released: boolean;
}

/** `challengeHtml` is the 3-D Secure page that takes the customer to their bank. */
export type Authorization = { id: string } | { challengeHtml: string } | 'declined';

/**
 * A card provider. Our references are letters and digits. Throwing means "unknown": the server then asks `lookUp` what
 * happened before it repeats anything, and makes one call at a time for each payment.
 */
export interface CardGateway {
  authorize(amountKurus: number, token: string, reference: string, sale: Sale): Promise<Authorization>;
  /** For the authorised amount or less. The rest of the hold is released. */
  capture(id: string, reference: string, amountKurus: number): Promise<void>;
  /** Gives back that much of what was captured, under a reference of its own. With no amount it releases the hold. */
  refund(id: string, reference: string, amountKurus?: number): Promise<void>;
  /** What became of an authorisation: `pending` during its challenge, and nothing if the provider never got it. */
  lookUp(reference: string): Promise<Hold | 'declined' | 'pending' | undefined>;
  /**
   * Gets the fields of the provider's callback, checks their signature and finishes the authorisation if the provider
   * needs that. Gives the payment's reference, or nothing if the fields are not the provider's. It may come twice.
   */
  handleCallback(fields: Record<string, unknown>): Promise<string | undefined>;

  /** The provider's own form, so that no card number reaches us. It ends by opening `returnUrl?cardToken=…`. */
  cardFormUrl(returnUrl: string, language: 'tr' | 'en', buyer: Buyer): Promise<string>;
  /** `fingerprint` is the same for every token of one card. Without it, only the same token counts as the same card. */
  describeCard(token: string): Promise<{ last4: string; fingerprint?: string } | undefined>;
  /** Deletes a stored card. Holds and refunds on it must go on working, and an unknown token is no error. */
  forgetCard(token: string): Promise<void>;
}
