import { limits } from '@moto/contract/limits';
import type { ImportReport } from '@moto/contract/menu-editing';
import type { ParsedRequestOf } from '@moto/contract/routes';
import type { Platform } from '../../platform/platform';
import { Problem } from '../../platform/problem';
import { changeMenu, menuRows, writeDishes } from '../menu';
import { readMenuFileInWorker } from './in-worker';
import type { MenuFile } from './menu-file';
import { planImport, type ImportPlan } from './plan';

type Choices = ParsedRequestOf<'POST /partner/menu/import'>['query'];

async function planFor(s: Platform, restaurantId: string, file: MenuFile): Promise<ImportPlan> {
  const menu = await menuRows(s, restaurantId);
  const plan = await planImport(restaurantId, menu, file);
  const added = plan.report.items.filter(({ action }) => action === 'add').length;
  if (menu.length + added > limits.menuFileRows) throw new Problem('menu_full');
  return plan;
}

/** All or nothing. Importing the same file again changes nothing more, so a retry is safe. */
export async function importMenu(
  s: Platform,
  restaurantId: string,
  bytes: Buffer,
  choices: Choices,
  withSaving?: (tx: Platform) => Promise<void>,
): Promise<ImportReport> {
  const file = await readMenuFileInWorker(bytes);
  if (choices.preview) return (await planFor(s, restaurantId, file)).report;
  return changeMenu(s, restaurantId, async (tx) => {
    const { report, writes, notInFile } = await planFor(tx, restaurantId, file);
    if (report.problems.length > 0 && !choices.skipProblems) {
      const fields = report.problems.map(({ row, code }) => ({ path: `row ${row}`, message: code }));
      throw new Problem('menu_file_has_problems', { fields });
    }
    const hidden = choices.hideOthers ? notInFile.map((dish) => ({ ...dish, available: false })) : [];
    await writeDishes(tx, [...writes, ...hidden]);
    await withSaving?.(tx);
    return report;
  });
}
