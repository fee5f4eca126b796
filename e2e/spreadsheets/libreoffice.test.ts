import { execFile } from 'node:child_process';
import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { strFromU8, unzipSync } from 'fflate';
import { afterAll, expect, test } from 'vitest';
import { startServer, type Partner } from '../../server/src/testing/server';

const folder = mkdtempSync(join(tmpdir(), 'moto-calc-'));
afterAll(() => rmSync(folder, { recursive: true }));
mkdirSync(join(folder, 'user'));
writeFileSync(
  join(folder, 'user/registrymodifications.xcu'),
  `<oor:items xmlns:oor="http://openoffice.org/2001/registry"><item oor:path="/org.openoffice.Setup/L10N">
    <prop oor:name="ooSetupSystemLocale" oor:op="fuse"><value>tr-TR</value></prop></item></oor:items>`,
);

/** LibreOffice's filter options: semicolons, double quotes, and its own number for the encoding. */
const csvIn = (encoding: number) => `Text - txt - csv (StarCalc):59,34,${encoding}`;
const [UTF_8, WINDOWS_1254] = [76, 36];

/** Has LibreOffice Calc, set to Turkish, open a file of one type and save it as another. */
async function saveAs(format: string, bytes: Uint8Array, type: string) {
  const path = join(folder, `menu.${type}`);
  writeFileSync(path, bytes);
  const saved = mkdtempSync(join(folder, 'saved-'));
  await promisify(execFile)('soffice', [
    `-env:UserInstallation=${pathToFileURL(folder)}`,
    ...(type === 'csv' ? [`--infilter=${csvIn(UTF_8)}`] : []),
    ...['--headless', '--convert-to', format, '--outdir', saved, path],
  ]);
  return readFileSync(join(saved, `menu.${format.split(':')[0]}`));
}

const preview = (partner: Partner, bytes: Uint8Array) =>
  partner.call('POST /partner/menu/import', { query: { preview: 'true' }, file: new File([bytes], 'menu') });

test('a menu that LibreOffice saves in Turkish is read as its cells show', async () => {
  const partner = await (await startServer()).partner({ menu: [] });
  const original = readFileSync(join(import.meta.dirname, 'menu.fods'));
  const dishes = [
    { section: 'Çorbalar', name: 'Mercimek Çorbası', priceKurus: 8550 },
    { name: 'İşkembe', priceKurus: 9619 },
    { name: 'Düğün Çorbası', priceKurus: 9600 },
    { name: 'Aile Tepsisi; "büyük"', priceKurus: 125_050 },
  ];
  expect(await preview(partner, await saveAs('xlsx', original, 'fods'))).toMatchObject({
    items: dishes,
    problems: [],
    hidden: { sheets: ['Geçen yıl'], rows: 1 },
  });

  // A CSV file cannot hide a row.
  const items = [...dishes, { name: 'Kalkan Yemek' }];
  for (const encoding of [UTF_8, WINDOWS_1254]) {
    const csv = await saveAs(`csv:${csvIn(encoding)}`, original, 'fods');
    expect(csv.toString()).toContain('1.250,50');
    expect(await preview(partner, csv)).toMatchObject({ items, problems: [] });
  }
});

test('LibreOffice opens both exports with prices as numbers and no formula, and saves them unchanged', async () => {
  const menu = [
    {
      section: '@Özel',
      name: '=1+1',
      description: '-"az" & tuzsuz; şişte',
      priceKurus: 125_050,
      allergens: ['milk', 'nuts'],
    },
    { section: 'İçecekler', name: 'Şalgam', priceKurus: 3590, available: false },
  ];
  const partner = await (await startServer()).partner({ menu });
  for (const format of ['xlsx', 'csv'] as const) {
    const saved = await saveAs('xlsx', await partner.call('GET /partner/menu/export', { query: { format } }), format);
    const sheet = strFromU8(unzipSync(saved)['xl/worksheets/sheet1.xml']!);
    expect(sheet).toContain('<v>1250.5</v>');
    expect(sheet).not.toMatch(/<f[ >]/);
    expect(await preview(partner, saved)).toMatchObject({
      items: [{ action: 'keep' }, { action: 'keep' }],
      problems: [],
    });
  }
});
