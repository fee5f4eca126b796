// Usage: bundle-native.mjs FOLDER [flags for expo export]. Hermes's compiler is left out: it has no Arm Linux build.
import { expo } from './expo.mjs';

const [folder, ...flags] = process.argv.slice(2);
expo(['export', '--platform', 'ios', '--platform', 'android', '--no-bytecode', '--output-dir', folder, ...flags]);
