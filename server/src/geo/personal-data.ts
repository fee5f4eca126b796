import type { PersonalData } from '../platform/personal-data';
import { roadSpeeds } from './tables';

export const geoData: PersonalData = { tables: [{ table: roadSpeeds, personal: false }] };
