import type { Door } from './addresses';

/** The map writes a house number after the street: `Moda Caddesi No: 12/A, Caferağa, Kadıköy`. */
const NUMBER_IN_LINE = / No: (\d[^,]*)/;

/** True for `12`, `12/A` and `7, B Blok`, and false for a name, even `19 Mayıs Apt.` */
export function startsWithHouseNumber(building: string): boolean {
  return /^\d+(\s?\p{L}|\s?[/-]\s?[\p{L}\d]{1,3})?\s*(,|$)/u.test(building);
}

function withoutHouseNumber(line: string): string {
  return line.replace(NUMBER_IN_LINE, '');
}

/** The address line gives up its house number when Building has one, so that the courier never reads two. */
export function lineBeside(building: string, line: string): string {
  return startsWithHouseNumber(building) ? withoutHouseNumber(line) : line;
}

/** Moves a house number out of the address line, which changes with the pin, into Building, which does not. */
export function withNumberInBuilding<Given extends Pick<Door, 'text' | 'building'>>(door: Given): Given {
  const number = NUMBER_IN_LINE.exec(door.text)?.[1];
  const parts = startsWithHouseNumber(door.building) ? [door.building] : [number, door.building];
  return { ...door, text: withoutHouseNumber(door.text), building: parts.filter(Boolean).join(', ') };
}

/** A courier can find a building or follow directions where the pin is only a guess. A floor alone does not help. */
export function describesDoor({ building, note }: Partial<Pick<Door, 'building' | 'note'>>): boolean {
  return [building, note].some((field) => field?.trim());
}
