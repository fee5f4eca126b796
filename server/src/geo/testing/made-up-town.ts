import { shifted } from '@moto/contract/geometry';
import type { OsmElement, Tags } from '../osm/build/pbf';
import { pbfOf } from './write-pbf';

type Spot = [northM: number, eastM: number];

/** A point of the town, in metres from its south-west corner. */
export const at = (northM: number, eastM: number) => shifted({ lat: 40.5, lng: 30.5 }, northM, eastM);

const every100m = Array.from({ length: 21 }, (_, step) => step * 100);
const rows = {
  0: 'Sahil Caddesi',
  200: 'Işık Sokağı',
  400: 'Şair Nefi Sokağı',
  1400: 'İbrahim Paşa Caddesi',
  1600: '1453. Sokak',
};
const columns = { 0: 'Lale Sokağı', 500: 'Çınar Sokağı', 1500: 'Gül Sokağı', 2000: 'Lale Sokağı' };

function outline([south, west]: Spot, [north, east]: Spot): Spot[] {
  return [
    [south, west],
    [south, east],
    [north, east],
    [north, west],
    [south, west],
  ];
}

/**
 * An invented town of 2 by 2 km: a grid of streets with a kilometre-wide park in the middle, two neighbourhoods side
 * by side, the sea to the south, and an island that only a ferry reaches.
 */
export function madeUpTown({ coast = true, nature = true, cafe = 'Köşe Kahvecisi' } = {}): Buffer {
  const elements: OsmElement[] = [];
  const nodeIds = new Map<string, number>();

  function node(spot: Spot, tags?: Tags): number {
    const known = nodeIds.get(spot.join());
    if (known) return known;
    const { lat, lng } = at(...spot);
    const id = elements.push({ type: 'node', id: elements.length + 1, lat, lon: lng, tags });
    nodeIds.set(spot.join(), id);
    return id;
  }

  function way(spots: Spot[], tags?: Tags): number {
    const refs = spots.map((spot) => node(spot));
    return elements.push({ type: 'way', id: elements.length + 1, refs, tags });
  }

  /** Its outline comes in two halves that run opposite ways, as real ones may. */
  function boundary(name: string, level: number, ring: Spot[], cutOff = false): void {
    const halves = [way(ring.slice(0, 3)), cutOff ? 999_999 : way(ring.slice(2).reverse())];
    const members = halves.map((ref) => ({ type: 'way', ref, role: 'outer' }));
    const tags = { type: 'boundary', boundary: 'administrative', admin_level: String(level), name };
    elements.push({ type: 'relation', id: elements.length + 1, members, tags });
  }

  for (const [north, name] of Object.entries(rows)) {
    const highway = name.endsWith('Caddesi') ? 'secondary' : 'residential';
    const oneway = name === 'Işık Sokağı' ? 'yes' : 'no';
    way(
      every100m.map((east) => [Number(north), east]),
      { highway, name, oneway },
    );
  }
  for (const [east, name] of Object.entries(columns)) {
    const spots = every100m.slice(0, 17).map((north): Spot => [north, Number(east)]);
    way(spots, { highway: 'residential', name, ...(name === 'Gül Sokağı' && { old_name: 'Bostan Sokağı' }) });
  }
  way(
    [
      [400, 1000],
      [900, 1000],
    ],
    { highway: 'footway', name: 'Huzur Parkı Yolu' },
  );
  way(
    [
      [-3000, 900],
      [-3000, 1000],
      [-3000, 1100],
    ],
    { highway: 'residential', name: 'Ada Sokağı' },
  );
  way(
    [
      [0, 1000],
      [-3000, 1000],
    ],
    { route: 'ferry', motor_vehicle: 'yes', motorcycle: 'yes' },
  );

  boundary('Örnekkent', 6, outline([-20, -500], [2000, 2500]));
  boundary('Yalı Mahallesi', 8, outline([-20, -500], [2000, 1050]));
  boundary('19 Mayıs Mahallesi', 8, outline([-20, 1050], [2000, 2500]));
  boundary('Ada Mahallesi', 8, outline([-3200, 800], [-2800, 1200]));
  boundary('Kesik Mahallesi', 10, outline([-20, -500], [2000, 2500]), true);

  node([210, 250], { 'addr:housenumber': '12', 'addr:street': 'Işık Sk.' });
  way(outline([205, 1790], [215, 1810]), {
    building: 'yes',
    'addr:housenumber': '140/A',
    'addr:street': 'Işık Sokağı',
  });
  node([390, 250], { amenity: 'cafe', name: cafe });
  if (nature) {
    way(outline([420, 520], [1380, 1480]), { leisure: 'park', name: 'Huzur Parkı' });
    way(outline([1100, 700], [1200, 800]), { natural: 'water' });
  }
  if (coast) {
    way(
      [
        [-30, 1000],
        [-30, 2600],
      ],
      { natural: 'coastline' },
    );
    way(
      [
        [-30, -600],
        [-30, 1000],
      ],
      { natural: 'coastline' },
    );
    way(outline([-3200, 800], [-2800, 1200]), { natural: 'coastline' });
  }
  return pbfOf(elements);
}
