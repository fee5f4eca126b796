import type { Countries } from '../accounts/phones/parse';
import type { Platform } from '../platform/platform';
import type { CallSettings } from './settings';

export interface CallServices extends Platform {
  calls: CallSettings;
  countries: Countries;
}
