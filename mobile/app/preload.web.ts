import type { Role } from '@moto/contract/route';
import { whenQuiet } from '@/services/quiet';
import { featuresOf } from './features';

/** Fetches the role's screens one by one while nothing else is loading, so that they open at once, offline too. */
export async function preloadScreens(role: Role): Promise<void> {
  for (const { component } of featuresOf(role).flatMap(({ screens }) => Object.values(screens))) {
    await whenQuiet();
    await component.preload();
  }
}
