import { readFileSync } from 'node:fs';
import { limits } from '@moto/contract/limits';
import { unzipSync, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import writeWorkbook from 'write-excel-file/node';
import expected from '../testing/menus/expected.json';
import { readMenuFile } from './menu-file';

const sample = (name: string) => readFileSync(new URL(`../testing/menus/${name}`, import.meta.url));
const clean = sample('clean.csv').toString();
const pasted = sample('pasted-cells.txt').toString();

async function read(file: string | Uint8Array) {
  const { lines, problems } = await readMenuFile(Buffer.from(file));
  return [
    ...lines.map(({ section, name, priceKurus }) => `${section ?? ''}/${name}/${priceKurus}`),
    ...problems.map(({ row, code }) => `${row}: ${code}`),
  ];
}

function workbookWith(change: (sheet: string) => string, workbook: Uint8Array = sample('workbook.xlsx')) {
  const parts = unzipSync(workbook);
  const path = 'xl/worksheets/sheet1.xml';
  return Buffer.from(
    zipSync({ ...parts, [path]: Buffer.from(change(Buffer.from(parts[path]!).toString())) }, { level: 1 }),
  );
}
const withRow = (row: string) => workbookWith((sheet) => sheet.replace('</sheetData>', `${row}</sheetData>`));

test.each(
  Object.entries({
    ...Object.fromEntries(
      ['clean.csv', 'turkish-excel.csv', 'title-and-gaps.csv', 'pasted-cells.txt', 'workbook.xlsx'].map((name) => [
        name,
        sample(name),
      ]),
    ),
    "Excel's Unicode text": Buffer.from(`\uFEFF${pasted}`, 'utf16le'),
    'UTF-16 with no mark': Buffer.from(pasted, 'utf16le'),
    'big-endian UTF-16': Buffer.from(`\uFEFF${pasted}`, 'utf16le').swap16(),
    'decomposed letters and old Mac line ends': clean.normalize('NFD').replaceAll('\n', '\r'),
    'a title that looks like headings, units, a rule and a total': `Menü,Fiyat listesi\n${clean.replace('\n', '\n,,,(TL)\n')}---,---\n,Toplam,,2206.89`,
    'scientific notation': clean.replace('185.50', '1.855E+02'),
    'cells coloured down to the last row': withRow('<row r="1048576"><c r="XFD1048576" s="1"/></row>'),
  }),
)('%s gives the expected menu', async (_name, file) => {
  expect(await readMenuFile(Buffer.from(file))).toMatchObject({ lines: expected, problems: [] });
});

test('each refused row is named with its cause', async () => {
  expect(await read(sample('refused-rows.csv'))).toEqual([
    'Çorbalar/Ezogelin/8500',
    '3: price_unreadable',
    '4: name_missing',
    '5: price_negative',
    '6: repeated',
    '7: price_unclear',
  ]);
});

test.each(
  Object.entries({
    'two-languages.csv': ['Çorbalar/Yayla Çorbası/9000', 'Tatlılar/Revani/11000'],
    'unit-column.csv': ['Tatlılar/Cevizli Baklava (1 kg)/120000', 'Tatlılar/Şekerpare/6000'],
    'hidden.xlsx': ['/Deneme Güveç/32000'],
    'capitals.csv': ['ÇORBALAR/MERCİMEK/8500', 'ÇORBALAR/YAYLA/8000', '4: price_missing'],
    'plain-titles.csv': ['Çorbalar/Mercimek/8500', 'Ana Yemek/Kuru Fasulye/16000', 'Tatlı/Kazandibi/9500'],
    'lira-sign-1254.csv': ['/Mercimek Çorbası/8550', '/Tavuk Şiş/21000'],
  }),
)('a price list shaped like %s', async (name, result) => expect(await read(sample(`shapes/${name}`))).toEqual(result));

test('allergens may be set apart by spaces alone, but a denial is never read as one', async () => {
  expect((await readMenuFile(sample('shapes/spaced-allergens.csv'))).lines).toMatchObject([
    { allergens: ['gluten', 'milk', 'egg'] },
  ]);
  expect(
    await readMenuFile(Buffer.from('ad;fiyat;alerjen\nA;1;yer fıstığı süt ürünleri\nB;1;gluten yok')),
  ).toMatchObject({
    lines: [{ allergens: ['milk', 'peanut'] }],
    problems: [{ code: 'allergen_unknown' }],
  });
});

test('hidden sheets, rows and columns are left out and counted', async () => {
  expect((await readMenuFile(sample('shapes/hidden.xlsx'))).hidden).toEqual({
    sheets: ['Geçen yıl'],
    rows: 1,
    columns: 0,
  });
  const file = await writeWorkbook([
    ['Ürün', 'Fiyat', 'Yeni Fiyat'],
    ['Çay', 10, 25],
  ]).toBuffer();
  const hideOldPrices = (sheet: string) =>
    sheet.replace('<sheetData>', '<cols><col min="2" max="2" hidden="true"/></cols>$&');
  expect(await readMenuFile(workbookWith(hideOldPrices, file))).toMatchObject({
    lines: [{ priceKurus: 2500 }],
    hidden: { sheets: [], rows: 0, columns: 1 },
  });
});

test.each([
  ['0.00', '/Çay/9833'],
  ['#,##0\\ "T.L."', '/Çay/9800'],
  ['[$₺-41F]#,##0.0', '/Çay/9830'],
  [undefined, '/Çay/9833'],
])('a calculated price formatted as %s is rounded as its cell shows it', async (format, dish) => {
  const file = await writeWorkbook([
    ['Ürün', 'Fiyat'],
    ['Çay', { value: 85.5 * 1.15, format }],
  ]).toBuffer();
  expect(await read(workbookWith((sheet) => sheet.replace('<v>98.3', '<f>85.5*1.15</f>$&'), file))).toEqual([dish]);
});

test('a typed price keeps its kuruş, also where the format hides them', async () => {
  const file = await writeWorkbook([
    ['Ürün', 'Fiyat'],
    ['Çay', { value: 12.5, format: '0' }],
  ]).toBuffer();
  expect(await read(file)).toEqual(['/Çay/1250']);
});

test.each([
  ['a calculated price saved as text', 'Ürün;Fiyat\nÇay;98.32499999999999\nSu;108,1575', ['/Çay/9833', '/Su/10816']],
  ['titles beside a running number', 'No;Ürün;Fiyat\n1;Çorbalar;\n2;Yayla;80', ['Çorbalar/Yayla/8000']],
  ['a first dish with no price', 'Ürün;Fiyat\nEzogelin;\nYayla;80', ['/Yayla/8000', '2: price_missing']],
  [
    'a dish with no price in a list with blank lines throughout',
    'Ürün;Fiyat\n\nÇorbalar\n\nYayla;80\n\nTarhana\n\nEzogelin;85',
    ['Çorbalar/Yayla/8000', 'Çorbalar/Ezogelin/8500', '7: price_missing'],
  ],
  [
    'titles known only by the blank line above them',
    'Ürün;Fiyat\nOcaktan\nAdana;300\n\nŞefin Seçimi\nGüveç;320',
    ['Ocaktan/Adana/30000', 'Şefin Seçimi/Güveç/32000'],
  ],
  [
    'one dish in two sizes',
    'Ürün;Boy;Fiyat\nLatte;Küçük;90\nLatte;Büyük;120',
    ['/Latte (Küçük)/9000', '/Latte (Büyük)/12000'],
  ],
  [
    'merged section cells',
    'Kategori;Ürün;Fiyat\nÇorbalar;;\n;Yayla;80\nPideler;Kıymalı;190\n;Kaşarlı;180',
    ['Çorbalar/Yayla/8000', 'Pideler/Kıymalı/19000', 'Pideler/Kaşarlı/18000'],
  ],
  [
    'titles between dishes',
    'Ürün;Fiyat\nÇORBALAR\nYayla;80\nTarhana\nIZGARA\nKöfte;190',
    ['ÇORBALAR/Yayla/8000', 'IZGARA/Köfte/19000', '4: price_missing'],
  ],
  ['two bare columns', 'Çay\t25\nSu\t12,5', ['/Çay/2500', '/Su/1250']],
  ['a cost beside the price', 'Ürün Kodu;Ürün Adı;Alış Fiyatı;Satış Fiyatı\n7;Çay;4;25', ['/Çay/2500']],
  ['a decimal comma among commas', 'name,price\nAyran,25,50', ['2: extra_cells']],
  ['the same, before a description', 'name,price,description\nAyran,25,50', ['2: price_unclear']],
  ['a quotation mark left open', 'Ürün;Fiyat\nSu;10\n"Çay;25\nKola;45', ['/Su/1000', '3: open_quote']],
  [
    'unknown words',
    'Ürün;Fiyat;Alerjen;Satışta\nA;1;süt, kivi;\nB;1;;belki\nC;0;;',
    ['2: allergen_unknown', '3: availability_unclear', '4: price_missing'],
  ],
])('%s', async (_name, file, result) => expect(await read(file)).toEqual(result));

test('each sheet with dishes is a section, and a price that became a date is named', async () => {
  const headings = ['Ürün', 'Fiyat'];
  const file = await writeWorkbook([
    { sheet: 'Notlar', data: [['Kış menüsü']] },
    {
      sheet: 'Çorbalar',
      data: [[], headings, ['Yayla', 80.1], ['Tarhana', { value: new Date('2027-05-12'), format: 'd.mmm' }]],
    },
    { sheet: 'İçecekler', data: [headings, ['Su', 12.5], ['Çay', 12.125]] },
  ]).toBuffer();
  expect(await read(file)).toEqual([
    'Çorbalar/Yayla/8010',
    'İçecekler/Su/1250',
    '4: price_is_date',
    '3: price_unclear',
  ]);
});

const rows = (count: number) =>
  ['name,price', ...Array.from({ length: count }, (_, row) => `Dish ${row},10`)].join('\n');

/** Says that its sheet unpacks to a kilobyte. */
function lyingZipBomb() {
  const size = limits.menuFileUnpackedBytes + 1;
  const zip = Buffer.from(zipSync({ 'xl/sharedStrings.xml': new Uint8Array(size) }, { level: 1 }));
  const declared = Buffer.from(Uint32Array.of(size).buffer);
  for (let at = zip.indexOf(declared); at >= 0; at = zip.indexOf(declared)) zip.writeUInt32LE(1024, at);
  return zip;
}

test.each<[string, () => string | Uint8Array, string]>([
  ['an empty file', () => '', 'menu_file_empty'],
  ['headings alone', () => 'Ürün;Fiyat\n', 'menu_file_empty'],
  ['no column of prices', () => 'Ürün;Açıklama\nÇay;Demli', 'menu_file_no_headings'],
  ['two columns of prices', () => 'Ürün;Küçük Fiyat;Büyük Fiyat\nÇay;20;30', 'menu_file_two_prices'],
  ['UTF-32', () => Buffer.from('fffe000041000000', 'hex'), 'menu_file_unreadable'],
  ['an old workbook', () => Buffer.from('d0cf11e0a1b11ae1', 'hex'), 'menu_file_old_excel'],
  ['half a workbook', () => sample('workbook.xlsx').subarray(0, 1500), 'menu_file_unreadable'],
  ['one row too many', () => rows(limits.menuFileRows + 1), 'menu_file_too_many_rows'],
  ['a zip bomb', lyingZipBomb, 'menu_file_too_large'],
  [
    'a cell in the far corner',
    () => withRow('<row r="900000"><c r="XFD900000"><v>1</v></c></row>'),
    'menu_file_too_large',
  ],
])('%s is refused', async (_name, file, code) => expect(read(file())).rejects.toMatchObject({ code }));

test('a file of exactly the most rows is read', async () => {
  expect(await read(rows(limits.menuFileRows))).toHaveLength(limits.menuFileRows);
});
