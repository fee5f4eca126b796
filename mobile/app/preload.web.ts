import type { Role } from '@moto/contract/route';
import { keepBuild } from '@/services/build';
import { whenOnline } from '@/services/network';
import { whenQuiet } from '@/services/quiet';
import { featuresOf } from './features';

/** Fetches the role's screens one by one while nothing else is loading, so that they open at once, offline too. */
export async function preloadScreens(role: Role): Promise<void> {
  for (const { component } of featuresOf(role).flatMap(({ screens }) => Object.values(screens))) {
    await whenQuiet();
    await whenOnline();
    await component.preload();
  }
  await keepBuild();
}
