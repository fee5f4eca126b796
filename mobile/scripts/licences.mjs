import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { appFolder } from './expo.mjs';

const root = join(appFolder, '..');
const read = (...path) => readFileSync(join(...path), 'utf8');

/** Bundling strips the notices that these licences ask us to pass on. Packages with the same text share it. */
export function licenceTexts() {
  const namesByText = new Map([[read(appFolder, 'assets/NOTICE.md'), new Set(['Fluent Emoji', 'Ionicons'])]]);
  for (const [path, { dev, license }] of Object.entries(JSON.parse(read(root, 'package-lock.json')).packages)) {
    if (dev || !license || !path.includes('node_modules/') || !existsSync(join(root, path))) continue;
    const files = readdirSync(join(root, path), { withFileTypes: true }).filter(
      (file) => file.isFile() && /^(licen[cs]e|copying|notice)/i.test(file.name),
    );
    const text = files.map(({ name }) => read(root, path, name)).join('\n') || `${license}, with no licence file.\n`;
    namesByText.set(text, (namesByText.get(text) ?? new Set()).add(path.split('node_modules/').at(-1)));
  }
  return [...namesByText].map(([text, names]) => `===== ${[...names].join(', ')}\n\n${text}`).join('\n');
}
