import { eq } from 'drizzle-orm';
import { cleanPicture, deletePictures, readPicture, storePicture } from '../platform/pictures';
import type { Platform } from '../platform/platform';
import { orNotFound } from '../platform/problem';
import { menuItems, restaurants } from './tables';

const LONGEST_SIDE = 1000;

export function cleanMenuPhoto(upload: Uint8Array): Promise<Buffer> {
  return cleanPicture(upload, LONGEST_SIDE);
}

/** Gives the new photo's id. A photo never changes under its id, so devices may keep it for good. */
export async function replacePhoto(
  tx: Platform,
  oldId: string | null,
  webp: Uint8Array | null,
): Promise<string | null> {
  if (oldId) await deletePictures(tx, [oldId]);
  return webp && storePicture(tx, webp);
}

/** Drivers' documents live in the same table, so only a picture that a menu shows is handed out. */
export async function readMenuPhoto(s: Platform, id: string): Promise<Buffer> {
  const [shown] = await s.db
    .select({ id: menuItems.id })
    .from(menuItems)
    .where(eq(menuItems.photoId, id))
    .unionAll(s.db.select({ id: restaurants.id }).from(restaurants).where(eq(restaurants.photoId, id)));
  orNotFound(shown);
  return readPicture(s, id);
}
