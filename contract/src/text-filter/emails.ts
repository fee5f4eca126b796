import { spansOf, type Span } from './plain';

// Every repetition has a bound, which keeps the search linear.
const SAID_DOT = String.raw`(?: ?[([](?:dot|nokta|\.)[)\]] ?| (?:dot|nokta) )`;
const DOT = String.raw`(?:\.|${SAID_DOT})`;
const NAME = String.raw`[\w.%+-]{1,64}(?:${SAID_DOT}[\w-]{1,64})?`;
const AT = String.raw`(?:@| ?[([](?:at|et|@)[)\]] ?)`;
const LOOSE_AT = String.raw`(?: ?@ ?| (?:at|et) )`;
const LABEL = String.raw`[a-z\d-]{1,63}`;
const ENDING = String.raw`(?:com|net|org|edu|gov)(?:${DOT}[a-z]{2})?\b`;
const MAIL_ONLY = '(?:gmail|hotmail|icloud|protonmail|mynet)';
/** The others are also a map or a word: `Dikkat et Yandex yanlış gösteriyor`. */
const PROVIDER = `(?:${MAIL_ONLY}|outlook|yahoo|yandex)`;

const AFTER_THE_NAME = [
  `${AT}(?:${LABEL}${DOT}){1,5}[a-z]{2,24}`,
  // "At" is also a word and "@" also a price, so these need a domain that leaves no doubt.
  String.raw` ?@ ?${LABEL}(?: ?\. ?|${SAID_DOT})${ENDING}`,
  `${LOOSE_AT}${LABEL}${SAID_DOT}${ENDING}`,
  `(?:${AT}|${LOOSE_AT}| )${PROVIDER}(?:${DOT}| )${ENDING}`,
  `(?:${AT}| ?@ ?)${PROVIDER}`,
  `${LOOSE_AT}${MAIL_ONLY}`,
];
/** Most texts have no domain, and this finds that out without trying a name at every letter. */
const DOMAIN = new RegExp(AFTER_THE_NAME.join('|'));
const EMAIL = new RegExp(`${NAME}(?:${AFTER_THE_NAME.join('|')})`, 'g');

/** E-mail addresses, in a plain text. */
export function emailsIn(text: string): Span[] {
  return DOMAIN.test(text) ? spansOf(EMAIL, text) : [];
}
