import { DAY, HOUR } from '@moto/contract/policy';
import type { MyData } from '@moto/contract/privacy';
import type { PgTable } from 'drizzle-orm/pg-core';
import { forgetOldKeys } from './http/idempotency';
import type { Platform } from './platform';
import { dueWork, idempotencyKeys, installation, pictures } from './tables';

/** What outlives an account, under its number's hash or a seal, ends this long after the account's last use. */
export const KEPT_AFTER_LEAVING_MS = 730 * DAY;

/** The reason why a table is left out of the export, or outlives an account. */
interface Exemption {
  never: string;
}

export type TableDeclaration =
  | { table: PgTable; personal: false }
  | {
      table: PgTable;
      /** The part of the export that shows it. */
      exported: keyof MyData | Exemption;
      /** `cascade`: foreign keys delete its rows with the user's. `erase`: the feature's `erase` deals with them. */
      erased: 'cascade' | 'erase' | Exemption;
      /** `expire`: the feature's `expire` removes what is old. `kept`: time alone removes nothing. */
      aged: 'expire' | 'kept';
    };

export interface AccountRef {
  userId: string;
  /** The keyed hash of the account's number. What must outlive the account is kept under it. */
  phoneHash: string;
}

/**
 * What a feature holds about people, and how it is exported, erased and aged. Each feature with tables has one, in
 * its `personal-data.ts`, and `privacy/features.ts` lists them. A feature writes only to its own tables here.
 */
export interface PersonalData<Services extends Platform = Platform> {
  tables: readonly TableDeclaration[];
  /** Uses the views of the user's own screens, so that it holds nothing more. `earlier` is the export so far. */
  export?: (s: Services, userId: string, earlier: Partial<MyData>) => Promise<Partial<MyData>>;
  /** Throws a `Problem` while the account may not go. It runs before any feature's `erase`. */
  assertErasable?: (tx: Services, userId: string) => Promise<void>;
  /** Runs before the features that this one imports, so their rows still name the user. */
  erase?: (tx: Services, account: AccountRef) => Promise<void>;
  /** Gives a new account, or one that has just changed its number, what `erase` kept under its number's hash. */
  restore?: (tx: Platform, account: AccountRef) => Promise<void>;
  expire?: { everyMs: number; run: (s: Services) => Promise<void> };
}

export const platformData: PersonalData = {
  tables: [
    {
      table: installation,
      exported: { never: 'Its only sealed value is a key.' },
      erased: { never: 'It names nobody.' },
      aged: 'kept',
    },
    { table: dueWork, personal: false },
    {
      table: idempotencyKeys,
      exported: { never: 'It holds only keyed hashes and ids.' },
      erased: { never: 'Its rows cannot be found by user, and last 90 days.' },
      aged: 'expire',
    },
    {
      table: pictures,
      exported: 'driving',
      erased: { never: 'The feature that stored a picture deletes it.' },
      aged: 'kept',
    },
  ],
  expire: { everyMs: HOUR, run: forgetOldKeys },
};
