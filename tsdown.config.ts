import { defineConfig } from 'tsdown';

export default defineConfig({
  entry: { moto: 'server/src/cli/main.ts' },
  fixedExtension: false,
  deps: { alwaysBundle: [/^@moto\//] },
});
