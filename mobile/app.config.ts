import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest, withEntitlementsPlist, withInfoPlist } from 'expo/config-plugins';

const LABEL = 'Moto';
const BRAND = '#F7CA21';
const appId = process.env.MOTO_APP_ID ?? 'org.example.moto';
const serverUrl = process.env.MOTO_SERVER_URL;
const mapsKey = process.env.MOTO_MAPS_KEY;
/** Each upload to a store needs a higher one than the last. */
const buildNumber = process.env.MOTO_BUILD_NUMBER ?? '1';
if (!/^[1-9]\d{0,8}$/.test(buildNumber)) throw new Error('MOTO_BUILD_NUMBER is a whole number of up to nine digits.');

const config: ExpoConfig = {
  name: LABEL,
  slug: 'moto',
  scheme: 'moto',
  version: '0.4.0',
  // Vite builds the web app.
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  locales: { tr: './i18n/permissions.tr.json' },
  ios: {
    bundleIdentifier: appId,
    buildNumber,
    supportsTablet: true,
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: appId,
    versionCode: Number(buildNumber),
    adaptiveIcon: { foregroundImage: './assets/splash.png', backgroundColor: BRAND },
  },
  experiments: { baseUrl: '/app' },
  extra: { serverUrl },
  plugins: [
    // Built with the iOS 27 SDK, an app without scenes stops at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 280, backgroundColor: BRAND }],
    ['expo-localization', { supportedLocales: ['tr', 'en'] }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: `${LABEL} uses your location to bring your order or your ride to where you are.`,
        locationAlwaysAndWhenInUsePermission: `While you are online as a driver, ${LABEL} shares your position so that jobs reach you.`,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: `${LABEL} uses the camera to photograph your documents, dishes or deliveries.`,
        photosPermission: `${LABEL} uploads only the pictures that you choose.`,
        microphonePermission: false,
      },
    ],
    ['expo-audio', { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['react-native-maps', { androidGoogleMapsApiKey: mapsKey, iosGoogleMapsApiKey: mapsKey }],
  ],
};

/** Checked when a native project is generated, since the web needs neither. */
function requirePhoneSettings(): void {
  if (!serverUrl || !mapsKey)
    throw new Error('Set MOTO_SERVER_URL and MOTO_MAPS_KEY: the app cannot start without them.');
}

withEntitlementsPlist(config, (ios) => {
  requirePhoneSettings();
  // Notifications are local, but expo-notifications always asks for the push entitlement.
  delete ios.modResults['aps-environment'];
  return ios;
});

withInfoPlist(config, (ios) => {
  // expo-task-manager always adds `fetch`, and our only task is the driver's position.
  ios.modResults.UIBackgroundModes = ['location'];
  return ios;
});

export default withAndroidManifest(config, (android) => {
  requirePhoneSettings();
  // A release build refuses plain HTTP, which is all that the demo on a local network speaks.
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(android.modResults);
  application.$['android:usesCleartextTraffic'] = serverUrl?.startsWith('http:') ? 'true' : 'false';
  return android;
});
