import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { publicPage } from '../platform/http/server';
import { orNotFound, Problem } from '../platform/problem';
import { CALLBACK_PATH, CHALLENGE_PATH, openChallenge, RETURN_PATH, returnUrlOf, takeCallback } from './challenges';
import type { PaymentServices } from './services';

const WEB_APP = '/app/';

/** The provider's page runs its own script, so it gets an origin of its own, with no access to the app's storage. */
const ISOLATED_PAGE = "sandbox allow-scripts allow-forms; frame-ancestors 'none'";

const byReference = z.object({ reference: z.string().regex(/^\w{1,64}$/) });
const challengeQuery = z.object({ returnUrl: z.url().max(500).optional() });

const referenceIn = ({ params }: FastifyRequest): string => orNotFound(byReference.safeParse(params).data).reference;
const fieldsOf = ({ query, body }: FastifyRequest): Record<string, unknown> => ({
  ...(query as object),
  ...(body as object),
});

/** It must lead into the app, so that nobody can use this server to forward people elsewhere. */
function returnUrlIn({ query, hostname }: FastifyRequest): string {
  const { returnUrl } = orNotFound(challengeQuery.safeParse(query).data, 'invalid_request');
  if (!returnUrl) return WEB_APP;
  const url = new URL(returnUrl);
  const leadsToApp = /^https?:$/.test(url.protocol) ? url.hostname === hostname : /^(moto|exp):$/.test(url.protocol);
  if (!leadsToApp) throw new Problem('invalid_request');
  return url.href;
}

/** The pages of 3-D Secure. A bank's browser and a provider's server reach them, so they take forms and no token. */
export function serveChallenges(http: FastifyInstance, s: PaymentServices): void {
  void http.register((pages, _options, done) => {
    pages.addContentTypeParser(
      'application/x-www-form-urlencoded',
      { parseAs: 'string' },
      (_request, body: string, parsed) => parsed(null, Object.fromEntries(new URLSearchParams(body))),
    );
    pages.get(`${CHALLENGE_PATH}/:reference`, publicPage, async (request, reply) => {
      const html = await openChallenge(s, referenceIn(request), returnUrlIn(request));
      reply.headers({ 'content-security-policy': ISOLATED_PAGE, 'cache-control': 'no-store' });
      return reply.type('text/html; charset=utf-8').send(html);
    });
    pages.route({
      ...publicPage,
      method: ['GET', 'POST'],
      url: `${RETURN_PATH}/:reference`,
      async handler(request, reply) {
        const returnUrl = await returnUrlOf(s, referenceIn(request));
        // The customer goes back to the app whatever happens, and its next request finds out the rest.
        await takeCallback(s, fieldsOf(request)).catch(() => false);
        return reply.redirect(returnUrl ?? WEB_APP, 303);
      },
    });
    // PayTR repeats its notice until the answer is exactly this.
    pages.post(CALLBACK_PATH, publicPage, async (request) => {
      if (!(await takeCallback(s, fieldsOf(request)))) throw new Problem('invalid_request');
      return 'OK';
    });
    done();
  });
}
