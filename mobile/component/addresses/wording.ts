import type { Door } from '@moto/contract/addresses';
import { startsWithHouseNumber } from '@moto/contract/door-rules';
import type { Place } from '@moto/contract/geo';
import type { CoarsePlace } from '@moto/contract/jobs';
import { t } from 'i18next';
import type { IconName } from '@/component/common';

type Named = Pick<Door, 'text'> & { label?: string | null };

/** An address's text is `street, neighbourhood, district`. */
function splitText(text: string): { title: string; area: string } {
  const [title = '', ...rest] = text.split(', ');
  return { title, area: rest.join(', ') };
}

/** "Home · Şair Nefi Sokağı" */
export function addressTitle({ label, text }: Named): string {
  return [label, splitText(text).title].filter(Boolean).join(' · ');
}

export const doorParts = ['building', 'floor', 'flat'] as const;
export type DoorPart = (typeof doorParts)[number];

/** A building's name gets no "No.", and "3. kat" needs no second word for floor. */
function labelled(part: DoorPart, value: string): string {
  const readsAlone = part === 'building' ? !startsWithHouseNumber(value) : /kat|floor|daire|flat/i.test(value);
  return readsAlone ? value : t(`addresses.short.${part}`, { value }).replace(' ', '\u00a0');
}

/** "No. 14, Floor 3, Flat 7" */
export function doorSummary(door: Pick<Door, DoorPart>, parts: readonly DoorPart[] = doorParts): string {
  return parts.flatMap((part) => (door[part] ? labelled(part, door[part]) : [])).join(', ');
}

/** "No. 14, Floor 3, Flat 7 · Caferağa, Kadıköy" */
export function addressDetails(door: Door): string {
  return [doorSummary(door), splitText(door.text).area].filter(Boolean).join(' · ');
}

export function addressIcon({ label }: Named): IconName {
  if (/^(home|ev|evim)$/i.test(label ?? '')) return 'home';
  return /^(work|office|[iİ]ş|ofis)$/i.test(label ?? '') ? 'briefcase' : 'location';
}

export const usualLabels = (): string[] => [t('addresses.labels.home'), t('addresses.labels.work')];

/** "Home" for the first address. After that the street's name, so that no second Home appears unasked. */
export function suggestedLabel(saved: Named[], street: string): string {
  return saved.some((address) => addressIcon(address) === 'home') ? street : t('addresses.labels.home');
}

export function placeOf({ placeId, text, lat, lng }: Omit<Place, 'title' | 'area'>): Place {
  return { placeId, text, lat, lng, ...splitText(text) };
}

/** "Şair Nefi Sokağı, Caferağa". Where the map knows no street, the two are the same. */
export function areaName({ street, neighbourhood }: CoarsePlace): string {
  return [...new Set([street, neighbourhood])].filter(Boolean).join(', ');
}
