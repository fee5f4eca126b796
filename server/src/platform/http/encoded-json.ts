import { createHash } from 'node:crypto';
import { Readable } from 'node:stream';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import { mapInSlices } from '../in-slices';

const CHUNK_BYTES = 64 * 1024;

/** A value that has passed through its view and been written as JSON. It can be kept, and sent any number of times. */
// eslint-disable-next-line @typescript-eslint/no-unnecessary-type-parameters -- A route may send only its own view.
export class EncodedJson<Value> {
  /** This ties the bytes to their type, and does not exist at run time. */
  declare readonly encodes: Value;

  constructor(
    readonly chunks: readonly Buffer[],
    /** It differs whenever the JSON does. */
    readonly digest: string,
  ) {}

  get byteLength(): number {
    return this.chunks.reduce((sum, chunk) => sum + chunk.length, 0);
  }
}

/** A view's value, any of whose fields may have been encoded already. */
type Encodable<Value> = Value | { [Field in keyof Value]: Value[Field] | EncodedJson<Value[Field]> };

/**
 * Gives the JSON that a route's serializer would give. Long lists are written in slices, and a field that is encoded
 * already is shared instead of being written again.
 */
export async function encodeJson<Value>(
  view: z.ZodType<Value>,
  value: NoInfer<Encodable<Value>>,
): Promise<EncodedJson<Value>> {
  const chunks: Buffer[] = [];
  const hash = createHash('sha256');
  let pending = '';

  function flush(): void {
    const chunk = Buffer.from(pending);
    chunks.push(chunk);
    hash.update(chunk);
    pending = '';
  }

  function writeWhole(schema: z.core.$ZodType, part: unknown): void {
    pending += JSON.stringify(z.encode(schema, part));
  }

  async function writeList(item: z.core.$ZodType, list: unknown[]): Promise<void> {
    pending += '[';
    await mapInSlices(list.entries(), ([index, entry]) => {
      if (index > 0) pending += ',';
      writeWhole(item, entry);
      if (pending.length > CHUNK_BYTES) flush();
    });
    pending += ']';
  }

  async function writeObject(shape: z.ZodRawShape, fields: Record<string, unknown>): Promise<void> {
    let separator = '';
    pending += '{';
    for (const [name, schema] of Object.entries(shape)) {
      const field = fields[name];
      if (field === undefined && schema instanceof z.ZodOptional) continue;
      pending += `${separator}${JSON.stringify(name)}:`;
      separator = ',';
      if (typeof field === 'object' && field !== null) await write(schema, field);
      else writeWhole(schema, field);
    }
    pending += '}';
  }

  async function write(schema: z.core.$ZodType, part: unknown): Promise<void> {
    if (part instanceof EncodedJson) {
      flush();
      chunks.push(...part.chunks);
      hash.update(part.digest);
    } else if (schema instanceof z.ZodNullable && part !== null) await write(schema.unwrap(), part);
    else if (schema instanceof z.ZodArray) await writeList(schema.element, part as unknown[]);
    else if (schema instanceof z.ZodObject) await writeObject(schema.shape, part as Record<string, unknown>);
    else writeWhole(schema, part);
  }

  await write(view, value);
  flush();
  return new EncodedJson(chunks, hash.digest('base64url'));
}

/** Sets the reply's headers and gives its body. A GET whose caller has this very answer gets 304 and no body. */
export function encodedBody(reply: FastifyReply, json: EncodedJson<unknown>): Buffer | Readable | string {
  const { method, headers } = reply.request;
  if (method === 'GET') {
    reply.header('etag', `W/"${json.digest}"`);
    // A proxy that compresses may add a suffix to the tag.
    if (headers['if-none-match']?.includes(json.digest)) {
      reply.code(304);
      return '';
    }
  }
  const { chunks, byteLength } = json;
  reply.type('application/json; charset=utf-8').header('content-length', byteLength);
  // A stream shares a large answer's chunks among all its readers, where joining them would copy it for each.
  return byteLength > CHUNK_BYTES ? Readable.from(chunks) : Buffer.concat(chunks);
}
