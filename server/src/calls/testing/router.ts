import { onTestFinished } from 'vitest';
import { startServer, type TestOptions } from '../../testing/server';
import type { TestUser } from '../../testing/user';
import { startCallRouter } from '../router/listener';
import type { RouterSettings } from '../settings';

export const secret = 's'.repeat(32);

/** A server with its call router, and a way to ask that as Asterisk does. */
export async function startWithRouter(formats: Partial<RouterSettings> = {}, options: TestOptions = {}) {
  const server = await startServer(options);
  const listen = { host: '127.0.0.1', port: 0 };
  const router = await startCallRouter(server.s, { router: { listen, secret, numberFormat: 'plus', ...formats } });
  onTestFinished(() => router.close());
  async function ask(path: string, form: Record<string, string> = {}) {
    const body = new URLSearchParams({ secret, ...form });
    return (await fetch(`${router.url}/${path}`, { method: 'POST', body })).text();
  }
  return { server, ask };
}

export const setDuty = (agent: TestUser, onDuty: boolean) => agent.call('PUT /calls/duty', { body: { onDuty } });
/** One part of a router's answer, or all of an answer that has no parts. */
export const field = (answer: string, index: number) => answer.split(':')[index] ?? answer;
