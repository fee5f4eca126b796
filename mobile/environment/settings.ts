import Constants from 'expo-constants';

/** Set in app.config.ts. */
export const appName = Constants.expoConfig?.name ?? '';
export const webBase = Constants.expoConfig?.experiments?.baseUrl ?? '';
export const configuredServerUrl = Constants.expoConfig?.extra?.serverUrl as string | undefined;
