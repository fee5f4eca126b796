import { shifted } from '@moto/contract/geometry';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import type { Entry } from '../entry';
import { createSearch } from './search';

const home = { lat: 41, lng: 29 };

function entry(name: string, neighbourhood: string, eastM: number, more: Partial<Entry> = {}): Entry {
  const at = shifted(home, 0, eastM);
  return { id: `${name}-${eastM}`, kind: 'street', name, neighbourhood, district: 'Kadıköy', ...at, ...more };
}

const door = { number: '14/B', ...shifted(home, 30, 5200) };
const search = createSearch(
  [
    entry('Işık Sokağı', 'Caferağa', 900),
    entry('Işık Caddesi', 'Caferağa', 600),
    entry('Işıklar Sokağı', 'Caferağa', 100),
    entry('İskender Paşa Sokağı', 'Caferağa', 300),
    entry('Hasanpaşa Sokağı', 'Göztepe', 400),
    entry('Göztepe Sokağı', 'Hasanpaşa', 2400),
    entry('1453. Sokak', '19 Mayıs', 700),
    entry('Balçık Sokağı', '19 Mayıs', 800),
    entry('Lale Sokağı', 'Caferağa', 200),
    entry('Lale Sokak', 'Osmanağa', 260),
    entry('Lale Sokağı', 'Suadiye', 5000, { doors: [door] }),
    entry('General Asım Gündüz Caddesi', 'Caferağa', 500, { aliases: ['Bahariye Caddesi'] }),
    entry('Köşe Kahve', 'Caferağa', 50, { kind: 'place', street: 'Lale Sokağı' }),
    entry('Köşe Kahve', 'Caferağa', 950, { kind: 'place', street: 'Işık Sokağı' }),
    entry('Göztepe', 'Göztepe', 3000, { kind: 'area' }),
  ],
  home,
);
const first = (q: string, near = home) => search(q, near)[0];

describe('address search', () => {
  it.each([
    ['isik sokak', 'Işık Sokağı'],
    ['IŞIK SK.', 'Işık Sokağı'],
    ['Işık Sokağı'.normalize('NFD'), 'Işık Sokağı'],
    ['ışık cd', 'Işık Caddesi'],
    ['sok isik kadikoy istanbul', 'Işık Sokağı'],
    ['isik so', 'Işık Sokağı'],
    ['isik sokka', 'Işık Sokağı'],
    ['İSKENDER', 'İskender Paşa Sokağı'],
    ['pasa iskender', 'İskender Paşa Sokağı'],
    ['iskenderpasa', 'İskender Paşa Sokağı'],
    ['hasan pasa sk', 'Hasanpaşa Sokağı'],
    ['iskneder', 'İskender Paşa Sokağı'],
    ['iske', 'İskender Paşa Sokağı'],
    ['iskwnd', 'İskender Paşa Sokağı'],
    ['bahariye cad', 'General Asım Gündüz Caddesi'],
    ['Hasanpaşa Mah. Göztepe Sk.', 'Göztepe Sokağı'],
    ['Göztepe Mah. Hasanpaşa Sk.', 'Hasanpaşa Sokağı'],
    ['göztepe mahallesi', 'Göztepe'],
  ])('reads %j as %s', (q, title) => {
    expect(first(q)?.title).toBe(title);
  });

  it.each([
    ['Caferağa Mah. Işık Sk. No:12 D:4 Kadıköy/İstanbul', 'Işık Sokağı No: 12'],
    ['  Işık  Sk.No5 ', 'Işık Sokağı No: 5'],
    ['isik sok 27', 'Işık Sokağı No: 27'],
    ['isik sok 27a', 'Işık Sokağı No: 27A'],
    ['Işık Sk. Güneş Apt. B Blok No: 7 Kat 3 Daire 12', 'Işık Sokağı No: 7'],
    ['Işık Sokağı, 3. kat, 34710', 'Işık Sokağı'],
    ['1453. Sokak No:120/4, 34710', '1453. Sokak No: 120/4'],
    ['1453 sk 8', '1453. Sokak No: 8'],
    ['19 Mayıs Mah. Balçık Sk.', 'Balçık Sokağı'],
  ])('keeps the house number of %j and no other number', (q, title) => {
    expect(first(q)?.title).toBe(title);
  });

  it.each([
    ['Işık Sk. No:12/A K:2 D:4', '12/A', '2', '4'],
    ['ışık sokak no 12 k 2 d 4', '12', '2', '4'],
    ['isik sk 12a kat:-1 daire:4b', '12A', '-1', '4B'],
    ['Işık Sk. 12 Kat 3 Daire No: 5', '12', '3', '5'],
    ['Işık Sk. No: 7, 3. kat, İç Kapı No: 12', '7', '3', '12'],
    ['Işık Sk. No: 7 3. kat 12', '7', '3', ''],
    ['Işık Sk. Güneş Apt. B Blok No: 7 zemin kat d.1', '7, B Blok', '0', '1'],
    ['Işık Sk. D2 Blok Kat: Giriş', 'D2 Blok', '0', ''],
    ['Işık Sk. No:12/D Kat 2', '12/D', '2', ''],
    ['Köşe Kahve No:5 Kat 1', '5', '1', ''],
    ['1453. Sokak, 34710', '', '', ''],
  ])('reads the door in %j', (q, building, floor, flat) => {
    expect(first(q)).toMatchObject({ building, floor, flat, isArea: false });
  });

  it('puts the nearest namesake first, unless the neighbourhood is named', () => {
    expect(first('lale sokak')?.area).toBe('Caferağa, Kadıköy');
    expect(first('lale sokak', shifted(home, 0, 4000))?.area).toBe('Suadiye, Kadıköy');
    expect(first('lale sokak suadiye')?.area).toBe('Suadiye, Kadıköy');
  });

  it('prefers the stretch that has the house, and gives the door', () => {
    expect(first('lale sk no 14b')).toMatchObject({ lat: door.lat, lng: door.lng });
  });

  it('lists a street on a boundary once', () => {
    expect(search('lale').map(({ area }) => area)).toEqual(['Caferağa, Kadıköy', 'Suadiye, Kadıköy']);
  });

  it('tells the branches of a café apart by their street', () => {
    expect(first('kose kahve')?.placeId).toBe('Köşe Kahve-50');
    expect(first('kose kahve isik sokak')?.placeId).toBe('Köşe Kahve-950');
  });

  it.each(['', ' ,. ', 'xyzzy', 'xyzzy sokak', 'no:5', 'constructor'])('finds nothing for %j', (q) => {
    expect(search(q)).toEqual([]);
  });

  it('answers any text, and no search changes the next', () => {
    const expected = search('isik sokak');
    const typed = fc.array(
      fc.oneof(fc.string({ unit: 'grapheme' }), fc.constantFrom('isik', 'sk', 'no:', '1', 'mah')),
      {
        maxLength: 20,
      },
    );
    fc.assert(
      fc.property(typed, (words) => {
        expect(search(words.join(' ')).length).toBeLessThanOrEqual(8);
        expect(search('isik sokak')).toEqual(expected);
      }),
      { seed: 1 },
    );
  });
});
