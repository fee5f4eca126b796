export const KEY = 'a key for tests and benchmarks, 32 or more';

/** What `moto serve` needs beside a database and an SMS gateway. Every listener takes a free loopback port. */
export const baseSettings = {
  MOTO_KEY: KEY,
  MOTO_PORT: '0',
  MOTO_CALL_POOL: '+908500000001,+908500000002',
  MOTO_CALL_CENTRE: '+908500000000',
  MOTO_ROUTER_SECRET: 's'.repeat(32),
  MOTO_ROUTER_LISTEN: '127.0.0.1:0',
  LOG_LEVEL: 'warn',
};
