import { DrizzleQueryError } from 'drizzle-orm';
import { pino, type DestinationStream, type Logger } from 'pino';

/** An error's message can quote what a user sent (a query's parameters, a URL), so only its kind and place are kept. */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    query: error instanceof DrizzleQueryError ? error.query : undefined,
    frames: error.stack
      ?.replace(error.message, '')
      .split('\n')
      .filter((line) => line.startsWith('    at '))
      .map((line) => line.trim()),
    cause: error.cause === undefined ? undefined : describeError(error.cause),
  };
}

/** For the fields in which Fastify and its plugins log a request's address. */
const leftOut = (): undefined => undefined;

/** Logs hold user ids, and never numbers, tokens, coordinates, search text or bodies. */
export function createLog(level: string, destination?: DestinationStream): Logger {
  return pino(
    { level, base: null, serializers: { err: describeError, req: leftOut, res: leftOut, path: leftOut } },
    destination,
  );
}
