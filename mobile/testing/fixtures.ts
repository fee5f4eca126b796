import type { Address } from '@moto/contract/addresses';
import type { Place } from '@moto/contract/geo';
import { shifted } from '@moto/contract/geometry';
import { KADIKOY } from './phone';
import { uuid } from './renderApp';

export function placeNamed(title: string, metresNorth = 0): Place {
  const area = 'Caferağa, Kadıköy';
  return { placeId: title, title, area, text: `${title}, ${area}`, ...shifted(KADIKOY, metresNorth, 0) };
}

export function savedAddress(label: string, metresNorth: number): Address {
  const { placeId, text, lat, lng } = placeNamed(`${label} Sokağı`, metresNorth);
  return {
    placeId,
    text,
    lat,
    lng,
    id: uuid(1000 + metresNorth),
    label,
    building: '14',
    floor: '3',
    flat: '7',
    note: '',
  };
}
