import { join } from 'node:path';
import { transformAsync } from '@babel/core';
import { getConfig } from 'expo/config';
import tailwind from 'tailwindcss';
import { defineConfig } from 'vite';

const root = import.meta.dirname;
const { name, scheme, experiments } = getConfig(root, { skipPlugins: true }).exp;
const endings = ['.tsx', '.ts', '.mjs', '.js', '.jsx'];

/** Reanimated learns from this Babel plugin which values an animated style reads. */
const worklets = {
  name: 'worklets',
  transform: {
    filter: { id: { include: /\.tsx?$/, exclude: /node_modules/ }, code: 'react-native-reanimated' },
    handler: (code, filename) =>
      transformAsync(code, {
        filename,
        configFile: false,
        sourceMaps: true,
        parserOpts: { plugins: ['typescript', 'jsx'] },
        plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
      }),
  },
};

/** Paper asks for the native animation driver, which a browser warns about, and for an icon font that we never draw. */
const paper = {
  name: 'paper',
  transform: {
    filter: { id: /node_modules\/react-native-paper\// },
    handler: (code) =>
      code
        .replace(/useNativeDriver: [^,\n]+/g, 'useNativeDriver: false')
        .replace(/require\('[^']*vector-icons[^']*'\)\.default/g, 'null'),
  },
};

/**
 * react-native-web inserts three rules for old Firefox and Edge, which Chromium refuses by throwing. A throw while the
 * script loads makes it parse the whole script again.
 */
const oldBrowserRules = {
  name: 'old-browser-rules',
  transform: {
    filter: { id: /react-native-web\/dist\/exports\/StyleSheet\/(dom|compiler)\/index\.js/ },
    handler: (code) =>
      code
        .replace(/['"]button::-moz-focus-inner[^'"]*['"],/, '')
        .replace(/selector \+ ['"](::-moz|:-ms-input)-placeholder['"] \+ \w+,/g, ''),
  },
};

/** A missing export fails the build, and this file of Expo's imports types as if they were values. */
const expoTypeImports = {
  name: 'expo-type-imports',
  enforce: 'pre',
  transform: {
    filter: { id: /expo-modules-core\/src\/ts-declarations\/global\.ts/ },
    handler: (code) => code.replace(/^import \{/gm, 'import type {'),
  },
};

export default defineConfig({
  root,
  base: `${experiments.baseUrl}/`,
  plugins: [worklets, paper, oldBrowserRules, expoTypeImports],
  // The warnings are all about how Expo's packages are written.
  logLevel: 'error',
  define: {
    __DEV__: false,
    global: 'globalThis',
    'typeof window': JSON.stringify('object'),
    'process.env.EXPO_OS': JSON.stringify('web'),
    'process.env.APP_MANIFEST': JSON.stringify({ name, scheme, experiments }),
    'import.meta.env.APP_NAME': JSON.stringify(name),
  },
  resolve: {
    extensions: [...endings.map((ending) => `.web${ending}`), ...endings, '.json'],
    alias: [
      { find: /^@\//, replacement: `${root}/` },
      // Written by scripts/icon-font.mjs.
      { find: /^.*\/Ionicons\.json$/, replacement: join(root, 'assets/dist/Ionicons.json') },
      // Its CommonJS build would keep all of react-native-web in the first download.
      { find: /^@shopify\/flash-list$/, replacement: '@shopify/flash-list/src/FlashList.ts' },
      { find: /^react-native$/, replacement: 'react-native-web' },
    ],
  },
  oxc: { jsx: { runtime: 'automatic', importSource: '@/web', development: false } },
  css: {
    postcss: { plugins: [tailwind()] },
  },
  build: {
    assetsDir: 'static',
    // These two show when the server cannot be reached to fetch them.
    assetsInlineLimit: (file) => /(offline|warning)\.webp$/.test(file),
    cssCodeSplit: false,
    reportCompressedSize: false,
    rolldownOptions: {
      // Expo's packages publish JSX in .js files.
      moduleTypes: { '.js': 'jsx' },
      output: { codeSplitting: { groups: [{ name: 'app', tags: ['$initial'] }] } },
    },
  },
});
