import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { join } from 'node:path';

export const appFolder = join(import.meta.dirname, '..');
export const { resolve } = createRequire(import.meta.url);

/** Runs Expo's command line without letting it reach the network. */
export function expo(args, cwd = appFolder) {
  execFileSync(process.execPath, [resolve('expo/bin/cli'), ...args], {
    cwd,
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DEPENDENCY_VALIDATION: '1' },
  });
}

/** JavaScript only: Hermes's compiler does not run on every machine. */
export function bundleForPhones(folder, ...flags) {
  expo(['export', '--platform', 'ios', '--platform', 'android', '--no-bytecode', '--output-dir', folder, ...flags]);
}
