import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import subsetFont from 'subset-font';
import { appFolder, resolve } from './expo.mjs';

const vendor = '@expo/vector-icons/build/vendor/react-native-vector-icons';

/** The whole icon font is 211 KB gzipped. The web gets only the glyphs whose names are quoted in our source. */
export async function writeIconFont({ everyGlyph = false } = {}) {
  const glyphs = JSON.parse(readFileSync(resolve(`${vendor}/glyphmaps/Ionicons.json`), 'utf8'));
  const quoted = ['app', 'component']
    .flatMap((folder) =>
      readdirSync(join(appFolder, folder), { recursive: true }).map((file) => join(appFolder, folder, file)),
    )
    .filter((file) => /\.tsx?$/.test(file))
    .flatMap((file) => readFileSync(file, 'utf8').match(/(?<=['"])[a-z-]+(?=['"])/g) ?? [])
    .filter((word) => Object.hasOwn(glyphs, word));
  const used = everyGlyph ? Object.entries(glyphs) : quoted.map((name) => [name, glyphs[name]]);
  const letters = String.fromCodePoint(...used.map(([, code]) => code));
  const whole = readFileSync(resolve(`${vendor}/Fonts/Ionicons.ttf`));
  const folder = join(appFolder, 'assets/dist');
  mkdirSync(folder, { recursive: true });
  writeFileSync(join(folder, 'Ionicons.woff2'), await subsetFont(whole, letters, { targetFormat: 'woff2' }));
  writeFileSync(join(folder, 'Ionicons.json'), JSON.stringify(Object.fromEntries(used)));
}
