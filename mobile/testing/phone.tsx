// Stand-ins for the phone's native modules, and the handles that a test steers them by.
import { Component, type ReactNode } from 'react';
import { Platform, View } from 'react-native';

export const KADIKOY = { lat: 40.985, lng: 29.026 };

type Listener = (state: object) => void;
const networkListeners = new Set<Listener>();
const watches = new Set<{ report: (takenAt: number) => void; onError?: (reason: string) => void }>();

export const phone = {
  keychain: new Map<string, string>(),
  location: { ...KADIKOY, accuracyM: 20 } as { lat: number; lng: number; accuracyM: number } | 'denied' | 'off',
  /** How often the system has asked the user about location. */
  locationPrompts: 0,
  /** The notifications on show. */
  tray: [] as string[],
  /** The user allows only an approximate location. */
  approximate: false,
  batteryOptimised: false,
  /** Android's watches only fall silent. Those of iOS report an error, and never report a fix again. */
  switchLocationOff() {
    phone.location = 'off';
    if (Platform.OS !== 'ios') return;
    watches.forEach(({ onError }) => onError?.('Location is unavailable'));
    watches.clear();
  },
  moveTo(place: { lat: number; lng: number }, takenAt = Date.now()) {
    phone.location = { ...place, accuracyM: 20 };
    watches.forEach(({ report }) => report(takenAt));
  },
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

const permission = async () => ({
  granted: phone.location !== 'denied',
  canAskAgain: true,
  ...(Platform.OS === 'ios'
    ? { ios: { accuracy: phone.approximate ? 'reduced' : 'full' } }
    : { android: { accuracy: phone.approximate ? 'coarse' : 'fine' } }),
});

export const battery = {
  isBatteryOptimizationEnabledAsync: async () => Platform.OS === 'android' && phone.batteryOptimised,
};

export const location = {
  Accuracy: {},
  ActivityType: {},
  hasStartedLocationUpdatesAsync: async () => false,
  async startLocationUpdatesAsync() {},
  async stopLocationUpdatesAsync() {},
  hasServicesEnabledAsync: async () => phone.location !== 'off',
  getForegroundPermissionsAsync: permission,
  requestForegroundPermissionsAsync() {
    if (phone.location === 'denied') phone.locationPrompts++;
    return permission();
  },
  async watchPositionAsync({ mayShowUserSettingsDialog = true }, onFix: Listener, onError?: (reason: string) => void) {
    if (phone.location === 'off' && mayShowUserSettingsDialog) phone.locationPrompts++;
    if (typeof phone.location === 'string') throw new Error('Location services are off');
    function report(timestamp: number) {
      if (typeof phone.location === 'string') return;
      const { lat, lng, accuracyM } = phone.location;
      onFix({ coords: { latitude: lat, longitude: lng, accuracy: accuracyM }, timestamp });
    }
    const watch = { report, onError };
    watches.add(watch);
    report(Date.now());
    return { remove: () => void watches.delete(watch) };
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
  async cancelScheduledNotificationAsync() {},
  getPermissionsAsync: async () => ({ granted: false }),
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
