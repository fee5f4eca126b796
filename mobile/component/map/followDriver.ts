import type { Point } from '@moto/contract/common';
import type { RoadRoute } from '@moto/contract/geo';
import { pathMetres, pointAlong } from '@moto/contract/geometry';
import type { Fix } from '@moto/contract/jobs';
import { policy, SECOND } from '@moto/contract/policy';
import { observable, type Observable } from '@/utils/observable';
import { glide } from './glide';
import { locateOn, stretchOf, type Path } from './path';

/** Further from the route than this, the driver has taken another road. */
const OFF_ROUTE_M = 50;
const REROUTE_EVERY_MS = 10 * SECOND;

export interface Progress {
  fix: Fix | null;
  /** Along the road to the destination. Null until there is a route. */
  distanceM: number | null;
  etaS: number | null;
  /** What is left of the route, for a map to keep in view. */
  way: readonly Point[];
}

export interface Drawing {
  marker: Point | null;
  ahead: Point[];
  behind: Point[];
}

/** A moving driver. `progress` changes with each fix, `drawing` with each step of the marker. */
export interface FollowedDriver {
  progress: Observable<Progress>;
  drawing: Observable<Drawing>;
  moveTo: (fix: Fix) => void;
  headFor: (destination: Point | null) => void;
  stop: () => void;
}

export function followDriver(findRoute: (from: Point, to: Point) => Promise<RoadRoute>): FollowedDriver {
  const progress = observable<Progress>({ fix: null, distanceM: null, etaS: null, way: [] });
  const drawing = observable<Drawing>({ marker: null, ahead: [], behind: [] });
  let destination: Point | null = null;
  let route: (RoadRoute & { path: Path; lengthM: number }) | null = null;
  let askedAt = -Infinity;
  let stopGlide = (): void => undefined;

  function draw(marker: Point): void {
    if (!route) return drawing.set({ marker, ahead: [], behind: [] });
    const { alongM } = locateOn(route.path, marker);
    drawing.set({
      marker,
      ahead: [...stretchOf(route.path, alongM, Infinity)],
      behind: [...stretchOf(route.path, 0, alongM)],
    });
  }

  function report(fix: Fix): void {
    if (!route) return progress.set({ fix, distanceM: null, etaS: null, way: [] });
    const { alongM } = locateOn(route.path, fix);
    const left = 1 - alongM / (route.lengthM || 1);
    progress.set({
      fix,
      distanceM: Math.round(route.distanceM * left),
      etaS: Math.round(route.durationS * left),
      way: stretchOf(route.path, alongM, Infinity),
    });
  }

  /** Along the road where both ends are on it, otherwise straight. */
  function wayBetween(from: Point, to: Point): Path {
    if (!route) return [from, to];
    const [start, end] = [locateOn(route.path, from), locateOn(route.path, to)];
    const onRoute = Math.max(start.offM, end.offM) <= OFF_ROUTE_M && end.alongM >= start.alongM;
    return onRoute ? stretchOf(route.path, start.alongM, end.alongM) : [from, to];
  }

  async function rerouteIfOff(fix: Fix): Promise<void> {
    const to = destination;
    const onRoute = route && locateOn(route.path, fix).offM <= OFF_ROUTE_M;
    if (!to || onRoute || Date.now() - askedAt < REROUTE_EVERY_MS) return;
    askedAt = Date.now();
    // Without a route the marker still moves, and a later fix asks again.
    const found = await findRoute(fix, to).catch(() => null);
    if (!found || to !== destination) return;
    const path: Path = [found.points[0] ?? fix, ...found.points.slice(1)];
    route = { ...found, path, lengthM: pathMetres(path) };
    report(progress.get().fix ?? fix);
    draw(drawing.get().marker ?? fix);
  }

  function moveTo(fix: Fix): void {
    const last = progress.get().fix;
    const sinceMs = last ? Date.parse(fix.at) - Date.parse(last.at) : Infinity;
    if (sinceMs <= 0) return;
    report(fix);
    void rerouteIfOff(fix);
    stopGlide();
    const { marker } = drawing.get();
    if (!marker) return draw(fix);
    const way = wayBetween(marker, fix);
    const metres = pathMetres(way);
    if (metres > 0)
      stopGlide = glide(Math.min(sinceMs, policy.jobs.locationEveryMs), (share) =>
        draw(pointAlong(way, metres * share)),
      );
  }

  function headFor(to: Point | null): void {
    destination = to;
    route = null;
    askedAt = -Infinity;
    const { fix } = progress.get();
    if (!fix) return;
    report(fix);
    draw(drawing.get().marker ?? fix);
    void rerouteIfOff(fix);
  }

  return { progress, drawing, moveTo, headFor, stop: () => stopGlide() };
}
