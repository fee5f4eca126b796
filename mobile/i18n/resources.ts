import type { ProblemCode } from '@moto/contract/problems';
import * as account from './texts/account';
import * as addresses from './texts/addresses';
import * as agent from './texts/agent';
import * as application from './texts/application';
import * as auth from './texts/auth';
import * as books from './texts/books';
import * as calls from './texts/calls';
import * as chat from './texts/chat';
import * as common from './texts/common';
import * as driver from './texts/driver';
import * as feedback from './texts/feedback';
import * as food from './texts/food';
import * as history from './texts/history';
import * as home from './texts/home';
import * as jobs from './texts/jobs';
import * as legal from './texts/legal';
import * as members from './texts/members';
import * as partner from './texts/partner';
import * as pause from './texts/pause';
import * as payments from './texts/payments';
import * as privacy from './texts/privacy';
import * as refunds from './texts/refunds';
import * as rides from './texts/rides';
import * as support from './texts/support';
import * as tariff from './texts/tariff';
import type { Language } from './language';

const features = {
  common,
  auth,
  home,
  jobs,
  addresses,
  food,
  history,
  payments,
  rides,
  driver,
  application,
  partner,
  members,
  calls,
  chat,
  feedback,
  privacy,
  account,
  legal,
  support,
  refunds,
  books,
  tariff,
  pause,
  agent,
};

type Features = typeof features;
type KeysOfEach<Each> = Each extends unknown ? keyof Each : never;
type Worded = KeysOfEach<Features[keyof Features]['en']['problems']>;

/** Each feature's texts under its name, and the `problems` of all of them together. */
type Gathered = { [Name in keyof Features]: Omit<Features[Name]['en'], 'problems'> } & {
  problems: Record<Worded, string>;
};

function gather(language: Language): Gathered {
  const parts = Object.entries(features).map(([name, texts]) => [name, texts[language]] as const);
  const problems = parts.reduce((all, [, texts]) => ({ ...all, ...texts.problems }), {});
  return { ...Object.fromEntries(parts), problems } as unknown as Gathered;
}

export type Texts = Gathered & { problems: Record<ProblemCode, string> };

/** A type error here names a code of the contract that no feature's `problems` has words for. */
export const resources: Record<Language, { translation: Texts }> = {
  en: { translation: gather('en') },
  tr: { translation: gather('tr') },
};
