import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import { SECOND } from '@moto/contract/policy';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { LRUCache } from 'lru-cache';
import { tokenOf } from './caller';

declare module 'fastify' {
  interface FastifyContextConfig {
    needsToken?: boolean;
  }
}

/** An address gets more, because a carrier puts thousands of phones behind one. */
const REQUESTS = { perUser: 200, perAddress: 5000, windowMs: 10 * SECOND };
const REMEMBERED = 50_000;

/**
 * Counts a request before its token is looked up, so that a refused one costs the database nothing. A token that was
 * accepted last time counts against its user, and anything else against its address.
 * This cache is never used to authenticate.
 */
export async function limitFloods(http: FastifyInstance): Promise<void> {
  const owners = new LRUCache<string, string>({ max: REMEMBERED });
  const ownerOf = (request: FastifyRequest): string | undefined =>
    request.routeOptions.config.needsToken ? owners.get(tokenOf(request) ?? '') : undefined;

  http.addHook('onSend', (request, reply, _payload, done) => {
    const token = tokenOf(request);
    if (token && request.caller) owners.set(token, request.caller.id);
    else if (token && reply.statusCode === 401) owners.delete(token);
    done();
  });
  await http.register(rateLimit, {
    // One subscriber holds a whole IPv6 network, which this makes one address.
    keyGenerator: (request) => ownerOf(request) ?? normalizeIP(request.ip),
    max: (request) => (ownerOf(request) ? REQUESTS.perUser : REQUESTS.perAddress),
    timeWindow: REQUESTS.windowMs,
    cache: REMEMBERED,
  });
}
