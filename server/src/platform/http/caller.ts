import type { Role } from '@moto/contract/route';

export interface Caller {
  id: string;
  role: Role;
  sessionHash: string;
}

export type Authenticate = (token: string) => Promise<Caller | undefined>;
