const digitAt = (digits: string, place: number): number => digits.charCodeAt(place) - 48;

/** A Turkish national id number (TCKN): eleven digits, of which the last two check the rest. */
export function isValidIdNumber(digits: string): boolean {
  let [weighted, sum] = [0, digitAt(digits, 9)];
  for (let place = 0; place < 9; place++) {
    weighted += digitAt(digits, place) * (place % 2 === 0 ? 7 : 9);
    sum += digitAt(digits, place);
  }
  return weighted % 10 === digitAt(digits, 9) && sum % 10 === digitAt(digits, 10);
}

/** A Turkish tax number (VKN): ten digits, of which the last checks the rest. */
export function isValidTaxNumber(digits: string): boolean {
  let sum = digitAt(digits, 9);
  for (let place = 0; place < 9; place++) {
    const shifted = (digitAt(digits, place) + 9 - place) % 10;
    sum += shifted === 9 ? 9 : (shifted * 2 ** (9 - place)) % 9;
  }
  return sum % 10 === 0;
}

/** ISO 13616: with its first four characters moved to the end, and letters as 10 to 35, it leaves 1 modulo 97. */
export function isValidIban(iban: string): boolean {
  let remainder = 0;
  for (const character of iban.slice(4) + iban.slice(0, 4)) {
    const value = parseInt(character, 36);
    remainder = (remainder * (value > 9 ? 100 : 10) + value) % 97;
  }
  return remainder === 1;
}
