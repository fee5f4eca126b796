import polyline from '@googlemaps/polyline-codec';
import type { Point } from '@moto/contract/common';
import { pathMetres } from '@moto/contract/geometry';
import type { Actor } from '@valhallajs/valhallajs';
import type { Geo } from '../geo';
import { filteredTrack } from '../track';
import { inTraffic, rideS } from '../travel-time';
import { ROAD_REACH_M } from './locator';

/** Valhalla rides at the speed limit with no lights or queues. */
const SLOWER_THAN_VALHALLA = 1.4;
/** A match that is this far from the track's own length took wrong roads, or lost part of the trip. */
const believableMatch = { least: 0.95, most: 1.15 };
/** Valhalla encodes its polylines with one more decimal than the format's default. */
const SHAPE_DECIMALS = 6;

interface Trip {
  legs: { shape: string }[];
  summary: { length: number; time: number };
}

interface Answer {
  trip: Trip;
  alternates?: { trip: Trip }[];
}

const byMotorcycle = {
  costing: 'motorcycle',
  costing_options: { motorcycle: { exclude_ferries: true } },
  directions_type: 'none',
};

/** Nobody waits in the tunnel under their house. */
const stopAt = ({ lat, lng }: Point): object => ({
  lat,
  lon: lng,
  search_cutoff: ROAD_REACH_M,
  search_filter: { exclude_tunnel: true, exclude_ferry: true },
});

export function routeRequest(from: Point, to: Point): object {
  return { ...byMotorcycle, locations: [stopAt(from), stopAt(to)] };
}

/** Valhalla refuses with 400 when it finds no road or no path, or a track is too short or long. Others are faults. */
async function unlessRefused(asked: Promise<object>): Promise<Answer | undefined> {
  try {
    return (await asked) as Answer;
  } catch (error) {
    if (error instanceof Error && 'httpCode' in error && error.httpCode === 400) return undefined;
    throw error;
  }
}

export function createRouter(actor: Actor, serves: (point: Point) => boolean): Pick<Geo, 'route' | 'trackMetres'> {
  return {
    async route(from, to, departAt) {
      if (!serves(from) || !serves(to)) return undefined;
      const answer = await unlessRefused(actor.route(routeRequest(from, to)));
      if (!answer) return undefined;
      const { legs, summary } = answer.trip;
      const road = legs
        .flatMap(({ shape }) => polyline.decode(shape, SHAPE_DECIMALS))
        .map(([lat, lng]) => ({ lat, lng }));
      // The line runs on from the kerb to the pin, which may be deep inside a park.
      const offRoadM = pathMetres([from, ...road.slice(0, 1)]) + pathMetres([...road.slice(-1), to]);
      return {
        distanceM: Math.round(summary.length * 1000 + offRoadM),
        durationS: inTraffic(summary.time * SLOWER_THAN_VALHALLA, departAt) + rideS(offRoadM, departAt),
        points: [{ lat: from.lat, lng: from.lng }, ...road, { lat: to.lat, lng: to.lng }],
      };
    },

    async trackMetres(track) {
      const strides = filteredTrack(track);
      const stridesM = pathMetres(strides);
      const shape = strides.map(({ lat, lng }) => ({ lat, lon: lng }));
      const answer = await unlessRefused(actor.traceRoute({ ...byMotorcycle, shape, shape_match: 'map_snap' }));
      // A track that cannot be matched in one piece comes back with its other pieces as alternates.
      const pieces = answer ? [answer, ...(answer.alternates ?? [])] : [];
      const matchedM = pieces.reduce((sum, { trip }) => sum + trip.summary.length * 1000, 0);
      const believable = matchedM >= stridesM * believableMatch.least && matchedM <= stridesM * believableMatch.most;
      return Math.round(believable ? matchedM : stridesM);
    },
  };
}
