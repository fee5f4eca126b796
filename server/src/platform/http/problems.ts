import type { FastifyError, FastifyReply } from 'fastify';
import { failedWith, isOutage } from '../database/database';
import { Problem } from '../problem';

/** Fastify's own messages quote the request, so only their status is used. */
function problemFor(error: FastifyError): Problem | undefined {
  if (error instanceof Problem) return error;
  // What the request refers to was deleted under it, as when an order races the deletion of its account.
  if (failedWith(error, 'foreignKey')) return new Problem('not_found');
  const { statusCode = 500 } = error;
  if (statusCode === 413) return new Problem('too_large');
  if (statusCode === 429) return new Problem('too_many_requests');
  return statusCode < 500 ? new Problem('invalid_request') : undefined;
}

export function sendProblem(reply: FastifyReply, { body }: Problem): void {
  void reply.code(body.status).type('application/problem+json').send(body);
}

export function sendError(error: FastifyError, _request: unknown, reply: FastifyReply): void {
  const known = problemFor(error);
  if (!known) reply.log.error({ err: error, route: reply.request.routeOptions.url }, 'request failed');
  sendProblem(reply, known ?? new Problem(isOutage(error) ? 'unavailable' : 'server_error'));
}
