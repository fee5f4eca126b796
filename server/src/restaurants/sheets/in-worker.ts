import { inWorker } from '../../platform/worker-pool';
import type { exportMenu } from './export';
import type { readMenuFile } from './menu-file';

export const readMenuFileInWorker = inWorker<typeof readMenuFile>('readMenuFile', 'menu_file_too_large');

const writeMenuFile = inWorker<typeof exportMenu>('exportMenu', 'menu_file_too_large');

export function exportMenuInWorker(...[menu, choices]: Parameters<typeof exportMenu>): Promise<Uint8Array> {
  // The file holds no options, so they are not copied to the thread.
  const withoutOptions = menu.map((dish) => ({ ...dish, optionGroups: [] }));
  return writeMenuFile(withoutOptions, choices);
}
