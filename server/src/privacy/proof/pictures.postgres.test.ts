import sharp from 'sharp';
import { expect, test } from 'vitest';
import { inDays } from '../../testing/applicants';
import { startServer } from '../../testing/server';
import { markersOf } from '../testing/markers';

test('a photo with GPS data comes back without it, wherever it is uploaded', async () => {
  const server = await startServer();
  const [applicant, partner] = [await server.signIn(), await server.partner()];
  const file = await markersOf('someone', []).photo('portrait');
  const GPS_DIRECTORY_TAG = Buffer.from([0x25, 0x88]);
  expect((await sharp(await file.arrayBuffer()).metadata()).exif?.includes(GPS_DIRECTORY_TAG)).toBe(true);

  const query = { type: 'licence', expiresOn: inDays(server, 30) } as const;
  const { documents } = await applicant.call('POST /application/documents', { query, file });
  await applicant.call('POST /application/portrait', { file });
  const menuPhotos = [
    await partner.call('PUT /partner/photo', { file }),
    await partner.call('PUT /partner/menu/items/:id/photo', { params: { id: partner.menu[0]!.id }, file }),
  ];
  const returned = await Promise.all([
    applicant.call('GET /application/documents/:id/photo', { params: { id: documents[0]!.id } }),
    applicant.call('GET /application/portrait'),
    ...menuPhotos.map(async ({ photoUrl }) => (await fetch(server.url + photoUrl)).arrayBuffer()),
  ]);
  for (const picture of returned) {
    const { format, exif, xmp, iptc } = await sharp(picture).metadata();
    expect({ format, exif, xmp, iptc }).toEqual({ format: 'webp' });
  }
});
