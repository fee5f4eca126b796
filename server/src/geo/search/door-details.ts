/** What a search says about the inside of a building. Each part is empty unless it was typed. */
export interface TypedDetails {
  block: string;
  floor: string;
  flat: string;
}

/** They are tried in this order, so that `D2 Blok` is not read as flat 2. */
const patterns: [part: keyof TypedDetails, pattern: RegExp][] = [
  ['block', /\b([a-z]\d?) blok\b/g],
  ['block', /\bblok[\s.:]*(\d{1,2})\b/g],
  ['floor', /\b(zemin|giris) kati?\b/g],
  ['floor', /(?<!\bno[\s.:]{0,3})\b(\d{1,2})\.\s*kat\b/g],
  ['floor', /(?<![/-])\b(?:kat|k)[\s.:]*(-?\d{1,3}|zemin|giris)/g],
  // D100 is a main road.
  ['flat', /(?<![/-])\b(?!d.?100\b)(?:ic kapi|daire|d)[\s.:]*(?:no[\s.:]*)?(\d{1,4}(?:[a-z](?![a-z.:\d]))?)/g],
];

/** Takes the block, floor and flat out of a folded search, and leaves the rest for the map. */
export function splitDetails(folded: string): { details: TypedDetails; rest: string } {
  const details = { block: '', floor: '', flat: '' };
  let rest = folded;
  for (const [part, pattern] of patterns) {
    rest = rest.replace(pattern, (_match, value: string) => {
      details[part] ||= value.replace(/zemin|giris/, '0').toUpperCase();
      return ' , ';
    });
  }
  return { details, rest };
}
