import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { fieldsWithoutContactDetails, hasContactDetails, REMOVED, withoutContactDetails } from './text-filter';

/** What stands between « and » must go, and everything else must stay. */
const cases = {
  'phone numbers': [
    'Zil bozuk, «0532 000 00 01» arayın',
    'call «+90(532)0000001» at the gate',
    '«5 3 2 0 0 0 0 0 0 1» wp',
    '«(0532) 000-00-01» ya da «0090 533 000 00 02»',
    'numaram («05320000001»)',
    'tel«05320000001»den arayın',
    'wa.me/«905320000001»',
    'daire 12 «0532 000 00 01» 3. kat',
    'dükkân «0216 000 00 01», «(212) 000 00 01»',
    'ring «+44 7700 900123» on Monday',
    'ring «07700 900123» or «(415) 555-0132»',
    'eksik: «0532 000 00 1»',
    '«1053200000019999»',
  ],
  'odd separators': [
    '«0532.000.00.01»',
    '«0532/000/00/01»',
    '«0532, 000, 00, 01»',
    '«0532_000*00~01»',
    '«0532 – 000 – 00 – 01»',
    '«0532\n000\n00\n01»',
    '«0532          000 00 01»',
    '«0532x000x00x01»',
    '«0532🍕000🍕00🍕01»',
    '«0532 tire 000 tire 0001»',
    '«0532 000 00:01»',
  ],
  'invisible marks and other digits': [
    'ara \u202a«+90 532 000 00 01\u202c»',
    '«0\u200b5\u200d3\u00ad2\u20600\ufeff0\u31640\u00a00001»',
    '«٠٥٣٢ ٠٠٠ ٠٠ ٠١» اتصل',
    '«۰۵۳۲۰۰۰۰۰۰۱»',
    '«०५३२०००००४१»',
    '«０５３２ ０００ ００ ０１»',
    '«𝟎𝟓𝟑𝟐 𝟘𝟘𝟘 ⁰⁰ ⓪①»',
    '«⓿❺❸❷⓿⓿⓿⓿⓿⓿❶»',
    '«0️⃣5️⃣3️⃣2️⃣0️⃣0️⃣0️⃣0️⃣0️⃣0️⃣1️⃣» ara',
    '«O532 OOO OO O1»',
  ],
  'spelled-out digits': [
    '«sıfır beş yüz otuz iki sıfır sıfır sıfır sıfır sıfır sıfır bir»',
    '«SIFIR BEŞ YÜZ OTUZ İKİ YÜZ ON BİR KIRK ALTI YETMİŞ DÖRT» ara',
    '«sifirbesyuzotuziki yuzonbir kirkalti yetmisbir»den arayın',
    '«beş yüz otuz iki yüz yirmi otuz»',
    '«0532 çift sıfır sıfır 00 sıfır bir»',
    '«0 beş 3 iki 000 kırk bir 01»',
    'call «zero five three two, triple zero, double oh, zero one» please',
    '«five hundred and thirty-two one eleven forty-six nineteen»',
  ],
  'e-mail addresses': [
    'fatura: «ornek.kisi@example.com»',
    '<«Örnek+fatura@örnek.example.com.tr»>, teşekkürler',
    '«ornek＠example．com»',
    '«ornek\u200b@\u200bexample.com»',
    '«ornek @ example . com» yazın',
    '«ornek(at)example[dot]org»',
    '«ornek nokta kisi et example nokta com»',
    'write to «ornek at gmail» today',
    '«ornek hotmail.com»',
    '«05320000001@example.com»',
  ],
  'id numbers': ['TC «10000000146»', 'TCKN:«100 000 001 46».', 'kimlik «19090909018»'],
  'what must stay': [
    'Kapı şifresi 4821#, kat 3 daire 12',
    '1453. Sokak No:120/4, 34710',
    '1453. Sokak No:532/14, 34710',
    'Blok 53 K:12 D:48 4821#',
    '2 x 250 gr, 1.250,50 TL, saat 19:30',
    '<b>acısız</b> =1+1 "az" & tuzsuz',
    '05.03.2027 9:30 gibi gelin',
    'Açık: 09.00-12.00 13.00-18.00',
    '0,5 1,0 1,5 2,0 2,5 litre',
    '330 500 1000 ml, 250/750/1500 gr',
    'Sipariş no 10000000147, barkod 8690000000012',
    'şifre bir dört beş üç, on iki numara',
    'Bir buçuk porsiyon, iki ayran, yüz elli gram, altı çıtır',
    'leave it at door.Ring once, 2 @ 15.50',
    'the menu is at example.com',
    '34 MTO 218 👍🏽 #K7M4',
  ],
};

describe.each(Object.entries(cases))('%s', (_kind, texts) => {
  test.each(texts)('%j', (marked) => {
    const typed = marked.replace(/[«»]/g, '');
    expect(withoutContactDetails(typed)).toBe(marked.replace(/«[^»]*»/g, REMOVED));
    expect(hasContactDetails(typed)).toBe(typed !== marked);
  });
});

test('a number spread over the fields of a door goes, and an ordinary door stays', () => {
  const spread = { text: 'Moda Caddesi', building: '0532', floor: '000', flat: '00', note: '01 arayın' };
  expect(fieldsWithoutContactDetails(spread)).toEqual({
    text: 'Moda Caddesi',
    building: '•••',
    floor: '•••',
    flat: '••',
    note: '•• arayın',
  });
  const ordinary = { text: 'Moda Caddesi 34710', building: '214', floor: '', flat: '112', note: '4821# şifre' };
  expect(fieldsWithoutContactDetails(ordinary)).toEqual(ordinary);
});

describe('for any', () => {
  const seeded = { seed: 2027, numRuns: 500 };
  const words = [
    ['sıfır', 'bir', 'iki', 'üç', 'dört', 'beş', 'altı', 'yedi', 'sekiz', 'dokuz'],
    ['zero', 'one', 'two', 'three', 'four', 'five', 'six', 'seven', 'eight', 'nine'],
  ];
  const spellings = [0x30, 0x660, 0x6f0, 0x966, 0xff10, 0x1d7d8]
    .map((zero) => (digit: number) => String.fromCodePoint(zero + digit))
    .concat(words.map((names) => (digit: number) => `${names[digit]} `));
  const separator = fc.constantFrom('', ' ', '-', '.', ' / ', '\u200b', '\n', '*', ', ', '🙂');
  const digit = (min = 0, max = 9) => fc.tuple(fc.integer({ min, max }), fc.constantFrom(...spellings), separator);

  test('mobile number, however each digit is written, no digit is left', () => {
    const mobile = fc.tuple(digit(0, 0), digit(5, 5), digit(3, 5), ...Array.from({ length: 8 }, () => digit()));
    fc.assert(
      fc.property(mobile, (digits) => {
        const number = digits.map(([value, spell, gap]) => spell(value) + gap).join('');
        expect(withoutContactDetails(`Kapıda ${number} arayın`)).toMatch(/^Kapıda •••[^\p{L}\p{N}]*arayın$/u);
      }),
      seeded,
    );
  });

  test('ordinary address, nothing changes', () => {
    const upTo = (max: number) => fc.integer({ min: 1, max });
    fc.assert(
      fc.property(upTo(9999), upTo(400), upTo(40), upTo(99), upTo(9999), (street, building, floor, flat, code) => {
        const address = `${street}. Sk. No:${building}/${flat}, 34710 K:${floor} D:${flat} şifre ${code}#`;
        expect(withoutContactDetails(address)).toBe(address);
      }),
      seeded,
    );
  });

  test('text, the writer is told exactly when something goes, and it never grows', () => {
    const piece = fc.oneof(fc.string({ unit: 'binary', maxLength: 3 }), fc.constantFrom('0532', '000', '@a.co', 'a'));
    fc.assert(
      fc.property(fc.array(piece, { maxLength: 30 }), (pieces) => {
        const text = pieces.join('');
        expect(withoutContactDetails(text) !== text).toBe(hasContactDetails(text));
        expect(withoutContactDetails(text).length).toBeLessThanOrEqual(text.length);
      }),
      seeded,
    );
  });
});

// At this length a search that is quadratic takes minutes, and so runs into the test's time limit.
test.each(['a', '1', '1 ', 'a.', 'a@', 'on', 'a at '])(
  'a long run of %j is got through',
  { timeout: 60_000 },
  (unit) => {
    const text = `${unit.repeat(100_000 / unit.length)} sonunda 0532 000 00 01`;
    expect(withoutContactDetails(text).endsWith(` sonunda ${REMOVED}`)).toBe(true);
  },
);
