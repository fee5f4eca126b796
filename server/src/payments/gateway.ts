/**
 * A card provider. Each money call carries our `reference`: repeating a call with the same reference must give the
 * first call's result and move no more money. Throwing means "unknown, ask again".
 */
export interface CardGateway {
  authorize(amountKurus: number, token: string, reference: string): Promise<{ id: string } | 'declined'>;
  /** For the authorised amount or less. The rest of the hold is released. */
  capture(id: string, reference: string, amountKurus: number): Promise<void>;
  /** Gives back what was captured, or releases a hold that was not. */
  refund(id: string, reference: string): Promise<void>;

  /** The provider's own form, so that no card number reaches us. It ends by opening `returnUrl?cardToken=…`. */
  cardFormUrl(returnUrl: string, language: 'tr' | 'en'): Promise<string>;
  /** `fingerprint` is the same for every token of one card. Without it, only the same token counts as the same card. */
  describeCard(token: string): Promise<{ last4: string; fingerprint?: string } | undefined>;
}
