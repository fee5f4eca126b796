import { z } from 'zod';
import { lat, listOf, lng, point, queryNumber, text } from './common';
import { limits } from './limits';
import { signedIn, type RouteTable } from './route';

export const place = z.object({
  placeId: z.string(),
  /** The whole line: `title, area`. */
  text: z.string(),
  /** A street with its number, or a named place. */
  title: z.string(),
  /** Neighbourhood and district. */
  area: z.string(),
  lat,
  lng,
});
export type Place = z.infer<typeof place>;

export const searchResult = place.extend({
  /** It is a district or neighbourhood, so its position is only the middle of it. */
  isArea: z.boolean(),
  /** The house number and block, floor and flat that the search text named. Each is empty otherwise. */
  building: z.string(),
  floor: z.string(),
  flat: z.string(),
});
export type SearchResult = z.infer<typeof searchResult>;

export const roadRoute = z.object({ distanceM: z.int(), durationS: z.int(), points: z.array(point) });
export type RoadRoute = z.infer<typeof roadRoute>;

export const mapInfo = z.object({
  centre: point,
  /** Null while no map file is imported: the web map then draws its built-in shoreline and `places`. */
  tiles: z.object({ path: z.string(), minZoom: z.int(), maxZoom: z.int() }).nullable(),
  places: z.array(z.object({ name: z.string(), lat, lng, major: z.boolean() })),
});
export type MapInfo = z.infer<typeof mapInfo>;

export const queryPoint = z.object({ lat: queryNumber(lat), lng: queryNumber(lng) });

const latCommaLng = z
  .string()
  .transform((value): unknown => value.split(','))
  .pipe(z.tuple([queryNumber(lat), queryNumber(lng)]))
  .transform(([lat, lng]) => ({ lat, lng }));

const tileNumber = queryNumber(z.int().min(0));

export const geoRoutes = {
  'GET /geo/search': {
    summary: 'Find streets and places, nearest first',
    roles: signedIn,
    query: queryPoint.partial().extend({ q: text(limits.searchLength).default('') }),
    response: listOf(searchResult),
  },
  'GET /geo/reverse': { summary: 'Name the street at a point', roles: signedIn, query: queryPoint, response: place },
  'GET /geo/route': {
    summary: 'A motorcycle route between two points, each written LAT,LNG',
    roles: signedIn,
    query: z.object({ from: latCommaLng, to: latCommaLng }),
    response: roadRoute,
  },
  'GET /geo/map': { summary: 'What the web map should draw', roles: 'public', response: mapInfo },
  'GET /geo/tiles/:z/:x/:y': {
    summary: 'A vector tile of the web map; empty while no map is imported',
    roles: 'public',
    params: z.object({ z: tileNumber, x: tileNumber, y: tileNumber }),
    response: 'application/vnd.mapbox-vector-tile',
  },
} as const satisfies RouteTable;

export const geoProblems = { off_map: 422, no_route: 422 } as const;
