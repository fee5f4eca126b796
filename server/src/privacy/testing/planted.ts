import type { Route } from '@moto/contract/routes';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import type { App } from '../../app';
import { startServer, type TestServer } from '../../testing/server';

type Fault = (app: App) => void;

const around =
  (hook: 'preHandler' | 'onSend') =>
  (route: Route, statement: string): Fault =>
  ({ http, services }) =>
    void http.addHook(hook as 'preHandler', async ({ method, routeOptions }) => {
      if (`${method} ${routeOptions.url}` === route) await services.db.execute(sql.raw(statement));
    });

/** Faults that run a statement whenever a route is asked, as if its code did. */
export const beforeRoute = around('preHandler');
export const afterRoute = around('onSend');

/** A check that passes on the real server, and fails on an assertion under each planted fault. */
export function proof(name: string, check: (server: TestServer) => Promise<void>, faults: Record<string, Fault>) {
  test(name, async () => check(await startServer()));
  test.each(Object.entries(faults))('that check catches %s', async (_name, prepare) => {
    await expect(check(await startServer({ prepare }))).rejects.toMatchObject({ name: 'AssertionError' });
  });
}

/** The refusal's code, or `ok`. */
export const outcome = (request: Promise<Response>) =>
  request.then(async (response) => (response.ok ? 'ok' : ((await response.json()) as { code: string }).code));
