import { expect, test } from 'vitest';
import { fieldsWithoutContactDetails, withoutContactDetails } from '../text-filter';

/** Invented doors and notes, in the shapes that people type. A plain generator makes 100,000 in a moment. */
function ordinaryDoors(seed: number) {
  const upTo = (most: number, least = 1) => least + ((seed = (seed * 48_271) % 0x7fffffff) % (most - least + 1));
  const oneOf = <Item>(...items: Item[]) => items[upTo(items.length) - 1]!;
  const digits = (count: number) => Array.from({ length: count }, () => upTo(9, 0)).join('');
  const padded = (value: number) => String(value).padStart(2, '0');

  const code = () => digits(oneOf(4, 4, 5, 6));
  const time = (mark = oneOf(':', ':', '.')) => padded(upTo(23, 0)) + mark + padded(oneOf(0, 30, upTo(59, 0)));
  const hours = (mark = oneOf(':', '.', '')) => time(mark) + oneOf('-', '-', ' - ', '–', '/') + time(mark);
  const date = () => [padded(upTo(28)), padded(upTo(12)), oneOf('2027', '27')].join(oneOf('.', '/'));
  const price = () => oneOf(`${upTo(999)}`, `${upTo(999)},${digits(2)}`, `${upTo(9)}.${digits(3)},${digits(2)}`);
  const flat = () => upTo(oneOf(20, 60, 600));
  const building = () => `${upTo(oneOf(60, 600))}${oneOf('', '', '', `/${upTo(20)}`, 'A', `-${upTo(60)}`)}`;

  const phrases = [
    () => `${hours()} arası resepsiyona bırakın`,
    () => `Ofis ${hours('')} ${hours('')} arası açık`,
    () => `${upTo(12)}-${upTo(23)} arası evdeyim`,
    () => `${time()}’dan sonra zili çalmayın`,
    () => `saat ${time()}`,
    () => `${date()} ${time()}`,
    () => `${oneOf('Kapı şifresi', 'Şifre:', 'kod', 'Door code', 'Site girişi', 'PIN')} ${code()}${oneOf('', '#')}`,
    () => `${code()} kapı şifresi`,
    () => `*${code()}# tuşlayın`,
    () => `${oneOf('Şifre', 'önce')} ${code()} sonra ${code()}`,
    (first = flat()) => `Daire ${first}-${first + 1}`,
    () => `${upTo(2000)}. Sokak No:${building()}, 34${digits(3)}`,
    () => `No ${upTo(600)}/${flat()}`,
    () => `K:${upTo(30)} D:${flat()}`,
    () => `${upTo(30)}. kat`,
    () => `Blok ${upTo(60)}`,
    () => `oda ${flat()}, dahili ${digits(4)}`,
    () => `${price()} TL hazır`,
    () => `₺${price()}`,
    () => `${upTo(5)} x ${upTo(20) * 50} gr`,
    () => `${upTo(10)}-${upTo(30, 11)} dk sonra`,
    () => `34 ABC ${digits(3)} plakalı aracın yanı`,
    () => `${oneOf('Dikkat et', 'Look at', 'kontrol et')} Yandex ${oneOf('yanlış gösteriyor', 'maps')}`,
    () => oneOf('Zil bozuk.Net adres bu', 'Moda Cad.No/3', 'kapıda.Biz ineriz', 'leave it @reception', 'o kapı değil'),
  ];
  return () => ({
    text: oneOf('Moda Caddesi, Caferağa', `${upTo(2000)}. Sokak`, `Bağdat Caddesi ${upTo(600)}`, `Moda 34${digits(3)}`),
    building: oneOf(building(), building(), ''),
    floor: oneOf(`${upTo(9, 0)}`, `${upTo(40, -2)}`, ''),
    flat: oneOf(`${flat()}`, `${flat()}`, ''),
    note: Array.from({ length: upTo(3) }, () => oneOf(...phrases)()).join(oneOf(', ', ' ', '. ', '\n')),
  });
}

test('none of 100,000 ordinary doors and notes is damaged', { timeout: 120_000 }, () => {
  const damaged = Array.from({ length: 100_000 }, ordinaryDoors(2027)).filter(
    (door) =>
      JSON.stringify(fieldsWithoutContactDetails(door)) !== JSON.stringify(door) ||
      withoutContactDetails(door.note) !== door.note,
  );
  const examples = damaged.slice(0, 20).map((door) => Object.values(door).join(' | '));
  expect(examples, `${damaged.length} were damaged`).toEqual([]);
});

test.each(['0532 418 76 93', '05324187693', '+90 (532) 418-76-93', '532 418 76 93', '532 418 7693', '0216 418 76 93'])(
  '%s goes from between any two ordinary notes',
  (number) => {
    const nextDoor = ordinaryDoors(2028);
    const notes = Array.from({ length: 2000 }, () => `${nextDoor().note} ${number} ${nextDoor().note}`);
    expect(
      notes.map((note) => withoutContactDetails(note)).filter((text) => /418\D?76\D?93|•\W*(76\D?)?93\b/.test(text)),
    ).toEqual([]);
  },
);
