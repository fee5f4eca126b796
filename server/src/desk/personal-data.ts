import type { PersonalData } from '../platform/personal-data';
import { agentActions } from './tables';

export const deskData: PersonalData = {
  tables: [
    {
      table: agentActions,
      exported: { never: 'It is the operator’s record of its agents.' },
      erased: { never: 'It holds only ids, which name nobody once the account has gone.' },
      aged: 'kept',
    },
  ],
};
