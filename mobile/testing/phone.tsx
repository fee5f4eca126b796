// Stand-ins for the phone's native modules, and the handles that a test steers them by.
import { Component, type ReactNode } from 'react';
import { View } from 'react-native';

export const KADIKOY = { lat: 40.985, lng: 29.026 };

type Listener = (state: object) => void;
const networkListeners = new Set<Listener>();

export const phone = {
  keychain: new Map<string, string>(),
  location: { ...KADIKOY, accuracyM: 20 } as { lat: number; lng: number; accuracyM: number } | 'denied' | 'off',
  /** How often the system has asked the user about location. */
  locationPrompts: 0,
  /** The notifications on show. */
  tray: [] as string[],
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
  requestForegroundPermissionsAsync() {
    if (phone.location === 'denied') phone.locationPrompts++;
    return permission();
  },
  async watchPositionAsync({ mayShowUserSettingsDialog = true }, onFix: Listener) {
    if (phone.location === 'off' && mayShowUserSettingsDialog) phone.locationPrompts++;
    if (typeof phone.location === 'string') throw new Error('Location services are off');
    const { lat, lng, accuracyM } = phone.location;
    onFix({ coords: { latitude: lat, longitude: lng, accuracy: accuracyM } });
    return { remove() {} };
  },
};

export const speaker = {
  playing: false,
  loop: false,
  play: () => void (speaker.playing = true),
  pause: () => void (speaker.playing = false),
};

export const audio = { useAudioPlayer: () => speaker, async setAudioModeAsync() {} };

export const notifications = {
  AndroidImportance: {},
  addNotificationResponseReceivedListener() {},
  async setNotificationChannelAsync() {},
  dismissAllNotificationsAsync: async () => void (phone.tray = []),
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
  Marker: class GoogleMarker extends Component {
    redraw() {}
    render() {
      return <View testID="marker" {...this.props} />;
    }
  },
  Polyline: shape('route'),
  Circle: shape('circle'),
};
