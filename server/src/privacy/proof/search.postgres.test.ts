import { strToU8, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { markersOf, type Marker } from '../testing/markers';
import { markersIn } from '../testing/search';

const markers: Marker[] = [];
const mark = markersOf('someone', markers);
const name = mark.word('name');
const phone = mark.phone();
const { lat, lng } = mark.point('door', { lat: 40.987654321, lng: 29.023456789 });
const photo = Buffer.from(await (await mark.photo('portrait')).arrayBuffer());
const spaced = phone.replace(/^\+90(...)(...)(..)(..)$/, '0 ($1) $2-$3 $4');

test.each([
  ['upper case', `Sayın ${name.toUpperCase()}`, ['name']],
  ['spaced digits', spaced, ['phone']],
  ['a URL', `?to=${encodeURIComponent(spaced)}`, ['phone']],
  ['JSON escapes', name.replace(/./g, (letter) => `\\u00${letter.charCodeAt(0).toString(16)}`), ['name']],
  ['UTF-16', Buffer.from(name, 'utf16le'), ['name']],
  ['hex', `\\x${Buffer.from(phone).toString('hex')}`, ['phone']],
  ['a cursor', `"${Buffer.from(JSON.stringify([lat, lng])).toString('base64url')}"`, ['door']],
  ['a rounded point, longitude first', `[${lng.toFixed(4)},${lat.toFixed(4)}]`, ['door']],
  ['a workbook', Buffer.from(zipSync({ 'sheet.xml': strToU8(name.repeat(9)) })), ['name']],
  ['a data address', `data:image/jpeg;base64,${photo.toString('base64')}`, ['portrait', 'photoMetadata']],
  ['a point one street away', `${lat + 0.001},${lng}`, []],
])('the search reads %s', async (_spelling, bytes, fields) => {
  expect((await markersIn(bytes, markers)).map(({ field }) => field)).toEqual(fields);
});
