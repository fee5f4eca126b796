import { fold } from '@moto/contract/folding';

/** Folded words with single spaces between them. Apostrophes vanish, so `Ali'nin` is found by `alinin`. */
export function searchable(text: string): string {
  return fold(text.replace(/['’‘`´]/g, ''))
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}
