/** Text as it is compared in searches: `İSKENDER` and `iskender`, `Işık` and `isik` fold to the same letters. */
export function fold(value: string): string {
  return value.normalize('NFKD').replace(/\p{M}/gu, '').replace(/ı/g, 'i').toLowerCase();
}
