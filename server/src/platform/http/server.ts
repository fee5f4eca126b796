import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import swagger from '@fastify/swagger';
import websocket from '@fastify/websocket';
import { limits } from '@moto/contract/limits';
import { SECOND } from '@moto/contract/policy';
import { SOCKET_PROTOCOL } from '@moto/contract/socket';
import Fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { jsonSchemaTransform, serializerCompiler } from 'fastify-type-provider-zod';
import type { z } from 'zod';
import { Problem } from '../problem';
import { limitFloods } from './floods';
import { sendError, sendProblem } from './problems';
import { closePromptly } from './prompt-close';

declare module 'fastify' {
  interface FastifyContextConfig {
    declared?: true;
  }
}

/** Marks a route outside the contract, which answers everyone alike and holds nobody's data. */
export const publicPage = { config: { declared: true }, schema: { hide: true } } as const;

/** A sleeping phone never answers a closing frame, and would hold up a process that is stopping. */
const socketOptions = {
  maxPayload: limits.socketFrameBytes,
  handleProtocols: () => SOCKET_PROTOCOL,
  closeTimeout: SECOND,
};

const FIELDS_NAMED = 10;

/** The plugin's own validator would describe every wrong field, of which one body can hold thousands. */
function validatorCompiler({
  schema,
}: {
  schema: z.ZodType;
}): (data: unknown) => { value: unknown } | { error: Problem } {
  return (data) => {
    const { error, data: value } = schema.safeParse(data);
    if (!error) return { value };
    const fields = error.issues.slice(0, FIELDS_NAMED).map(({ path, message }) => ({ path: path.join('.'), message }));
    return { error: new Problem('invalid_request', { fields }) };
  };
}

/** Given at the start, they keep Fastify from loading its own, which is a tenth of our start-up time. */
const zodCompilers = { buildValidator: () => validatorCompiler, buildSerializer: () => serializerCompiler };

export interface HttpSettings {
  /** The addresses of proxies whose `X-Forwarded-For` is believed. */
  trustedProxies: string[];
  sentryDsn: string | null;
  /** Off in the demo, where one person may play every part as fast as they like. */
  limitsFloods: boolean;
}

/** Every wrong value costs a validation error, and a body has room for 32,000 of them. */
function hasTooManyValues(body: unknown): boolean {
  const values = [body];
  for (const value of values) {
    if (typeof value === 'object' && value !== null) values.push(...Object.values(value as Record<string, unknown>));
    if (values.length > limits.jsonValues) return true;
  }
  return false;
}

function parseJsonBodies(http: FastifyInstance): void {
  const parseJson = http.getDefaultJsonParser('error', 'error');
  http.addContentTypeParser('application/json', { parseAs: 'string' }, (request, text: string, done) => {
    // A step's body is optional, and some clients still label the empty body as JSON.
    if (text === '') return done(null, {});
    void parseJson(request, text, (error, body: unknown) =>
      done(error ?? (hasTooManyValues(body) ? new Problem('too_large') : null), body),
    );
  });
}

export async function createHttpServer(log: FastifyBaseLogger, settings: HttpSettings): Promise<FastifyInstance> {
  const http = Fastify({
    loggerInstance: log,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: limits.jsonBytes,
    trustProxy: settings.trustedProxies,
    requestTimeout: 120_000,
    frameworkErrors: sendError,
    schemaController: { compilersFactory: zodCompilers as object },
  });
  http.setErrorHandler(sendError).setNotFoundHandler((_request, reply) => sendProblem(reply, new Problem('not_found')));
  http.decorateRequest('caller');
  parseJsonBodies(http);
  closePromptly(http);

  http.addHook('onRoute', ({ method, url, config }) => {
    if (!config?.declared) throw new Error(`${String(method)} ${url} declares no roles and no view in the contract`);
  });
  // The route's pattern, never its address: a query string holds coordinates and search text.
  http.addHook('onResponse', ({ method, routeOptions, caller }, { statusCode, elapsedTime }, done) => {
    log.info({ method, route: routeOptions.url, statusCode, ms: Math.round(elapsedTime), userId: caller?.id });
    done();
  });

  await http.register(helmet, {
    // A card provider's form opens in a pop-up, which needs its opener to hand the token back.
    crossOriginOpenerPolicy: false,
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'", 'data:', 'blob:'],
        scriptSrc: ["'self'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        connectSrc: ["'self'", 'data:', 'blob:', ...(settings.sentryDsn ? [new URL(settings.sentryDsn).origin] : [])],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        frameAncestors: ["'none'"],
      },
    },
  });
  if (settings.limitsFloods) await limitFloods(http);
  await http.register(multipart);
  await http.register(websocket, { options: socketOptions, errorHandler: (_error, socket) => socket.terminate() });
  await http.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Moto', version: '1' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  // Anyone may ask for it and it is over a megabyte, so it is written out once.
  let document: Buffer | undefined;
  http.get('/openapi.json', publicPage, (_request, reply) =>
    reply.type('application/json; charset=utf-8').send((document ??= Buffer.from(JSON.stringify(http.swagger())))),
  );
  return http;
}
