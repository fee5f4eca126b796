import { NAME_WORDS, severalBits, type Catalogue } from './catalogue';
import { MAX_WORDS, type QueryWord } from './query';

/** What it costs that `İbrahim Paşa` was typed as one word, or `İbrahimpaşa` as two. */
const OTHER_SPACING = 0.15;
const POSITIONS = (1 << NAME_WORDS) - 1;

/**
 * The rows whose names share a word with a query. One letter can hit tens of thousands, so they are kept in flat
 * arrays that every search reuses.
 */
export class Hits {
  count = 0;
  private readonly rows: Int32Array;
  /** By row: its hit's number plus one, or 0. */
  private readonly hitOfRow: Int32Array;
  private readonly typed: Uint8Array;
  private readonly costs: Float32Array;

  constructor(private readonly catalogue: Catalogue) {
    const size = catalogue.rows.length;
    this.rows = new Int32Array(size);
    this.hitOfRow = new Int32Array(size);
    this.typed = new Uint8Array(size);
    this.costs = new Float32Array(size * MAX_WORDS).fill(Infinity);
  }

  rowNumber(hit: number): number {
    return this.rows[hit] ?? 0;
  }

  /** The name's words that were typed, as bits. */
  typedWords(hit: number): number {
    return this.typed[hit] ?? 0;
  }

  /** What a query word costs as a word of the name. */
  wordCost(hit: number, word: number): number {
    return this.costs[hit * MAX_WORDS + word] ?? Infinity;
  }

  collect(words: QueryWord[]): void {
    this.clear();
    const { names } = this.catalogue;
    for (const [index, word] of words.entries()) {
      for (const { lists, cost, whole } of names.matches(word)) {
        // The first letters of a later word begin too many names to say anything by themselves.
        const mayStart = whole || index === 0 || word.text.length > 2;
        for (const postings of lists) {
          for (const posting of postings) {
            if (!severalBits(posting & POSITIONS)) this.note(posting, index, cost, mayStart);
            else if (whole) this.note(posting, index, cost + OTHER_SPACING, true);
          }
        }
      }
      const next = words[index + 1];
      for (const posting of next ? names.exactly(word.text + next.text) : []) {
        this.note(posting, index, OTHER_SPACING, true);
        this.note(posting, index + 1, 0, true);
      }
    }
  }

  private clear(): void {
    this.hitOfRow.fill(0);
    this.typed.fill(0, 0, this.count);
    this.costs.fill(Infinity, 0, this.count * MAX_WORDS);
    this.count = 0;
  }

  private note(posting: number, word: number, cost: number, mayStart: boolean): void {
    const row = posting >>> NAME_WORDS;
    let hit = (this.hitOfRow[row] ?? 0) - 1;
    if (hit < 0) {
      if (!mayStart) return;
      hit = this.count++;
      this.rows[hit] = row;
      this.hitOfRow[row] = this.count;
    }
    this.typed[hit] = this.typedWords(hit) | (posting & POSITIONS);
    this.costs[hit * MAX_WORDS + word] = Math.min(this.wordCost(hit, word), cost);
  }
}
