import type { ResponseOf } from '@moto/contract/routes';
import type { Host } from '../platform/host';
import { wholeList } from '../platform/paging';
import { transact, type Platform } from '../platform/platform';
import { orNotFound } from '../platform/problem';
import { addVersion, withdrawVersion } from '../tariff/changes';
import { loadVersions, tariffAt } from '../tariff/tariff';
import { recordChange } from './record';

export function registerTariffChanges({ api }: Host, s: Platform): void {
  async function tariffFrom(id: string): Promise<ResponseOf<'POST /desk/tariff'> | undefined> {
    const versions = await loadVersions(s);
    const startsAt = versions.find((version) => version.id === id)?.startsAt;
    return startsAt && { ...tariffAt(versions, startsAt), id, startsAt: startsAt.toISOString() };
  }

  api.route('GET /desk/tariff', async () =>
    wholeList(
      (await loadVersions(s)).reverse().map(({ id, startsAt, changes }) => ({
        id,
        changes,
        startsAt: startsAt.toISOString(),
        started: startsAt <= s.clock.now(),
      })),
    ),
  );
  api.creates('POST /desk/tariff', {
    async create({ caller, body }, id) {
      await transact(s, async (tx) => {
        await addVersion(tx, id, body);
        await recordChange(tx, caller.id, 'tariff.change', id);
      });
      return orNotFound(await tariffFrom(id));
    },
    replay: (_request, id) => tariffFrom(id),
  });
  api.route('DELETE /desk/tariff/:id', async ({ caller, params }) => {
    await transact(s, async (tx) => {
      await withdrawVersion(tx, params.id);
      await recordChange(tx, caller.id, 'tariff.withdraw', params.id);
    });
    return {};
  });
}
