import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  doorWithoutContactDetails,
  fieldsWithoutContactDetails,
  hasContactDetails,
  REMOVED,
  withoutContactDetails,
} from './text-filter';

/** What stands between « and » must go, and everything else must stay. */
const cases = {
  'phone numbers': [
    'Zil bozuk, «0532 000 00 01» arayın',
    'call «+90(532)0000001» at the gate',
    '«5 3 2 0 0 0 0 0 0 1» wp',
    '«(0532) 000-00-01» ya da «0090 533 000 00 02»',
    'numaram («05320000001»)',
    'tel«05320000001»den arayın',
    'şifre «0532 000 00 01»',
    'Ofis: «216 000 00 01», kapıda «07700900123»',
    'kod «5320000001»#',
    'tel no: «532-000 00 01»',
    'daire 5, «532 123 10.30»',
    'kat 3, «53 20 00 00 01» daire 4',
    '09:00-18:00 arası «0532 00 00 001»',
    'saat 19:30 «05 32 000 00 01» 150 TL',
    '«+44 7700 900123» 3. kat',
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
  'IBANs and tax numbers': [
    'IBAN: «TR11 0001 0000 0002 5445 2210 76» 150 TL',
    '«tr110001000000025445221076»',
    '«11 0001 0000 0002 5445 2210 76» hesabına',
    '«DE89 3704 0044 0532 0130 00» or «GB82 WEST 1234 5698 7654 32» then',
    'VKN «5320000001», vergi no: «123 456 7891»',
    'fatura için «1234567890»',
  ],
  'links and handles': [
    '«wa.me/905320000001»',
    'the menu is at «example.com».',
    'konum: «https://maps.example/x?q=1», «www.ornek.de» ya da «ornek.com.tr/menu»',
    '«t.me/emremoto» «ornek.net»',
    'Emre insta «@emre.moto34»',
    'Emre«@emre_moto», «＠34emre».',
    'instagram: «emremoto», IG «emre_moto», Telegram’dan «emre34» yaz',
  ],
  'what must stay': [
    'Dikkat et Yandex yanlış sokağı gösteriyor',
    'Look at Yandex maps',
    'Daire 53-54, 10.30-11.00 arası',
    'Ofis 0900-1200 1300-1800 arası açık',
    'Şifre 0258 sonra 147369',
    'Daire 52, 53, 54, 55, 56, 57',
    'Kargo takip 7340012345',
    '550/750/1000 ml',
    'Instagram’da gördüğüm tatlı, 500 gr.net ağırlık',
    'Ornek.com binası, leave it @reception @5pm',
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

test.each([
  ['18', '5', '3', '09:00-18:00 arası resepsiyona bırakın'],
  ['54', '12', '24', '19:30’dan sonra zili çalmayın'],
  ['53/2', '4', '16', '1907 kapı şifresi'],
  ['532', '', '112', '4821'],
  ['7', '0', '53', '1907 2580'],
])('building %s, floor %s, flat %s and %j stay', (building, floor, flat, note) => {
  const door = { text: 'Moda Caddesi', building, floor, flat, note };
  expect(doorWithoutContactDetails(door)).toEqual(door);
});

test.each([
  ['532', '123', '45', '67'],
  ['05', '32', '123', '4567'],
  ['', '', '0532', '1234567'],
  ['+90', '53', '21', '234567'],
])('a number spread as %j, %j, %j and %j goes', (building, floor, flat, note) => {
  const door = doorWithoutContactDetails({ text: 'Moda Caddesi', building, floor, flat, note });
  expect(Object.values(door).join()).not.toMatch(/\d/);
});

test.each([
  'TR11 0001 0000 0002 5445 2210 76',
  'VKN 5320000001',
  'Vergi numaramız: 10000000146, Kadıköy V.D. 216 000 0001',
  '9876543217',
  'bana @emre.moto34 hesabından yazdı: instagram.com/emre.moto34',
  'TR11 0001 0000 0002 5445 2210 76 «0532 000 00 01»',
  'VKN «0532 000 00 01», «5320000002», TC «10000000146», «ornek@example.com», wa.me/«905320000001»',
])('the call centre reads %j', (marked) => {
  expect(withoutContactDetails(marked.replace(/[«»]/g, ''), 'call_centre')).toBe(marked.replace(/«[^»]*»/g, REMOVED));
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

  test('IBAN, the call centre reads all of it and another user none', () => {
    const account = fc.stringMatching(/^000\d\d0{1,7}\d{16}$/).map((digits) => digits.slice(0, 22));
    fc.assert(
      fc.property(account, fc.constantFrom('', ' ', '-'), (digits, gap) => {
        const check = String(98n - (BigInt(`${digits}292700`) % 97n)).padStart(2, '0');
        const text = `İade için ${`TR${check}${digits}`.match(/.{1,4}/g)!.join(gap)} lütfen`;
        expect(withoutContactDetails(text, 'call_centre')).toBe(text);
        expect(withoutContactDetails(text)).toBe(`İade için ${REMOVED} lütfen`);
      }),
      { ...seeded, numRuns: 2000 },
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
test.each(['a', '1', '1 ', 'a.', 'a@', 'on', 'a at ', '0 ', '1.', 'kat 1, ', 'www.', 'a.co/', 'ig ', 'tr1'])(
  'a long run of %j is got through',
  { timeout: 60_000 },
  (unit) => {
    const text = `${unit.repeat(100_000 / unit.length)} sonunda 0532 000 00 01`;
    expect(withoutContactDetails(text).endsWith(` sonunda ${REMOVED}`)).toBe(true);
  },
);
