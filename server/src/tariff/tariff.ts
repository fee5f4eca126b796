import { defaultTariff } from '@moto/contract/default-tariff';
import { SECOND } from '@moto/contract/policy';
import type { Tariff } from '@moto/contract/tariff';
import { GAP, type Bus } from '../platform/bus';
import type { Platform } from '../platform/platform';
import { tariffVersions, type TariffVersion } from './tables';

/** The bus topic on which a process tells the others that it added or withdrew a version. */
export const VERSIONS_CHANGED = 'tariff-versions';

/** This bounds the harm when a process dies between changing the tariff and saying so. */
const CACHED_MS = 5 * SECOND;

/** In the order in which they apply. */
export function loadVersions(s: Platform): Promise<TariffVersion[]> {
  return s.db.select().from(tariffVersions).orderBy(tariffVersions.startsAt, tariffVersions.seq);
}

export function tariffAt(versions: TariffVersion[], moment: Date): Tariff {
  return versions
    .filter(({ startsAt }) => startsAt <= moment)
    .reduce((tariff, { changes }) => ({ ...tariff, ...changes }), defaultTariff);
}

/** Keeps the versions in memory, so that a checkout needs no round trip for its prices. */
export class TariffCache {
  private cached: { versions: TariffVersion[]; until: number } | undefined;
  private changesHeard = 0;

  constructor(bus: Bus) {
    for (const topic of [VERSIONS_CHANGED, GAP]) {
      bus.subscribe(topic, () => {
        this.cached = undefined;
        this.changesHeard++;
      });
    }
  }

  async versions(s: Platform): Promise<TariffVersion[]> {
    const now = +s.clock.now();
    if (this.cached && now < this.cached.until) return this.cached.versions;
    const heardBefore = this.changesHeard;
    const versions = await loadVersions(s);
    if (heardBefore === this.changesHeard) this.cached = { versions, until: now + CACHED_MS };
    return versions;
  }
}

export interface TariffServices extends Platform {
  tariffs: TariffCache;
}

export async function currentTariff(s: TariffServices): Promise<Tariff> {
  return tariffAt(await s.tariffs.versions(s), s.clock.now());
}
