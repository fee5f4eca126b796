import { limits } from '@moto/contract/limits';
import { eq, inArray } from 'drizzle-orm';
import { onlyRow } from './database/database';
import type { Platform } from './platform';
import { orNotFound, Problem } from './problem';
import { pictures } from './tables';
import { createWorkQueue } from './work-queue';

const DECODE_WITHIN_S = 30;

/** The largest progressive JPEG or interlaced PNG takes 400 MB to decode, so a process decodes one at a time. */
const decoding = createWorkQueue({ running: 1, waiting: 12 });

/**
 * Gives the picture upright, on white where it was transparent, and no larger than `maxSide`. Encoding it anew drops
 * all metadata. Call it outside a transaction.
 */
export async function cleanPicture(upload: Uint8Array, maxSide: number): Promise<Buffer> {
  const { default: sharp } = await import('sharp');
  // No upload is decoded twice, and the other cores are for other requests.
  sharp.cache(false);
  sharp.concurrency(1);
  try {
    const picture = sharp(upload, { limitInputPixels: false });
    const { format, width, height } = await picture.metadata();
    if (!['jpeg', 'png', 'webp'].includes(format)) throw new Problem('picture_unreadable');
    if (width * height > limits.photoPixels) throw new Problem('too_large');
    return await decoding(() =>
      picture
        .rotate()
        .resize(maxSide, maxSide, { fit: 'inside', withoutEnlargement: true })
        .flatten({ background: 'white' })
        .webp()
        .timeout({ seconds: DECODE_WITHIN_S })
        .toBuffer(),
    );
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

export function asDataUrl(webp: Buffer): string {
  return `data:image/webp;base64,${webp.toString('base64')}`;
}
