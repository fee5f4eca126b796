import { pathMetres } from '@moto/contract/geometry';
import { SECOND } from '@moto/contract/policy';
import pTimeout from 'p-timeout';
import type { Logger } from 'pino';
import { Problem } from '../platform/problem';
import { createWorkQueue } from '../platform/work-queue';
import type { Geo } from './geo';
import { filteredTrack } from './track';

const ANSWER_WITHIN_MS = 5 * SECOND;

/** The same map, with a router that holds up nothing for long when it is flooded, fails or hangs. */
export function withGuardedRouter(geo: Geo, log: Logger): Geo {
  // The router works on Node's four shared threads, which must also read files and decode pictures.
  const queue = createWorkQueue({ running: 2, waiting: 200 });

  async function ask<Answer>(question: () => Promise<Answer>): Promise<Answer> {
    try {
      return await pTimeout(queue(question), { milliseconds: ANSWER_WITHIN_MS });
    } catch (err) {
      log.error({ err }, 'the router did not answer');
      throw err instanceof Problem ? err : new Problem('unavailable');
    }
  }

  return {
    ...geo,
    route: (...request) => ask(() => geo.route(...request)),
    // A ride must be able to end, so without the router it is measured along its own filtered track.
    trackMetres: (track) => ask(() => geo.trackMetres(track)).catch(() => Math.round(pathMetres(filteredTrack(track)))),
  };
}
