// node scripts/native-styles.mjs PLATFORM: prints the styles that Metro would compile for that phone, as JSON.
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { appFolder } from './expo.mjs';

const require = createRequire(import.meta.url);
const { cssToReactNativeRuntimeOptions } = require('nativewind/dist/metro/common');
const { tailwindCli } = require('nativewind/dist/metro/tailwind');
const { cssToReactNativeRuntime } = require('react-native-css-interop/dist/css-to-rn');

process.chdir(appFolder);
const css = await tailwindCli(() => undefined).getCSSForPlatform({
  platform: process.argv[2],
  input: join(appFolder, 'global.css'),
  browserslist: 'last 1 version',
  browserslistEnv: 'native',
});
process.stdout.write(
  JSON.stringify(cssToReactNativeRuntime(css, { ...cssToReactNativeRuntimeOptions, inlineRem: 16 })),
);
