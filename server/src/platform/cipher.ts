import { createCipheriv, createDecipheriv, createHmac, hkdfSync, randomBytes } from 'node:crypto';

const NONCE_BYTES = 12;
const TAG_BYTES = 16;

declare const contents: unique symbol;

/** Encrypted JSON that remembers its type. */
export type Sealed<Value> = Buffer & { readonly [contents]: Value };

export interface Cipher {
  seal<Value>(value: Value): Sealed<Value>;
  open<Value>(sealed: Sealed<Value>): Value;
  sealBytes(plain: Uint8Array): Buffer;
  openBytes(sealed: Buffer): Buffer;
  /** For finding a secret again without storing it. Keyed, since phone numbers and codes are few enough to try. */
  hash(purpose: string, value: string): string;
}

/** AES-256-GCM and HMAC-SHA-256, each under its own key derived from the installation's. */
export function createCipher(key: string): Cipher {
  const derive = (use: string): Buffer => Buffer.from(hkdfSync('sha256', key, 'moto', use, 32));
  const sealingKey = derive('seal');
  const hashingKey = derive('hash');

  function sealBytes(plain: Uint8Array): Buffer {
    const nonce = randomBytes(NONCE_BYTES);
    const aes = createCipheriv('aes-256-gcm', sealingKey, nonce);
    return Buffer.concat([nonce, aes.update(plain), aes.final(), aes.getAuthTag()]);
  }

  function openBytes(sealed: Buffer): Buffer {
    const aes = createDecipheriv('aes-256-gcm', sealingKey, sealed.subarray(0, NONCE_BYTES));
    aes.setAuthTag(sealed.subarray(-TAG_BYTES));
    return Buffer.concat([aes.update(sealed.subarray(NONCE_BYTES, -TAG_BYTES)), aes.final()]);
  }

  return {
    sealBytes,
    openBytes,
    seal: <Value>(value: Value) => sealBytes(Buffer.from(JSON.stringify(value))) as Sealed<Value>,
    open: <Value>(sealed: Sealed<Value>) => JSON.parse(openBytes(sealed).toString()) as Value,
    hash: (purpose, value) => createHmac('sha256', hashingKey).update(`${purpose}:${value}`).digest('base64url'),
  };
}
