import type { CoarsePlace } from '@moto/contract/jobs';

export const pickupIcons = { order: 'restaurant', ride: 'person' } as const;
export const rideArt = { art: 'motorcycle' } as const;

/** "Şair Nefi Sokağı, Caferağa". Where the map knows no street, the two are the same. */
export function areaName({ street, neighbourhood }: CoarsePlace): string {
  return [...new Set([street, neighbourhood])].filter(Boolean).join(', ');
}
