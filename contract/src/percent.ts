/** A percentage has at most two decimals, so counting in hundredths keeps floating point out of the money. */
export function percentOf(kurus: number, percent: number): number {
  return Math.round((kurus * Math.round(percent * 100)) / 10_000);
}
