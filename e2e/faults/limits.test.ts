import { randomUUID } from 'node:crypto';
import { rmSync } from 'node:fs';
import { limits } from '@moto/contract/limits';
import type { Route } from '@moto/contract/routes';
import { zipSync } from 'fflate';
import sharp from 'sharp';
import { expect, onTestFinished, test } from 'vitest';
import { town } from '../../server/src/demo/town';
import { createDatabase } from '../../server/src/testing/store';
import { sampleUser } from '../support/demo-order';
import { scratchFolder, startMoto } from '../support/moto';

const fileOf = (bytes: Uint8Array | string, name = 'upload') => ({ file: new File([bytes], name) });

test('with its heap capped at 192 MB, the server refuses each thing over its limit and goes on serving', async () => {
  const data = scratchFolder();
  const options = { env: { DATABASE_URL: await createDatabase() }, nodeFlags: ['--max-old-space-size=192'] };
  const demo = await startMoto(['demo', '--no-bots', '--port', '0', '--data', data], options);
  onTestFinished(() => demo.stop().then(() => rmSync(data, { recursive: true })));
  const partner = await sampleUser(demo.url, 'partner');

  const blank = { width: 10_000, height: limits.photoPixels / 10_000 + 1, channels: 3, background: 'white' } as const;
  const hugePicture = await sharp({ create: blank }).png().toBuffer();
  const zipBomb = zipSync(
    { 'xl/worksheets/sheet1.xml': new Uint8Array(4 * limits.menuFileUnpackedBytes) },
    { level: 1 },
  );
  const rows = Array.from({ length: limits.menuFileRows + 1 }, (_, row) => `Dish ${row},10`);
  const order = { restaurantId: randomUUID(), addressId: randomUUID(), paymentMethodId: randomUUID(), totalKurus: 0 };
  const line = { menuItemId: randomUUID(), qty: 1 };
  const over = (length: number) => 'x'.repeat(length + 1);

  const cases: [Route, object, string][] = [
    ['PATCH /me', { body: { firstName: over(limits.jsonBytes) } }, 'too_large'],
    ['PUT /partner/photo', fileOf(new Uint8Array(limits.photoBytes + 1)), 'too_large'],
    ['PUT /partner/photo', fileOf(hugePicture), 'too_large'],
    ['POST /partner/menu/import', fileOf(over(limits.menuFileBytes)), 'too_large'],
    ['POST /partner/menu/import', fileOf(zipBomb, 'menu.xlsx'), 'menu_file_too_large'],
    ['POST /partner/menu/import', fileOf(['name,price', ...rows].join('\n')), 'menu_file_too_many_rows'],
    ['POST /orders', { body: { ...order, items: Array(limits.basketLines + 1).fill(line) } }, 'invalid_request'],
    ['POST /orders', { body: { ...order, items: [{ ...line, qty: limits.lineQuantity + 1 }] } }, 'invalid_request'],
    ['POST /orders', { body: { ...order, items: [line], note: over(limits.noteLength) } }, 'invalid_request'],
    ['POST /tickets', { body: { category: 'other', text: over(limits.ticketMessageLength) } }, 'invalid_request'],
    ['GET /geo/search', { query: { q: over(limits.searchLength), ...town.spot } }, 'invalid_request'],
  ];
  const codes = [];
  for (const [route, request] of cases) codes.push(((await (await partner.send(route, request)).json()) as any).code);
  expect(codes).toEqual(cases.map(([, , code]) => code));
  expect(await partner.call('GET /health')).toEqual({ ok: true });
});
