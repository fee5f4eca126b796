import { spansOf, type Span } from './plain';

/** Up to the next space, without the mark that ends the sentence. */
const REST = String.raw`[!-~]*[\w/=]`;
/** It begins only where a word does, which keeps the search linear. */
const HOST = String.raw`(?<![a-z\d-])(?:[a-z\d-]{1,63}\.){1,4}`;
/** Companies are landmarks: `Sahibinden.com binası`. */
const PREMISES = ' (?:bina|ofis|plaza|depo|building|office)';

const LINKS = [
  String.raw`\b(?:https?://|www\.)${REST}`,
  String.raw`${HOST}(?:com|org|xyz|io|(?:net|gen|web|biz|info)\.tr)(?:\.tr)?\b(?:/${REST}|(?!(?:\.tr)?${PREMISES}))`,
  // People leave out the space after a full stop, so an ending that is also a word needs more: `bozuk.Net adres`.
  String.raw`${HOST}(?:net|me|ly|gl|gg|ee|be|co|im|tv|to|app|link|bio|page|site|info|biz)/${REST}`,
  String.raw`${HOST}net\b(?! (?!site)\w)`,
];

const HANDLE = String.raw`[a-z_][\w.]{1,30}\w`;
/** In English, `@` is also short for "at". */
const PLACE = String.raw`(?:reception|lobby|door|gate|home|work|office|entrance|security|desk|front|the)(?!\.?\w)`;
const NETWORK = String.raw`\b(?:(?:instagram|insta|telegram|snapchat|snap|tiktok|twitter|facebook|discord)(?:['*]?[a-z]{1,4})?|ig|tg)`;
const OWNED = '(?: (?:adresim|hesabim|adim|kullanici adim|is))?';

const HANDLES = [
  String.raw`@(?!${PLACE})(?:${HANDLE}|\d{1,4}[a-z_]{3}[\w.]{0,26}\w)`,
  // After a network's name: any word that follows a colon, or one that is spelled as only handles are.
  String.raw`\b(?=[a-z_])(?<=${NETWORK}${OWNED} ?[:=] ?)${HANDLE}`,
  String.raw`\b(?=[a-z]{0,30}(?:[_\d]|\.\w))(?=[a-z_])(?<=${NETWORK}${OWNED} )${HANDLE}`,
];

const LINK_OR_HANDLE = new RegExp([...LINKS, ...HANDLES].join('|'), 'g');

/** Web addresses and social-media handles, in a plain text. */
export function linksIn(text: string): Span[] {
  return spansOf(LINK_OR_HANDLE, text);
}
