const BANKNOTES_KURUS = [5000, 10_000, 20_000];

/** The round sums that someone might hand over for this total, and get change from. The smallest leads. */
export function sumsToPayWith(totalKurus: number): number[] {
  const sums = BANKNOTES_KURUS.map((note) => Math.ceil(totalKurus / note) * note);
  return [...new Set(sums)].filter((sum) => sum > totalKurus);
}
