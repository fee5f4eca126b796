import type { SignInVersions } from '@moto/contract/legal';
import type { Caller } from '../platform/http/caller';
import type { Platform } from '../platform/platform';
import type { TariffServices } from '../tariff/tariff';
import type { Countries } from './phones/parse';

/** `unknown`: the gateway did not answer in time, and may have sent it. */
type SmsOutcome = 'sent' | 'refused' | 'unknown';

/** The carrier gives up on a message after `validMs`. */
export type SmsGateway = (number: string, text: string, validMs: number) => Promise<SmsOutcome>;

export interface CodeSender {
  send(number: string, code: string, serviceName: string): Promise<SmsOutcome>;
}

export interface AccountServices extends Platform {
  /** The countries that the service texts and dials. */
  countries: Countries;
  /** Runs in the transaction that makes an account, with the keyed hash of its number. */
  onAccountCreated: (tx: Platform, userId: string, phoneHash: string) => Promise<void>;
}

/** `at` is when the user signed out, which is long ago if their device was offline. */
export type SignOutListener = (s: Platform, user: Caller, at: Date) => Promise<void>;

export interface SignInServices extends AccountServices, TariffServices {
  /** Records the versions of the legal texts that Sign-in showed. */
  onLegalShown: (s: Platform, userId: string, versions: SignInVersions) => Promise<void>;
  signOutListeners: readonly SignOutListener[];
  /** `on-screen` is the demo's: the answer carries the code, and sending has no limits. */
  codeSender: CodeSender | 'on-screen';
  codesPerCountryAndHour: number;
}

export interface NoticeServices extends TariffServices, Pick<SignInServices, 'codesPerCountryAndHour'> {
  /** The demo has none, and sends no notices. */
  smsGateway?: SmsGateway | undefined;
}
