// Stand-ins for the phone's native modules, and the handles that a test steers them by.
import { Component, type ReactNode } from 'react';
import { View } from 'react-native';

export const KADIKOY = { lat: 40.985, lng: 29.026 };

type Listener = (state: object) => void;
const networkListeners = new Set<Listener>();

export const phone = {
  keychain: new Map<string, string>(),
  location: { ...KADIKOY, accuracyM: 20 } as { lat: number; lng: number; accuracyM: number } | 'denied' | 'off',
  setOnline(online: boolean) {
    networkListeners.forEach((listener) => listener({ isConnected: online, isInternetReachable: online }));
  },
};

export const netInfo = {
  configure() {},
  async refresh() {},
  addEventListener(listener: Listener) {
    networkListeners.add(listener);
    return () => networkListeners.delete(listener);
  },
};

export const secureStore = {
  getItemAsync: async (key: string) => phone.keychain.get(key) ?? null,
  setItemAsync: async (key: string, value: string) => void phone.keychain.set(key, value),
  deleteItemAsync: async (key: string) => void phone.keychain.delete(key),
};

const permission = async () => ({ granted: phone.location !== 'denied', canAskAgain: true });

export const location = {
  Accuracy: {},
  ActivityType: {},
  hasStartedLocationUpdatesAsync: async () => false,
  async startLocationUpdatesAsync() {},
  async stopLocationUpdatesAsync() {},
  getForegroundPermissionsAsync: permission,
  requestForegroundPermissionsAsync: permission,
  async watchPositionAsync(_: unknown, onFix: Listener) {
    if (typeof phone.location === 'string') throw new Error('Location services are off');
    const { lat, lng, accuracyM } = phone.location;
    onFix({ coords: { latitude: lat, longitude: lng, accuracy: accuracyM } });
    return { remove() {} };
  },
};

export const notifications = {
  AndroidImportance: {},
  addNotificationResponseReceivedListener() {},
  async setNotificationChannelAsync() {},
  requestPermissionsAsync: async () => ({ granted: false }),
};

const shape = (testID: string) =>
  function Shape(props: object) {
    return <View testID={testID} {...props} />;
  };

export const maps = {
  __esModule: true,
  default: class GoogleMap extends Component<{ children: ReactNode }> {
    render() {
      return <View testID="map" {...this.props} />;
    }
  },
  Marker: shape('marker'),
  Polyline: shape('route'),
  Circle: shape('circle'),
};
