import type { Host } from '../../platform/host';
import type { Platform } from '../../platform/platform';

export const registerApplications: (host: Host, s: Platform) => void = () => undefined;
