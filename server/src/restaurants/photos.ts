import { eq, inArray } from 'drizzle-orm';
import { cleanPicture, deletePictures, readPicture } from '../platform/pictures';
import type { Platform } from '../platform/platform';
import { orNotFound } from '../platform/problem';
import { menuItems, restaurants } from './tables';

const LONGEST_SIDE = 1000;

export function cleanMenuPhoto(upload: Uint8Array): Promise<Buffer> {
  return cleanPicture(upload, LONGEST_SIDE);
}

/** Deletes the photos that these had, unless a dish still shows them: a copied menu shares its photos. */
export async function deleteUnusedPhotos(tx: Platform, formerHolders: { photoId: string | null }[]): Promise<void> {
  const ids = formerHolders.flatMap(({ photoId }) => photoId ?? []);
  if (ids.length === 0) return;
  const shown = await tx.db.select({ id: menuItems.photoId }).from(menuItems).where(inArray(menuItems.photoId, ids));
  const inUse = new Set(shown.map(({ id }) => id));
  await deletePictures(
    tx,
    ids.filter((id) => !inUse.has(id)),
  );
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
