import { defineConfig } from 'tsdown';

export default defineConfig({
  entry: { moto: 'server/src/cli/main.ts', 'menu-file-worker': 'server/src/restaurants/sheets/worker.ts' },
  fixedExtension: false,
  deps: { alwaysBundle: [/^@moto\//] },
});
