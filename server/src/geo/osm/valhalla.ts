import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { availableParallelism } from 'node:os';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import type { Actor } from '@valhallajs/valhallajs';
import { SetupError } from '../../platform/setup-error';

const MB = 1024 * 1024;
const MAX_BUILD_THREADS = 4;

/** Valhalla refuses to start without any of these keys, even those of services that are never called. */
function configFor(graphDir: string): Record<string, unknown> {
  return {
    logging: { type: '' },
    mjolnir: {
      tile_dir: graphDir,
      max_cache_size: 256 * MB,
      concurrency: Math.min(availableParallelism(), MAX_BUILD_THREADS),
      // With no database of countries, Valhalla would price every turn for traffic that keeps left.
      data_processing: { use_admin_db: false },
    },
    loki: {
      actions: ['route', 'trace_route'],
      use_connectivity: true,
      service_defaults: {
        radius: 0,
        minimum_reachability: 50,
        search_cutoff: 35_000,
        node_snap_tolerance: 5,
        street_side_tolerance: 5,
        street_side_max_distance: 1000,
        heading_tolerance: 60,
        mvt_min_zoom_road_class: [7, 7, 8, 11, 11, 12, 13, 14],
        mvt_cache_min_zoom: 11,
      },
    },
    thor: { source_to_target_algorithm: 'select_optimal' },
    meili: {
      mode: 'motorcycle',
      customizable: [],
      grid: { size: 500, cache_size: 100_240 },
      default: {
        sigma_z: 15,
        gps_accuracy: 20,
        beta: 3,
        search_radius: 60,
        max_search_radius: 100,
        max_route_distance_factor: 5,
        max_route_time_factor: 5,
        breakage_distance: 2000,
        interpolation_distance: 10,
        turn_penalty_factor: 200,
      },
    },
    service_limits: {
      motorcycle: { max_distance: 500_000, max_locations: 2, max_matrix_distance: 0, max_matrix_location_pairs: 0 },
      trace: {
        max_distance: 500_000,
        max_shape: 16_000,
        max_gps_accuracy: 100,
        max_search_radius: 100,
        max_alternates: 3,
        max_alternates_shape: 100,
      },
      isochrone: { max_contours: 1, max_time_contour: 1, max_distance_contour: 1, max_locations: 1, max_distance: 1 },
      skadi: { max_shape: 1, min_resample: 10 },
      allow_hard_exclusions: true,
      max_alternates: 0,
      max_exclude_locations: 0,
      max_exclude_polygons_length: 0,
      max_radius: 200,
      max_reachability: 100,
    },
  };
}

export async function loadValhalla(): Promise<typeof import('@valhallajs/valhallajs')> {
  try {
    return await import('@valhallajs/valhallajs');
  } catch (cause) {
    throw new SetupError(
      'Maps need the optional package @valhallajs/valhallajs, which could not be loaded. ' +
        'It runs on Linux and Apple silicon; install again without --omit=optional.',
      { cause },
    );
  }
}

export async function buildGraph(file: string, graphDir: string): Promise<void> {
  const packageDir = dirname(createRequire(import.meta.url).resolve('@valhallajs/valhallajs'));
  // The package's own launcher reports success when the builder is killed, so the builder is run directly.
  const builder = join(packageDir, process.platform, process.arch, 'valhalla_build_tiles');
  await promisify(execFile)(builder, ['--inline-config', JSON.stringify(configFor(graphDir)), file]).catch(
    (cause: unknown) => {
      throw new SetupError(`Valhalla could not build routes from ${file}. Is the disk or the memory full?`, { cause });
    },
  );
}

/** Valhalla's threads know an actor by its address, so one that was collected would lend its map to the next. */
const actors = new Map<string, Actor>();

export async function actorFor(graphDir: string): Promise<Actor> {
  const valhalla = await loadValhalla();
  const actor = actors.get(graphDir) ?? new valhalla.Actor(configFor(graphDir));
  actors.set(graphDir, actor);
  return actor;
}
