import type { PersonalData } from '../platform/personal-data';
import { tariffVersions } from './tables';

export const tariffData: PersonalData = { tables: [{ table: tariffVersions, personal: false }] };
