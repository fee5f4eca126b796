import { looksLikeFormula } from '../../platform/spreadsheet';

export function withoutFormulaEscape(cell: string): string {
  return cell.startsWith("'") && looksLikeFormula.test(cell) ? cell.slice(1) : cell;
}

/** Text that only looks escaped gets one more apostrophe, which an import then removes in place of its own. */
export function keepingApostrophe(cell: string): string {
  return withoutFormulaEscape(cell) === cell ? cell : `'${cell}`;
}
