import { DAY } from '@moto/contract/policy';
import { eq } from 'drizzle-orm';
import type { PersonalData } from '../platform/personal-data';
import { blocksBy } from './blocks';
import { forgetDepartures, noteDeparture, noteReturn } from './departed';
import { ratingsBy } from './ratings';
import { departedDrivers, driverBlocks, ratings } from './tables';

export const feedbackData: PersonalData = {
  tables: [
    { table: ratings, exported: 'ratingsGiven', erased: 'erase', aged: 'kept' },
    { table: driverBlocks, exported: 'blocks', erased: 'cascade', aged: 'expire' },
    {
      table: departedDrivers,
      exported: { never: 'A driver learns nothing of feedback.' },
      erased: { never: 'It exists so that leaving escapes no block or suspension.' },
      aged: 'expire',
    },
  ],
  export: async (s, userId) => ({ ratingsGiven: await ratingsBy(s, userId), blocks: await blocksBy(s, userId) }),
  async erase(tx, { userId, phoneHash }) {
    await noteDeparture(tx, userId, phoneHash);
    await tx.db
      .update(ratings)
      .set({ comment: tx.cipher.seal('') })
      .where(eq(ratings.customerId, userId));
  },
  restore: (tx, { userId, phoneHash }) => noteReturn(tx, userId, phoneHash),
  expire: { everyMs: DAY, run: forgetDepartures },
};
