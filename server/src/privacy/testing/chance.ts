import { UUID } from './watch';

const RANDOM = new RegExp(`${UUID.source}|"(code|reference|proxyNumber)":"[^"a-z]*"|"menuTag":"[^"]*"`, 'g');

/** What is drawn at random is numbered as it first appears, so two runs differ only if their sameness does. */
export function withoutChance(lines: string[]) {
  const seen = new Map<string, number>();
  const numbered = (value: string) => `<${seen.get(value) ?? seen.set(value, seen.size).get(value)}>`;
  return lines.map((line) => line.replace(RANDOM, numbered));
}
