import { defineConfig } from 'tsdown';

export default defineConfig({
  entry: { moto: 'server/src/cli/main.ts', worker: 'server/src/worker.ts' },
  fixedExtension: false,
  deps: { alwaysBundle: [/^@moto\//] },
});
