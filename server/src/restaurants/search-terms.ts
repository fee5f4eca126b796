/** One typed word, as the search looks for it in folded text. */
export interface SearchTerm {
  /** The letters that every match holds. */
  stem: string;
  /** A PostgreSQL regular expression. */
  pattern: string;
}

const SHORTEST_STEM = 3;
/** A shorter word would be found by chance across the gap between two others. */
const JOINED_FROM_LETTERS = 5;

/** The plural, and the ending that a noun takes in a dish's name: köfte, köfteler, İnegöl köftesi. */
const ENDINGS = '(?:l[ae]r)?(?:s?[iu]|s)?';
const typedEnding = new RegExp(`(?<=.{${SHORTEST_STEM}})(?:l[ae]r[iu]?|(?<=[aeiou])s[iu]|[iu]|(?<=.{4})s)$`);
/** A last consonant softens before such an ending: kebap, Adana kebabı. */
const softening = ['pb', 'kg', 'td'];

/** `word` comes from `searchable`, so it holds only letters and digits. */
export function searchTerm(word: string): SearchTerm {
  const spaced = (letters: string): string =>
    word.length < JOINED_FROM_LETTERS ? letters : letters.replace(/(?<=.)(?=.)/gu, ' ?');
  if (word.length <= SHORTEST_STEM) return { stem: word, pattern: word };
  const noun = word.replace(typedEnding, '');
  const pair = softening.find((letters) => letters.includes(noun.slice(-1)));
  const stem = pair ? noun.slice(0, -1) : noun;
  // The word as typed may be part of a longer one. Its other forms may not, or `mantı` would find `mantar`.
  return { stem, pattern: `${spaced(word)}|${spaced(stem)}${pair ? `[${pair}]` : ''}${ENDINGS}(?: |$)` };
}
