import type { QueryWord } from './query';
import { isNumber, oneTypoFrom } from './words';

/** What each way of matching a word adds to a result's cost. */
const cost = { exact: 0, begun: 0.3, typo: 1, begunWithTypo: 1.4 };

const TYPO_FROM_LETTERS = 3;
const BEGUN_TYPO_FROM_LETTERS = 5;

type Postings = readonly number[];

interface Match {
  lists: Postings[];
  cost: number;
  /** The whole word was typed. */
  whole: boolean;
}

/** Words, and where each occurs. */
export class Vocabulary {
  private readonly sorted: string[];
  private readonly sortedPostings: Postings[];

  constructor(private readonly postings: ReadonlyMap<string, Postings>) {
    this.sorted = [...postings.keys()].sort();
    this.sortedPostings = this.sorted.map((term) => this.exactly(term));
  }

  exactly(text: string): Postings {
    return this.postings.get(text) ?? [];
  }

  matches({ text, unfinished, isType }: QueryWord): Match[] {
    const begun = unfinished ? this.longerThan(text) : [];
    const typos = text.length < TYPO_FROM_LETTERS || isNumber(text) || isType ? [] : [...oneTypoFrom(text)];
    const lost = unfinished && text.length >= BEGUN_TYPO_FROM_LETTERS && begun.length === 0 && !this.postings.has(text);
    return [
      { lists: [this.exactly(text)], cost: cost.exact, whole: true },
      { lists: begun, cost: cost.begun, whole: false },
      { lists: typos.map((typo) => this.exactly(typo)), cost: cost.typo, whole: true },
      { lists: lost ? typos.flatMap((typo) => this.longerThan(typo)) : [], cost: cost.begunWithTypo, whole: false },
    ];
  }

  private longerThan(start: string): Postings[] {
    return this.sortedPostings.slice(this.firstAfter(start), this.firstAfter(`${start}\uffff`));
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
