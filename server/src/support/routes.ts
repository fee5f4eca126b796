import type { Host } from '../platform/host';
import type { Platform } from '../platform/platform';

export const registerSupport: (host: Host, s: Platform) => void = () => undefined;
