import { limits } from '@moto/contract/limits';
import { eq, inArray } from 'drizzle-orm';
import { onlyRow } from './database/database';
import type { Platform } from './platform';
import { orNotFound, Problem } from './problem';
import { pictures } from './tables';

/** Upright, no larger than `maxSide`, and re-encoded, which drops all metadata. Call it outside a transaction. */
export async function cleanPicture(upload: Uint8Array, maxSide: number): Promise<Buffer> {
  const { default: sharp } = await import('sharp');
  try {
    const picture = sharp(upload, { limitInputPixels: false });
    const { format, width, height } = await picture.metadata();
    if (!['jpeg', 'png', 'webp'].includes(format)) throw new Problem('picture_unreadable');
    if (width * height > limits.photoPixels) throw new Problem('too_large');
    return await picture
      .rotate()
      .resize(maxSide, maxSide, { fit: 'inside', withoutEnlargement: true })
      .webp()
      .toBuffer();
  } catch (error) {
    throw error instanceof Problem ? error : new Problem('picture_unreadable');
  }
}

export async function storePicture(s: Platform, webp: Uint8Array): Promise<string> {
  const sealedWebp = s.cipher.sealBytes(webp);
  return onlyRow(await s.db.insert(pictures).values({ sealedWebp }).returning({ id: pictures.id })).id;
}

/** The caller decides who may see it. */
export async function readPicture(s: Platform, id: string): Promise<Buffer> {
  const [picture] = await s.db.select().from(pictures).where(eq(pictures.id, id));
  return s.cipher.openBytes(orNotFound(picture).sealedWebp);
}

export async function deletePictures(s: Platform, ids: string[]): Promise<void> {
  await s.db.delete(pictures).where(inArray(pictures.id, ids));
}
