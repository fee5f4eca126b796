import fc from 'fast-check';
import { afterEach } from 'vitest';
import { closeServers } from './server';

fc.configureGlobal({ seed: Number(process.env.TEST_SEED ?? 2027) });
afterEach(closeServers);
