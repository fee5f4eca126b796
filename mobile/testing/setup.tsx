/* eslint-disable @typescript-eslint/no-require-imports -- a mock's factory runs before any import */
import { configure } from '@testing-library/react-native';
import { Platform, ReactNativeVersion } from 'react-native';
import 'react-native-gesture-handler/jestSetup';
import { setUpTests } from 'react-native-reanimated';

setUpTests();

// The preset claims version 1000, for which libraries take other paths than they do on a phone.
Object.assign(Platform.constants.reactNativeVersion, ReactNativeVersion);

// Node has these, and a phone does not.
Reflect.deleteProperty(globalThis, 'MessageEvent');
for (const name of ['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter']) Reflect.deleteProperty(Intl, name);

// The first screen of a file compiles the app, which is slow on a busy machine.
configure({ asyncUtilTimeout: 120_000 });

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => require('./phone').netInfo);
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('expo-secure-store', () => require('./phone').secureStore);
jest.mock('expo-audio', () => require('./phone').audio);
jest.mock('expo-battery', () => require('./phone').battery);
jest.mock('expo-location', () => require('./phone').location);
jest.mock('expo-notifications', () => require('./phone').notifications);
jest.mock('react-native-maps', () => require('./phone').maps);
jest.mock('expo-constants', () => ({
  __esModule: true,
  ExecutionEnvironment: { Bare: 'bare' },
  default: {
    executionEnvironment: 'bare',
    expoConfig: {
      name: 'Moto',
      scheme: 'moto',
      experiments: { baseUrl: '/app' },
      extra: { serverUrl: 'http://moto.test' },
    },
  },
}));

// React reports a crash or a bad prop by logging it. Updates outside act() are how a real socket and timers behave.
let logged: string[] = [];
beforeEach(() => {
  logged = [];
  jest.spyOn(console, 'error').mockImplementation((...parts) => void logged.push(parts.map(String).join(' ')));
});
afterEach(() => expect(logged.filter((line) => !line.includes('act(...)'))).toEqual([]));
