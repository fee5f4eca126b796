import { plainDigits } from './digits';
import { limits } from './limits';

export const priceFaults = [
  'price_missing',
  'price_unreadable',
  'price_negative',
  'price_unclear',
  'price_too_high',
] as const;
export type PriceFault = (typeof priceFaults)[number];

const currency = /^(?:₺|try|tl\.?)|(?:₺|try|tl\.?|(?:türk )?lira(?:sı)?)$/giu;
/** `85,-` is an old way to write whole lira. */
const noKurus = /[.,][-–]$/;
/** Menus print an extra as `+30`. */
const plusSign = /(?<=^\D*)\+ ?/;
const negative = /^[-−–]\s*\d|\d\s*-$|^\(.*\d.*\)$/;
/** Digits in threes with one kind of mark between them, or with none; then, after another mark, the decimals. */
const amount = /^(?<lira>[1-9]\d{0,2}(?<mark>[., '’])\d{3}(?:\k<mark>\d{3})*|\d*)(?:(?<point>[.,])(?<decimals>\d+))?$/;
/** 1.250 may be a thousand and a quarter, or one and a quarter. */
const eitherWay = /^\d{1,3}[.,]\d{3}$/;
/** What a spreadsheet's binary fractions leave, as in 19.989999999999998. */
const FLOAT_NOISE_KURUS = 1e-6;

export function kurusOfLira(lira: number): number | PriceFault {
  const kurus = Math.round(lira * 100);
  if (lira < 0) return 'price_negative';
  if (kurus > limits.amountKurus) return 'price_too_high';
  return Math.abs(lira * 100 - kurus) < FLOAT_NOISE_KURUS ? kurus : 'price_unclear';
}

/** A price as people write it, in Turkish or English: kuruş, or why it cannot be read without guessing. */
export function parsePrice(typed: string): number | PriceFault {
  const spaced = plainDigits(typed).replace(/\s+/g, ' ').trim();
  const bare = spaced.replace(plusSign, '').replace(currency, '').trim().replace(noKurus, '');
  if (bare === '' || bare === '-') return 'price_missing';
  if (negative.test(bare.replace('₺', ''))) return 'price_negative';
  if (eitherWay.test(bare)) return 'price_unclear';
  const { lira, mark, point, decimals = '0' } = amount.exec(bare)?.groups ?? {};
  if (lira === undefined) return /^\d[\d.,]*$/.test(bare) ? 'price_unclear' : 'price_unreadable';
  if (point && point === mark) return 'price_unclear';
  return kurusOfLira(Number(`${lira.replace(/\D/g, '')}.${decimals}`));
}

/** A dish costs something; only an option may be free. */
export function asDishPrice(price: number | PriceFault): number | PriceFault {
  return price === 0 ? 'price_missing' : price;
}

/** The plain form for a field or a cell, which `parsePrice` reads back. */
export function writePrice(kurus: number, decimalMark: ',' | '.'): string {
  return (kurus / 100).toFixed(2).replace('.', decimalMark);
}

export const roundingSteps = [1, 50, 100, 500] as const;

/** To the nearest step, but never against the direction of the change, and never from a price to nothing. */
export function repriced(kurus: number, { percent, stepKurus }: { percent: number; stepKurus: number }): number {
  const hundredths = Math.round(percent * 100);
  const rounded = Math.round((kurus * (10_000 + hundredths)) / (10_000 * stepKurus)) * stepKurus;
  const wentTheRightWay = Math.sign(rounded - kurus) === Math.sign(hundredths);
  return wentTheRightWay && rounded > 0 ? Math.min(rounded, limits.amountKurus) : kurus;
}
