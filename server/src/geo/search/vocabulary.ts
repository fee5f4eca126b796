import type { QueryWord } from './query';
import { isNumber, oneTypoFrom, typeBySpelling } from './words';

/** What each way of matching a word adds to a result's cost. */
const cost = { exact: 0, begun: 0.3, typo: 1, begunWithTypo: 1.4 };

const TYPO_FROM_LETTERS = 3;
const BEGUN_TYPO_FROM_LETTERS = 5;

export interface Match<Posting> {
  postings: readonly Posting[];
  cost: number;
  whole: boolean;
}

/** Words, and where each occurs. */
export class Vocabulary<Posting> {
  private readonly sorted: string[];

  constructor(private readonly postings: ReadonlyMap<string, readonly Posting[]>) {
    this.sorted = [...postings.keys()].sort();
  }

  exactly(text: string): readonly Posting[] {
    return this.postings.get(text) ?? [];
  }

  matches({ text, unfinished }: QueryWord): Match<Posting>[] {
    const found: Match<Posting>[] = [];
    const add = (terms: Iterable<string>, cost: number, whole: boolean): void => {
      for (const term of terms) {
        const postings = this.postings.get(term);
        if (postings) found.push({ postings, cost, whole });
      }
    };
    add([text], cost.exact, true);
    if (unfinished) add(this.longerThan(text), cost.begun, false);
    if (text.length < TYPO_FROM_LETTERS || isNumber(text) || typeBySpelling.has(text)) return found;

    const spellings = oneTypoFrom(text);
    const nothingBegunSo = found.length === 0;
    add(spellings, cost.typo, true);
    if (unfinished && nothingBegunSo && text.length >= BEGUN_TYPO_FROM_LETTERS) {
      for (const spelling of spellings) add(this.longerThan(spelling), cost.begunWithTypo, false);
    }
    return found;
  }

  private longerThan(start: string): string[] {
    return this.sorted.slice(this.firstAfter(start), this.firstAfter(`${start}\uffff`));
  }

  private firstAfter(text: string): number {
    let low = 0;
    let high = this.sorted.length;
    while (low < high) {
      const middle = (low + high) >>> 1;
      if ((this.sorted[middle] ?? '') <= text) low = middle + 1;
      else high = middle;
    }
    return low;
  }
}
