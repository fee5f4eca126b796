/** A spreadsheet would run such a CSV cell as a formula. Leading apostrophes count, so that escaping can be undone. */
export const looksLikeFormula = /^'*[=+\-@]/;

export function withoutFormulaEscape(cell: string): string {
  return cell.startsWith("'") && looksLikeFormula.test(cell) ? cell.slice(1) : cell;
}

/** Text that only looks escaped gets one more apostrophe, which an import then removes in place of its own. */
export function keepingApostrophe(cell: string): string {
  return withoutFormulaEscape(cell) === cell ? cell : `'${cell}`;
}
