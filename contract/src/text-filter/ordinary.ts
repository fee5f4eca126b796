import type { Group } from './numerals';
import { spansOf } from './plain';

const HOUR = String.raw`(?:[01]?\d|2[0-4])`;
const MILITARY_TIME = String.raw`(?:[01]\d|2[0-4])[0-5]\d`;
const DATE = String.raw`(?:0?[1-9]|[12]\d|3[01])[./-](?:0?[1-9]|1[0-2])[./-](?:20)?\d\d`;
const TIME_OR_PRICE = String.raw`(?!0\.)(?:${HOUR}[:.][0-5]\d|(?:0|[1-9]\d{0,3})[.,]\d\d?|[1-9]\d?\.\d{3}(?:,\d\d?)?)`;
const HOUSE_AND_FLAT = String.raw`[1-9]\d{0,3}[/+][1-9]\d{0,2}`;
/** It has to stand alone: `00.01` at the end of `0532.000.00.01` is no time. */
const FIGURE = new RegExp(
  String.raw`(?<!\d[.,:/-]?)(?:${DATE}|${TIME_OR_PRICE}(?:[/-]${TIME_OR_PRICE}){0,3}|` +
    String.raw`${MILITARY_TIME} ?[/-] ?${MILITARY_TIME}|${HOUSE_AND_FLAT})(?![.,:/-]?\d)`,
  'g',
);

/** Turkish adds endings to these: `şifresi`, `dairemiz`. */
const NOUN =
  '(?:(?:sifre|parola|kod|daire|blok|bina|kapi|giris|oda|ofis|dahili|zil|saat|masa|soka[kg]|cadde|bulvar)' +
  '(?:s?[iu]|[iu]?m(?:[iu]z)?)?|' +
  'kat|katta|sk|sok|cd|cad|pin|code|passcode|flat|apt|floor|block|building|door|gate|room|ext|buzzer)';
const REFERENCE = '(?:siparis|takip|kargo|barkod|fatura|rezervasyon|order|tracking|booking)(?: (?:numarasi|number))?';
const HOUSE_NUMBER = String.raw`(?<!(?:tel|telefon|cep|gsm|wp|whatsapp|iletisim|irtibat|phone|mobile|tc|t\.c|kimlik)\W{1,2})no`;
/** What names the digits after it. */
const LABEL = new RegExp(String.raw`\b(?:${NOUN}|${REFERENCE}|${HOUSE_NUMBER}|once|k|d)(?: is)?[ :.=#*]{0,3}`, 'g');
/** What names the digits before it. A noun that has digits of its own does not: `… 01 kat 3`. */
const UNIT = new RegExp(
  String.raw`#(?! ?\d)| ?(?:tl|lira|gr|gram|kg|ml|cl|lt|litre|cm|metre|adet|tane|dk|dakika|min|arasi|arasinda)\b|` +
    String.raw`\.? ?(?:nolu |numarali |kapi )?${NOUN}\b(?![ :]{0,2}\d| ${NOUN})`,
  'g',
);
/** Between two codes, or the two ends of a range. */
const SECOND_VALUE = /^(?:[/-]|[#*,]{0,2} (?:sonra|ve|then|and) )$/;

const isListed = (group: Group | undefined): boolean => group?.gap === ', ' && group.digits.length <= 2;

/** `Şifre 0258 sonra 147369`, `Daire 53-54`, `Daire 53, 54, 55`: one label names them all. */
function sharesLabel(run: Group[], index: number, labelledAt: number): boolean {
  const [before, group, next] = [run[index - 1], run[index], run[index + 1]];
  if (isListed(group)) return isListed(before) || isListed(next);
  return index === labelledAt + 1 && SECOND_VALUE.test(group?.gap ?? '');
}

/** Marks the groups that the text itself explains: times, dates, prices, amounts, door numbers and codes. */
export function markOrdinary(text: string, runs: Group[][]): void {
  const inFigure = new Uint8Array(text.length + 1);
  for (const { start, end } of spansOf(FIGURE, text)) inFigure.fill(1, start, end);
  const labelEnds = new Set(spansOf(LABEL, text).map(({ end }) => end));
  const unitStarts = new Set(spansOf(UNIT, text).map(({ start }) => start));

  for (const run of runs) {
    let labelledAt = -1;
    for (const [index, group] of run.entries()) {
      if (labelEnds.has(group.start)) labelledAt = index;
      else if (labelledAt >= 0 && !sharesLabel(run, index, labelledAt)) labelledAt = -1;
      group.ordinary = labelledAt >= 0 || inFigure[group.start] === 1 || unitStarts.has(group.end);
    }
  }
}
