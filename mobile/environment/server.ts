import { configuredServerUrl } from './settings';

if (!configuredServerUrl) throw new Error("Set MOTO_SERVER_URL to the server's address, then build the app again.");

export const serverUrl = configuredServerUrl.replace(/\/$/, '');
