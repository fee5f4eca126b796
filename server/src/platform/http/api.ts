import { hash, randomUUID } from 'node:crypto';
import type { Readable } from 'node:stream';
import { SECOND } from '@moto/contract/policy';
import { problem } from '@moto/contract/problems';
import type { RouteSpec } from '@moto/contract/route';
import { routes, type ParsedRequestOf, type ResponseOf, type Route, type Routes } from '@moto/contract/routes';
import type { FastifyContextConfig, FastifyInstance, FastifyReply, FastifyRequest, FastifySchema } from 'fastify';
import { z } from 'zod';
import type { Platform } from '../platform';
import { orNotFound, Problem } from '../problem';
import { tokenOf, type Authenticate, type Caller } from './caller';
import { encodedBody, EncodedJson, encodeJson } from './encoded-json';
import { FairShare, type RequestClass } from './fair-share';
import { createOnce, scopeKey } from './idempotency';
import type { Sockets } from './sockets';

export type ApiRequest<Key extends Route> = ParsedRequestOf<Key> & {
  caller: Routes[Key]['roles'] extends 'public' ? undefined : Caller;
  file: Routes[Key] extends { uploadBytes: number } ? { name: string; bytes: Buffer } : undefined;
  /** For setting headers. The body is what the handler returns. */
  reply: FastifyReply;
};

type Streamed<Key extends Route> = ResponseOf<Key> extends Uint8Array ? Readable : never;
type Answer<Key extends Route> = ResponseOf<Key> | EncodedJson<ResponseOf<Key>> | Streamed<Key>;
type Handler<Key extends Route> = (request: ApiRequest<Key>) => Answer<Key> | Promise<Answer<Key>>;
type CreatingRoute = { [Key in Route]: Routes[Key] extends { creates: true } ? Key : never }[Route];

interface CreatingHandlers<Key extends Route> {
  /** Must store the new thing under `id`, as its primary key. */
  create(request: ApiRequest<Key>, id: string): Promise<ResponseOf<Key>>;
  /** Today's view of the thing with this id, if it came to exist. */
  replay(request: ApiRequest<Key>, id: string): Promise<ResponseOf<Key> | undefined>;
}

/** A heavy answer's reader is dropped after taking nothing for this long. */
const STALLED_READER_MS = 15 * SECOND;

const idempotencyHeader = z.looseObject({ 'idempotency-key': z.string().min(1).max(200).optional() });

function schemaOf(spec: RouteSpec): FastifySchema {
  const answer =
    typeof spec.response === 'string' ? { content: { [spec.response]: { schema: z.file() } } } : spec.response;
  return {
    summary: spec.summary,
    description: `Roles: ${[spec.roles].flat().join(', ')}${spec.managersOnly ? ' (managers only)' : ''}.`,
    security: spec.roles === 'public' ? [] : [{ session: [] }],
    response: { [spec.creates ? 201 : 200]: answer, default: problem },
    ...(spec.params && { params: spec.params }),
    ...(spec.query && { querystring: spec.query }),
    ...(spec.body && { body: spec.body }),
    ...(spec.creates && { headers: idempotencyHeader }),
    ...(spec.uploadBytes && { consumes: ['multipart/form-data'] }),
  };
}

async function uploadOf(request: FastifyRequest, fileSize: number): Promise<{ name: string; bytes: Buffer }> {
  const malformed = (): undefined => undefined;
  const limits = { fileSize, files: 1, parts: 10 };
  const part = orNotFound(await request.file({ limits }).catch(malformed), 'invalid_request');
  const bytes = await part.toBuffer().catch(malformed);
  // `toBuffer` misses the limit when it falls in the last chunk, and hands over a file cut short.
  if (part.file.truncated) throw new Problem('too_large');
  return { name: part.filename, bytes: orNotFound(bytes, 'invalid_request') };
}

function classOf({ uploadBytes, heavy }: RouteSpec): RequestClass {
  if (uploadBytes) return 'upload';
  return heavy ? 'heavy' : 'ordinary';
}

/** Reads the upload, runs the handler, and gives what Fastify should send. */
async function respond<Key extends Route>(
  spec: RouteSpec,
  handler: Handler<Key>,
  reply: FastifyReply,
): Promise<unknown> {
  const { caller, params, query, body } = reply.request;
  const file = spec.uploadBytes === undefined ? undefined : await uploadOf(reply.request, spec.uploadBytes);
  const answer = await handler({ caller, params, query, body, file, reply } as unknown as ApiRequest<Key>);
  if (typeof spec.response === 'string') reply.type(spec.response);
  else if (answer instanceof EncodedJson) return encodedBody(reply, answer);
  else if (spec.heavy) return encodedBody(reply, await encodeJson(spec.response, answer));
  return answer;
}

/** The only way to add an API route: its roles, input and view all come from the contract. */
export class Api {
  private readonly fairShare = new FairShare();

  constructor(
    private readonly http: FastifyInstance,
    private readonly s: Platform,
    private readonly authenticate: Authenticate,
    private readonly sockets: Sockets,
  ) {}

  route<Key extends Exclude<Route, CreatingRoute>>(
    key: Key,
    handler: Handler<Key>,
    config?: FastifyContextConfig,
  ): void {
    this.add(key, handler, config);
  }

  creates<Key extends CreatingRoute>(key: Key, handlers: CreatingHandlers<Key>): void {
    this.add(key, (request) => {
      const { caller, headers, params, query, body } = request.reply.request;
      const header = headers['idempotency-key'];
      request.reply.code(201);
      if (typeof header !== 'string') return handlers.create(request, randomUUID());
      const upload = request.file ? [query, hash('sha256', request.file.bytes)] : [];
      return createOnce(this.s, scopeKey(caller?.id, key, header), [params, body, ...upload], {
        create: (id) => handlers.create(request, id),
        replay: (id) => handlers.replay(request, id),
      });
    });
  }

  private add<Key extends Route>(key: Key, handler: Handler<Key>, config?: FastifyContextConfig): void {
    const spec: RouteSpec = routes[key];
    const [method = '', url = ''] = key.split(' ');
    this.http.route({
      method,
      url,
      schema: schemaOf(spec),
      config: { ...config, declared: true, needsToken: spec.roles !== 'public' },
      // After the flood limit, and before the body is read.
      preParsing: async (request, reply) => {
        reply.header('cache-control', 'no-store');
        await this.admit(request, spec);
      },
      preValidation: (request, _reply, done) => {
        request.body ??= {};
        // A form sends its blank fields too.
        request.query = Object.fromEntries(Object.entries(request.query as object).filter(([, value]) => value !== ''));
        done();
      },
      handler: ({ caller }, reply) => {
        if (!caller) return respond(spec, handler, reply);
        return this.fairShare.run(caller.id, classOf(spec), async () => {
          const body = await respond(spec, handler, reply);
          if (!spec.heavy) return body;
          // A large answer takes memory until it has been read, so it keeps its user's turn until then.
          reply.raw.setTimeout(STALLED_READER_MS);
          return reply.send(body);
        });
      },
    });
  }

  private async admit(request: FastifyRequest, { roles, managersOnly }: RouteSpec): Promise<void> {
    if (roles === 'public') return;
    const token = orNotFound(tokenOf(request), 'not_signed_in');
    request.caller = orNotFound(await this.authenticate(token), 'not_signed_in');
    if (!roles.includes(request.caller.role)) throw new Problem('forbidden');
    if (managersOnly && !request.caller.manager) throw new Problem('forbidden');
    await this.sockets.framesHandled(request.caller.id);
  }
}
