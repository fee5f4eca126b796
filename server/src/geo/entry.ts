import type { Point } from '@moto/contract/common';
import type { Place } from '@moto/contract/geo';

export interface Door extends Point {
  number: string;
}

/** One thing that search can find. A long street is one entry in each neighbourhood that it crosses. */
export interface Entry extends Point {
  id: string;
  kind: 'street' | 'place' | 'area';
  name: string;
  /** Other names that people know it by. */
  aliases?: string[];
  neighbourhood: string;
  district: string;
  /** The street that a place is on. */
  street?: string;
  /** A street's known house numbers. */
  doors?: Door[];
}

export function placeOf(entry: Entry, at: Point = entry, houseNumber?: string): Place {
  const title = houseNumber ? `${entry.name} No: ${houseNumber}` : entry.name;
  const area = [...new Set([entry.neighbourhood, entry.district])].filter((part) => part && part !== title).join(', ');
  return {
    placeId: houseNumber ? `${entry.id}:${houseNumber}` : entry.id,
    text: area ? `${title}, ${area}` : title,
    title,
    area,
    lat: at.lat,
    lng: at.lng,
  };
}

/** The name counts as well as the position, because an area is placed on one of its streets. */
export function areaCentreCheck(entries: readonly Entry[]): (place: Point & { text: string }) => boolean {
  const keyOf = ({ text, lat, lng }: Point & { text: string }): string => `${text} ${lat} ${lng}`;
  const centres = new Set(entries.filter(({ kind }) => kind === 'area').map((area) => keyOf(placeOf(area))));
  return (place) => centres.has(keyOf(place));
}
