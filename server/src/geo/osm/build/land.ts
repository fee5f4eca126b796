import type { Point } from '@moto/contract/common';
import { NEIGHBOURHOOD_LEVEL } from '../areas';
import { boxOf, shapeIndex, type Box, type Ring, type Shape } from '../shapes';
import type { Extract } from './extract';
import { chained, isClosed } from './rings';

/** Land that leaves more of the roads than this at sea was worked out from broken outlines. */
const ROADS_AT_SEA = 0.05;
const TURN = 2 * Math.PI;
const ARC_STEP = TURN / 32;

/**
 * OpenStreetMap's coast runs with the land on its left, and an extract cuts it into open pieces. Each piece's end
 * is led out to a circle round the whole map, and anticlockwise along that to the start of the next piece.
 */
function closedRound(pieces: Point[][], box: Box): Ring[] {
  const { west, south, east, north } = boxOf([...pieces, cornersOf(box)]);
  const centre = { lat: (box.south + box.north) / 2, lng: (box.west + box.east) / 2 };
  const radius = Math.hypot(east - west, north - south);
  const angleOf = (point = centre): number => Math.atan2(point.lat - centre.lat, point.lng - centre.lng);
  const onCircle = (angle: number): Point => ({
    lat: centre.lat + radius * Math.sin(angle),
    lng: centre.lng + radius * Math.cos(angle),
  });

  const links = pieces.flatMap((piece) => {
    const from = angleOf(piece.at(-1));
    const turnTo = (next: Point[]): number => (angleOf(next[0]) - from + TURN) % TURN;
    const next = pieces.reduce((best, other) => (turnTo(other) < turnTo(best) ? other : best));
    const steps = Math.ceil(turnTo(next) / ARC_STEP) || 1;
    const arc = Array.from({ length: steps + 1 }, (_, step) => onCircle(from + (turnTo(next) * step) / steps));
    return [piece, [...piece.slice(-1), ...arc, ...next.slice(0, 1)]];
  });
  return chained(links).filter(isClosed);
}

function cornersOf({ west, south, east, north }: Box): Ring {
  const start = { lat: south, lng: west };
  return [start, { lat: south, lng: east }, { lat: north, lng: east }, { lat: north, lng: west }, start];
}

function landInsideCoast({ coast }: Extract, box: Box): Shape {
  const chains = chained(coast);
  const open = chains.filter((chain) => !isClosed(chain));
  return { polygons: [...chains.filter(isClosed), ...closedRound(open, box)].map((ring) => [ring]) };
}

/** For a file of roads and boundaries alone. In a whole extract, no coast means that there is no sea. */
function landInsideNeighbourhoods({ boundaries, water, green }: Extract): Shape {
  const usable = water.length + green.length === 0 ? boundaries : [];
  return { polygons: usable.filter(({ level }) => level >= NEIGHBOURHOOD_LEVEL).flatMap(({ polygons }) => polygons) };
}

/** The land, from the best source that the file has. With none, all of `box` is land. */
export function landOf(extract: Extract, box: Box): Shape {
  function holdsTheRoads(land: Shape): boolean {
    const landAt = shapeIndex([land]);
    const atSea = extract.roads.filter(({ line }) => line().slice(0, 1).flatMap(landAt).length === 0);
    return atSea.length <= extract.roads.length * ROADS_AT_SEA;
  }
  const sources = [landInsideCoast(extract, box), landInsideNeighbourhoods(extract)];
  return sources.find(holdsTheRoads) ?? { polygons: [[cornersOf(box)]] };
}
