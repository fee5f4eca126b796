import { webBase } from '@/environment/settings';

/** So that the next person to sign in does not land on the last one's order. */
export function forgetLink(): void {
  history.replaceState(null, '', `${webBase}/`);
}
