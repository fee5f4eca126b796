import { observable } from '@/utils/observable';

const ONE_RING_MS = 1900;

/** A browser keeps a page silent until it has been tapped. */
export const soundBlocked = observable(false);
export const tryingSound = observable(false);

/** Rings once, so that the kitchen can set its volume. */
export function trySound(): void {
  tryingSound.set(true);
  setTimeout(() => tryingSound.set(false), ONE_RING_MS);
}
