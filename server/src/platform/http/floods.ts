import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import { MINUTE, SECOND } from '@moto/contract/policy';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { LRUCache } from 'lru-cache';
import { tokenOf } from './caller';

/** An address gets more, because a carrier puts thousands of phones behind one. */
const REQUESTS = { perUser: 200, perAddress: 5000, windowMs: 10 * SECOND };
const REMEMBERED = 50_000;

/** One subscriber holds a whole IPv6 network, so that counts as one address. */
export const networkOf = ({ ip }: FastifyRequest): string => normalizeIP(ip);

/**
 * Counts a request before its token is looked up, so that a refused one costs the database nothing. A token that was
 * accepted lately counts against its user, and anything else against its address. This memory admits nobody.
 */
export async function limitFloods(http: FastifyInstance): Promise<void> {
  const owners = new LRUCache<string, string>({ max: REMEMBERED, ttl: MINUTE });
  const ownerOf = (request: FastifyRequest): string | undefined => owners.get(tokenOf(request) ?? '');

  http.addHook('onSend', (request, _reply, _payload, done) => {
    const token = tokenOf(request);
    if (token && request.caller) owners.set(token, request.caller.id);
    done();
  });
  await http.register(rateLimit, {
    keyGenerator: (request) => ownerOf(request) ?? networkOf(request),
    max: (request) => (ownerOf(request) ? REQUESTS.perUser : REQUESTS.perAddress),
    timeWindow: REQUESTS.windowMs,
    cache: REMEMBERED,
  });
}
