// Under jest, NativeWind ignores classes. Importing this file first makes it style views as it does on a phone.
import { execFileSync } from 'node:child_process';
import { Platform } from 'react-native';
import 'react-native-css-interop/dist/runtime/components';
import { injectData } from 'react-native-css-interop/dist/runtime/native/styles';

const compiler = require.resolve('../scripts/native-styles.mjs');
injectData(JSON.parse(execFileSync(process.execPath, [compiler, Platform.OS], { encoding: 'utf8' })));
