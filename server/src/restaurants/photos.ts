import { eq } from 'drizzle-orm';
import { readPicture } from '../platform/pictures';
import type { Platform } from '../platform/platform';
import { found } from '../platform/problem';
import { menuItems, restaurants } from './tables';

/** Drivers' documents live in the same table, so only a picture that a menu shows is handed out. */
export async function readMenuPhoto(s: Platform, id: string): Promise<Buffer> {
  const [shown] = await s.db
    .select({ id: menuItems.id })
    .from(menuItems)
    .where(eq(menuItems.photoId, id))
    .unionAll(s.db.select({ id: restaurants.id }).from(restaurants).where(eq(restaurants.photoId, id)));
  found(shown);
  return readPicture(s, id);
}
