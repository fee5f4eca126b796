import { existsSync, readdirSync, readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { packageFile } from '../../server/src/platform/package-files';
import type { Stop } from './stops';

/** Read as text: the files themselves load only under Metro. */
function screensOf(feature: string): [name: string, path: string][] {
  const file = packageFile(`mobile/component/${feature}/screens.ts`);
  const source = existsSync(file) ? readFileSync(file, 'utf8') : '';
  return [...source.matchAll(/(\w+): screen\(\s*'([^']+)'/g)].map(([, name, path]) => [name!, path!]);
}

/** Home's two tabs, and every screen that a feature registers. */
export const screenPaths: Record<string, string> = {
  FoodTab: 'food',
  RideTab: 'ride',
  ...Object.fromEntries(readdirSync(packageFile('mobile/component')).flatMap(screensOf)),
};

export function linkTo({ screen, params }: Stop) {
  const query = new URLSearchParams(params);
  const path = screenPaths[screen]!.replace(/:(\w+)\??/g, (_, name: string) => {
    query.delete(name);
    return params![name]!;
  });
  return query.size ? `${path}?${query}` : path;
}

/** As the browser's Forward does, which spares starting the app again for each screen. */
export function follow(page: Page, link: string) {
  return page.evaluate(`history.pushState(null, '', '/app/${link}'); dispatchEvent(new PopStateEvent('popstate'))`);
}
