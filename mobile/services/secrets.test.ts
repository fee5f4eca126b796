import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import { secrets } from './secrets';

test('a secret outlasts a restart and an upgrade, but not a reinstall', async () => {
  await AsyncStorage.clear();
  await secrets.setItem('session', 'token');
  expect(await secrets.getItem('session')).toBe('token');

  await AsyncStorage.clear();
  await AsyncStorage.setItem('what an earlier release stored', '{}');
  expect(await secrets.getItem('session')).toBe('token');

  await AsyncStorage.clear();
  expect(await secrets.getItem('session')).toBeNull();
  expect(await SecureStore.getItemAsync('session')).toBeNull();
});
