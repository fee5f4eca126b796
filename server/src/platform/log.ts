import { DrizzleQueryError } from 'drizzle-orm';
import { destination, pino, type DestinationStream, type Logger } from 'pino';

/** Lines wait to share a write, for this many bytes or milliseconds. Past `maxLength` they are dropped. */
const buffering = { sync: false, minLength: 8192, periodicFlush: 250, maxLength: 16_000_000 };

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

/** A log that cannot be written, as on a full disk, loses lines and does not stop the service. */
function standardOutput(): DestinationStream {
  const stream = destination(buffering);
  // Pino flushes when the process exits, and would retry a failing write for ever.
  return stream.on('error', () => (stream.flushSync = () => undefined));
}

/** Logs hold user ids, and never numbers, tokens, coordinates, search text or bodies. */
export function createLog(level: string, stream = standardOutput()): Logger {
  return pino(
    { level, base: null, serializers: { err: describeError, req: leftOut, res: leftOut, path: leftOut } },
    stream,
  );
}
