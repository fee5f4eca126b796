import type { PersonalData } from '../platform/personal-data';
import { servicePause, tariffVersions } from './tables';

export const tariffData: PersonalData = {
  tables: [
    { table: tariffVersions, personal: false },
    { table: servicePause, personal: false },
  ],
};
