import { createHash } from 'node:crypto';
import type { Point } from '@moto/contract/common';
import sharp from 'sharp';

export type Field =
  | 'phone'
  | 'secret'
  | 'id'
  | 'ownId'
  | 'name'
  | 'label'
  | 'door'
  | 'pickup'
  | 'destination'
  | 'kitchenNote'
  | 'typedContact'
  | 'caseText'
  | 'legal'
  | 'casePhoto'
  | 'doorPhoto'
  | 'chatOnJob'
  | 'chatAfterJob'
  | 'chatToKitchen'
  | 'chatToCustomer'
  | 'chatUnderCase'
  | 'chatWithheld'
  | 'plate'
  | 'portrait'
  | 'document'
  | 'menuPhoto'
  | 'photoMetadata'
  | 'position';

export type Colour = [red: number, green: number, blue: number];
export type Value = { word: string } | { phone: string } | { point: Point } | { colour: Colour };

/** A value that stands in one personal field of one person, and nowhere else. */
export type Marker = Value & { owner: string; field: Field };

/** Makes the markers of one person, and adds each to `all`. */
export function markersOf(owner: string, all: Marker[]) {
  const add = (field: Field, value: Value) => all.push({ owner, field, ...value });
  const next = () => createHash('sha256').update(String(all.length)).digest();

  function known(field: Field, word: string) {
    add(field, { word });
    return word;
  }
  const word = (field: Field) =>
    known(
      field,
      String.fromCharCode(
        ...next()
          .subarray(0, 12)
          .map((byte) => 97 + (byte % 26)),
      ),
    );

  return {
    known,
    word,
    phone(field: Field = 'phone', prefix = '533') {
      const phone = prefix + String(next().readUInt32BE()).padStart(7, '0').slice(-7);
      add(field, { phone });
      return `+90${phone}`;
    },
    point(field: Field, point: Point) {
      add(field, { point });
      return point;
    },
    /** Known by its colour, which outlasts re-encoding. Like a phone's photo, it says who took it and where. */
    async photo(field: Field) {
      const serial = all.filter((marker) => 'colour' in marker).length;
      const [r, g, b] = [30 + (serial % 5) * 45, 30 + Math.floor(serial / 5) * 45, 77];
      add(field, { colour: [r, g, b] });
      const GPS = {
        GPSLatitudeRef: 'N',
        GPSLatitude: '40/1 59/1 12/1',
        GPSLongitudeRef: 'E',
        GPSLongitude: '29/1 1/1 33/1',
      };
      const jpeg = await sharp({ create: { width: 64, height: 48, channels: 3, background: { r, g, b } } })
        .withExif({ IFD0: { Artist: word('photoMetadata') }, IFD3: GPS })
        .jpeg()
        .toBuffer();
      return new File([new Uint8Array(jpeg)], `${word('photoMetadata')}.jpg`);
    },
  };
}
