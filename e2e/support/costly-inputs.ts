import { randomUUID } from 'node:crypto';
import { limits } from '@moto/contract/limits';
import { menuLimits } from '@moto/contract/menu-editing';
import sharp from 'sharp';
import writeWorkbook from 'write-excel-file/node';

const largest = { width: 10_000, height: limits.photoPixels / 10_000, channels: 4, background: 'teal' } as const;
const blank = () => sharp({ create: largest, limitInputPixels: false });
const asFile = (bytes: Buffer, name: string) => new File([new Uint8Array(bytes)], name);

export const listOf = <Item>(length: number, make: (index: number) => Item) =>
  Array.from({ length }, (_, index) => make(index));

/** Single digits give the text filter the most ways to read a phone number. */
export const costlyText = (length: number) => '1 '.repeat(length).slice(0, length).trim();

/** Normalizing has to move each accent below past all the accents above. */
export const stackedAccents = `a${'\u0301'.repeat(16_000)}${'\u0316'.repeat(16_000)}`;

/** These two kinds of picture cannot be decoded a strip at a time. */
export async function progressiveJpeg() {
  return asFile(await blank().jpeg({ progressive: true, chromaSubsampling: '4:4:4' }).toBuffer(), 'photo.jpg');
}

export async function interlacedPng() {
  return asFile(await blank().toColourspace('rgb16').png({ progressive: true }).toBuffer(), 'photo.png');
}

export async function workbookOfRows(count: number) {
  const rows = [['Name', 'Price', 'Description'], ...listOf(count, (row) => [`Dish ${row}`, 10 + row, randomUUID()])];
  return asFile(await writeWorkbook(rows).toBuffer(), 'menu.xlsx');
}

/** As many options as one dish may have. */
export function mostOptions(name = 'Extra') {
  const options = () => listOf(menuLimits.optionsInAGroup, () => ({ id: randomUUID(), name, priceKurus: 100 }));
  return listOf(menuLimits.optionGroups, () => ({ id: randomUUID(), name, min: 0, max: 5, options: options() }));
}
