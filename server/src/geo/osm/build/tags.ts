import { DISTRICT_LEVEL, NEIGHBOURHOOD_LEVEL } from '../areas';
import type { Tags } from './pbf';

export type RoadClass = 'major' | 'minor' | 'path';

const isOneOf = (value: string | undefined, values: string): boolean => values.split(' ').includes(value ?? '');

export function roadClassOf({ highway = '', area }: Tags): RoadClass | undefined {
  if (!highway || area === 'yes') return undefined;
  if (/^(motorway|trunk|primary|secondary)(_link)?$/.test(highway)) return 'major';
  if (isOneOf(highway, 'tertiary tertiary_link unclassified residential living_street service road')) return 'minor';
  return isOneOf(highway, 'pedestrian steps footway path cycleway track') ? 'path' : undefined;
}

/** No door opens on a motorway or a tunnel, and a driveway or park path is often named after its place. */
export function takesAddresses({ highway, tunnel }: Tags): boolean {
  return tunnel !== 'yes' && !isOneOf(highway, 'motorway motorway_link service footway path cycleway track');
}

export const isWater = ({ natural, waterway, landuse }: Tags): boolean =>
  natural === 'water' || waterway === 'riverbank' || landuse === 'reservoir';

export const isGreen = ({ leisure, landuse, natural }: Tags): boolean =>
  isOneOf(leisure, 'park garden') || isOneOf(landuse, 'forest grass cemetery') || natural === 'wood';

export const isGround = ({ leisure, amenity, tourism }: Tags): boolean =>
  isOneOf(leisure, 'park garden stadium') || isOneOf(amenity, 'university college hospital') || tourism === 'zoo';

const placeKeys = ['amenity', 'shop', 'tourism', 'leisure', 'office', 'craft', 'healthcare', 'historic', 'building'];

export function isPlace(tags: Tags): boolean {
  return (
    placeKeys.some((key) => key in tags) ||
    isOneOf(tags.railway, 'station halt') ||
    isOneOf(tags.aeroway, 'aerodrome terminal') ||
    isOneOf(tags.landuse, 'residential industrial retail commercial cemetery') ||
    tags.public_transport === 'station' ||
    tags.natural === 'beach' ||
    tags.place === 'square' ||
    (tags.highway === 'pedestrian' && tags.area === 'yes')
  );
}

export const isSettlement = ({ place }: Tags): boolean => isOneOf(place, 'town suburb quarter neighbourhood village');

export function boundaryLevelOf({ boundary, admin_level }: Tags): number | undefined {
  const level = Number(admin_level);
  return boundary === 'administrative' && (level === DISTRICT_LEVEL || level >= NEIGHBOURHOOD_LEVEL)
    ? level
    : undefined;
}

const aliasKeys = ['alt_name', 'short_name', 'official_name', 'old_name', 'name:tr', 'name:en'];

export function aliasesOf(tags: Tags): string[] {
  const names = new Set(aliasKeys.flatMap((key) => tags[key]?.split(';') ?? []));
  return [...names].filter((name) => name !== tags.name);
}
