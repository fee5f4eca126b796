import { unescape } from 'node:querystring';
import type { Point } from '@moto/contract/common';
import { unzipSync } from 'fflate';
import sharp from 'sharp';
import type { Colour, Marker } from './markers';

/** Near enough to catch a point rounded to four decimals, which is still the right building. */
const SAME_PLACE_DEGREES = 0.00006;
const SAME_COLOUR = 8;

interface Contents {
  texts: string[];
  colours: Colour[];
}

async function unpack(bytes: Buffer, into: Contents, depth: number) {
  const raw = bytes.toString('latin1');
  const text = unescape(raw)
    .replace(/\\u([\da-f]{4})/gi, (_escape, code: string) => String.fromCharCode(parseInt(code, 16)))
    .replaceAll('\0', '');
  into.texts.push(text.toLowerCase());
  if (/^(RIFF....WEBP|\xff\xd8\xff\xe0|\xff\xd8\xff\xe1|\x89PNG)/s.test(raw)) {
    const pixel = await sharp(bytes).resize(1, 1).raw().toBuffer();
    into.colours.push([pixel[0]!, pixel[1]!, pixel[2]!]);
  } else if (depth > 0) {
    const inside = raw.startsWith('PK\x03\x04')
      ? Object.values(unzipSync(bytes)).map((file) => Buffer.from(file))
      : [
          ...Array.from(text.matchAll(/(?:[\da-f]{2}){10,}/gi), ([run]) => Buffer.from(run, 'hex')),
          ...Array.from(text.matchAll(/[\w+/-]{14,}/g), ([run]) => Buffer.from(run, 'base64')),
        ];
    for (const each of inside) await unpack(each, into, depth - 1);
  }
}

function holdsPoint(text: string, { lat, lng }: Point) {
  const numbers = Array.from(text.matchAll(/\d\d\.\d{4,}/g), Number);
  const is = (value: number | undefined, wanted: number) => Math.abs((value ?? 0) - wanted) < SAME_PLACE_DEGREES;
  return numbers.some((value, at) => is(value, lat) && (is(numbers[at + 1], lng) || is(numbers[at - 1], lng)));
}

/** The markers in some bytes: in any case or spacing, escaped, in UTF-16, hex, base64 or a zip, or as a picture. */
export async function markersIn(bytes: Buffer | string, markers: Marker[]) {
  const contents: Contents = { texts: [], colours: [] };
  await unpack(Buffer.from(bytes), contents, 2);
  const text = contents.texts.join('\n\n\n\n');
  const closedUp = text.replace(/[ ().-]/g, '');
  return markers.filter((marker) => {
    if ('point' in marker) return holdsPoint(text, marker.point);
    if ('colour' in marker)
      return contents.colours.some((seen) =>
        seen.every((part, at) => Math.abs(part - marker.colour[at]!) < SAME_COLOUR),
      );
    return closedUp.includes('phone' in marker ? marker.phone : marker.word.toLowerCase().replace(/[ ().-]/g, ''));
  });
}
