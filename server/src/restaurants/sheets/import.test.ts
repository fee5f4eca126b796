import { limits } from '@moto/contract/limits';
import { dishKey, newDish } from '@moto/contract/menu-editing';
import { allergen } from '@moto/contract/restaurants';
import type { RequestOf } from '@moto/contract/routes';
import { withoutContactDetails } from '@moto/contract/text-filter';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { startServer } from '../../testing/server';
import { refusal } from '../../testing/user';
import { newDishRow } from '../menu';
import { menuItems } from '../tables';
import { exportMenu } from './export';
import { readMenuFile } from './menu-file';
import { planImport } from './plan';

async function kitchen() {
  const server = await startServer();
  const partner = await server.partner();
  return {
    server,
    partner,
    menu: async () => (await partner.call('GET /partner/menu')).items,
    send: (contents: string | Uint8Array, query: RequestOf<'POST /partner/menu/import'>['query'] = {}) =>
      partner.call('POST /partner/menu/import', { query, file: new File([contents], 'menu') }),
  };
}

test('a preview saves nothing, and problem rows are left out only when the owner says so', async () => {
  const { menu, send } = await kitchen();
  const before = await menu();
  const file =
    'Kategori;Ürün;Fiyat;Kod\nDÜRÜMLER;Tavuk Dürüm;135\nİçecekler;Ayran;sorunuz\nTatlılar;Künefe 0532 000 00 01;140';

  expect(await send(file, { preview: 'true' })).toMatchObject({
    items: [
      {
        row: 2,
        section: 'Dürümler',
        action: 'change',
        changes: ['priceKurus'],
        wasPriceKurus: 12_000,
        priceKurus: 13_500,
      },
      { row: 4, action: 'add', art: 'pie', lostContactDetails: true, name: expect.not.stringContaining('532') },
    ],
    problems: [{ row: 3, code: 'price_unreadable', name: 'Ayran', value: 'sorunuz' }],
    notInFile: 1,
    ignoredColumns: ['Kod'],
  });
  expect(await refusal(send(file))).toMatchObject({ code: 'menu_file_has_problems', fields: [{ path: 'row 3' }] });
  expect((await refusal(send(Buffer.alloc(2 * limits.menuFileBytes)))).status).toBe(413);
  expect(await menu()).toEqual(before);

  await Promise.all([1, 2].map(() => send(file, { skipProblems: 'true', hideOthers: 'true' })));
  expect((await menu()).map(({ priceKurus, available }) => [priceKurus, available])).toEqual([
    [13_500, true],
    [8550, false],
    [2500, true],
    [14_000, true],
  ]);
});

test('importing again keeps ids, photos, options and whatever the file has no column for', async () => {
  const { server, partner, menu, send } = await kitchen();
  const { id } = partner.menu[0]!;
  const optionGroups = [{ name: 'Acı', min: 0, max: 1, options: [{ name: 'Acılı' }] }];
  await partner.call('PATCH /partner/menu/items/:id', {
    params: { id },
    body: { optionGroups, description: 'Közde', allergens: ['gluten'], soldOutToday: true },
  });
  await server.s.db.update(menuItems).set({ photoId: id }).where(eq(menuItems.id, id));
  const [before] = await menu();

  await send('Ürün\tFiyat\nTavuk Dürüm\t130');
  expect((await menu())[0]).toEqual({ ...before, priceKurus: 13_000 });
  await send('Kategori;Ürün;Fiyat\nSarmalar;Tavuk Dürüm;130\nÇorbalar;Mercimek Çorbası;85,5');
  expect((await menu())[0]).toEqual({ ...before, priceKurus: 13_000, section: 'Sarmalar' });

  expect((await send('Kategori;Ürün;Fiyat\nYanına;Ayran;20')).items).toMatchObject([{ action: 'add' }]);
  expect((await send('Ürün;Fiyat\nAyran;30', { preview: 'true' })).problems).toMatchObject([
    { code: 'section_needed' },
  ]);
});

test('a blank cell keeps the value, and only a word erases allergens', async () => {
  const { menu, send } = await kitchen();
  const headings = 'Kategori;Ürün;Açıklama;Fiyat;Alerjenler';
  await send(`${headings}\nDürümler;Tavuk Dürüm;Közde;120;gluten`);

  await send(`${headings}\n;Tavuk Dürüm;;130;`);
  expect((await menu())[0]).toMatchObject({
    section: 'Dürümler',
    description: 'Közde',
    priceKurus: 13_000,
    allergens: ['gluten'],
  });
  await send(`${headings}\n;Tavuk Dürüm;;130;Yok`);
  expect((await menu())[0]).toMatchObject({ allergens: [] });
});

test('no cell of an export runs as a formula, and both formats import as no change', async () => {
  const { partner, send } = await kitchen();
  const body = { section: '@Özel', name: '=1+1', description: '<b>acısız</b> "az" & tuzsuz', priceKurus: 125_050 };
  await partner.call('POST /partner/menu/items', { body });
  const [csv, xlsx] = await Promise.all(
    (['csv', 'xlsx'] as const).map((format) => partner.call('GET /partner/menu/export', { query: { format } })),
  );

  expect(Papa.parse(strFromU8(csv!), { delimiter: ';' }).data.at(-1)).toEqual([
    "'@Özel",
    "'=1+1",
    body.description,
    '1250,50',
    '',
    'Evet',
  ]);
  expect(strFromU8(unzipSync(xlsx!)['xl/worksheets/sheet1.xml']!)).not.toMatch(/<f[ >]/);
  for (const file of [csv!, xlsx!])
    expect((await send(file)).items.map(({ action }) => action)).toEqual(Array(4).fill('keep'));
});

test('any menu comes back from its export unchanged', async () => {
  const piece = fc.constantFrom(
    ...'=+-@\'";,|\t\n &<>.ıİşğÇ7a🌶',
    'Toplam ',
    'Ürün',
    'Fiyat',
    '1.250',
    '12',
    '(TL)',
    '_x0041_',
  );
  const words = fc.string({ unit: piece, maxLength: 5 });
  const dish = fc
    .record({
      section: words,
      name: words,
      description: words,
      priceKurus: fc.integer({ min: 1, max: limits.amountKurus }),
      available: fc.boolean(),
      allergens: fc.subarray([...allergen.options]),
    })
    .map((typed) => ({ ...typed, ...newDish.safeParse(typed).data, valid: newDish.safeParse(typed).success }))
    .filter(
      ({ valid, section, name, description }) =>
        valid && [section, name, description].every((text) => withoutContactDetails(text, 'public') === text),
    );
  const choices = fc.record({ format: fc.constantFrom('csv', 'xlsx'), language: fc.constantFrom('tr', 'en') });
  const oneSpelling = ({ section }: { section: string }) => dishKey({ section, name: '' });

  await fc.assert(
    fc.asyncProperty(
      fc.uniqueArray(dish, { minLength: 1, maxLength: 6, selector: oneSpelling }),
      choices,
      async (dishes, chosen) => {
        const menu = dishes.map((each, position) => newDishRow('', position, { ...each, optionGroups: [] }));
        const { report } = await planImport('', menu, await readMenuFile(await exportMenu(menu, chosen)));
        expect(report.problems).toEqual([]);
        expect(report.items.map(({ changes, action }) => [action, changes])).toEqual(menu.map(() => ['keep', []]));
      },
    ),
    { numRuns: 150 },
  );
});
