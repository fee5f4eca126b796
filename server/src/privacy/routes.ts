import type { Host } from '../platform/host';
import type { Platform } from '../platform/platform';

export const registerPrivacy: (host: Host, s: Platform) => void = () => undefined;
