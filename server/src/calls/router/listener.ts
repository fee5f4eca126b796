import { createHash, timingSafeEqual } from 'node:crypto';
import formBody from '@fastify/formbody';
import { SECOND } from '@moto/contract/policy';
import { sql } from 'drizzle-orm';
import { fastify } from 'fastify';
import { z } from 'zod';
import { closePromptly } from '../../platform/http/prompt-close';
import { SetupError } from '../../platform/setup-error';
import { readNumber, writeNumber } from '../carrier-numbers';
import { recordAnswer } from '../queue';
import { recordEnd } from '../records';
import type { CallServices } from '../services';
import type { RouterSettings } from '../settings';
import { callOutcomes } from '../tables';
import { routeToCentre, type Wait } from './centre';
import type { Dial } from './dialling';
import { nextKitchenRing } from './kitchen-ring';
import { routeCall, type RingNobody } from './route-call';

const digest = (text: string): Buffer => createHash('sha256').update(text).digest();
const withSecret = z.object({ secret: z.string() });
const count = z.coerce.number().int().min(0);
const withKey = z.object({ key: z.string().optional() });
const aboutCall = z.object({ call: z.uuid() });
const callReport = aboutCall.extend({ outcome: z.enum(callOutcomes), seconds: count });

/**
 * What the bridge asks about each call: forms in, one line of text out (see telephony/asterisk/extensions.conf).
 * Answers hold real numbers, so this listens apart from the public API, and every request must carry the secret.
 */
export async function startCallRouter(
  s: CallServices,
  { router }: { router: RouterSettings },
): Promise<{ url: string; close(): Promise<void> }> {
  const [home] = s.countries;
  const number = z.string().transform((sent) => readNumber(sent, home));
  const question = withKey.extend({ from: number });
  const routeQuestion = question.extend({ dialled: number, pin: z.string().optional() });
  const centreQuestion = question.extend({ call: z.uuid().or(z.literal('')), rung: count.optional() });

  function answer(decision: Dial | RingNobody | Wait | string): string {
    if (typeof decision === 'string') return decision;
    if ('waitingId' in decision) return `wait:${decision.waitingId}`;
    if (!('number' in decision)) return `ring:${decision.callId}`;
    const dialled = writeNumber(decision.number, router.numberFormat, home);
    const shown = writeNumber(decision.shown, router.callerIdFormat ?? router.numberFormat, home);
    return ['dial', decision.callId, dialled, shown, decision.longestMs / SECOND].join(':');
  }

  const http = fastify({ bodyLimit: 1024, forceCloseConnections: 'idle' });
  closePromptly(http);
  await http.register(formBody);
  http.addHook('preHandler', async (request, reply) => {
    const secret = withSecret.safeParse(request.body).data?.secret ?? '';
    if (!timingSafeEqual(digest(secret), digest(router.secret))) await reply.code(401).send('refused');
  });
  http.setErrorHandler(async (err, _request, reply) => {
    s.log.error({ err }, 'the call router failed');
    await reply.code(err instanceof z.ZodError ? 400 : 500).send('error');
  });

  http.post('/route', async ({ body }) => {
    const decision = await routeCall(s, routeQuestion.parse(body));
    if (decision === 'not-ours') s.log.warn('a call arrived for a number that is not in MOTO_CALL_POOL');
    return answer(decision);
  });
  http.post('/centre', async ({ body }) => {
    const { call, ...asked } = centreQuestion.parse(body);
    return answer(await routeToCentre(s, { ...asked, callId: call }));
  });
  http.post('/kitchen', async ({ body }) => answer(await nextKitchenRing(s, withKey.parse(body).key)));
  http.post('/answered', async ({ body }) => {
    await recordAnswer(s, aboutCall.parse(body).call);
    return 'ok';
  });
  http.post('/ended', async ({ body }) => {
    const { call, ...ending } = callReport.parse(body);
    await recordEnd(s, call, ending);
    return 'ok';
  });
  http.post('/health', async () => {
    await s.db.execute(sql`select 1`);
    return 'ok';
  });

  const url = await http.listen(router.listen).catch((cause: unknown) => {
    throw new SetupError(`The call router cannot listen on MOTO_ROUTER_LISTEN: ${String(cause)}`);
  });
  return { url, close: () => http.close() };
}
