import { createCipheriv, createDecipheriv, createHmac, hkdfSync, randomBytes } from 'node:crypto';

const NONCE_BYTES = 12;
const TAG_BYTES = 16;
/** The initial value of AES key wrap (RFC 3394). */
const WRAP_IV = Buffer.alloc(8, 0xa6);

/** One of the operator's keys. What another key made opens and unmasks as undefined. */
export interface Key {
  /** Names the key without revealing it. */
  check: string;
  hashingKey: Buffer;
  seal(plain: Uint8Array): Buffer;
  open(sealed: Buffer): Buffer | undefined;
  /** Encrypts a hash to the same text every time, so that it can still be looked up. */
  mask(hash: string): string;
  unmask(masked: string): string | undefined;
}

export function keyedHash(hashingKey: Buffer, purpose: string, value: string): string {
  return createHmac('sha256', hashingKey).update(`${purpose}:${value}`).digest('base64url');
}

/** AES-256-GCM, HMAC-SHA-256 and AES key wrap, each under its own key derived from the secret. */
export function createKey(secret: string): Key {
  const derive = (use: string): Buffer => Buffer.from(hkdfSync('sha256', secret, 'moto', use, 32));
  const sealingKey = derive('seal');
  const hashingKey = derive('hash');
  const maskingKey = derive('mask');
  const check = keyedHash(hashingKey, 'key', 'check');
  const maskPrefix = `${check.slice(0, 8)}.`;
  return {
    check,
    hashingKey,
    seal(plain) {
      const nonce = randomBytes(NONCE_BYTES);
      const aes = createCipheriv('aes-256-gcm', sealingKey, nonce);
      return Buffer.concat([nonce, aes.update(plain), aes.final(), aes.getAuthTag()]);
    },
    open(sealed) {
      try {
        const aes = createDecipheriv('aes-256-gcm', sealingKey, sealed.subarray(0, NONCE_BYTES));
        aes.setAuthTag(sealed.subarray(-TAG_BYTES));
        return Buffer.concat([aes.update(sealed.subarray(NONCE_BYTES, -TAG_BYTES)), aes.final()]);
      } catch {
        return undefined;
      }
    },
    mask(hash) {
      const aes = createCipheriv('id-aes256-wrap', maskingKey, WRAP_IV);
      return maskPrefix + Buffer.concat([aes.update(hash, 'base64url'), aes.final()]).toString('base64url');
    },
    unmask(masked) {
      if (!masked.startsWith(maskPrefix)) return undefined;
      const aes = createDecipheriv('id-aes256-wrap', maskingKey, WRAP_IV);
      const wrapped = masked.slice(maskPrefix.length);
      return Buffer.concat([aes.update(wrapped, 'base64url'), aes.final()]).toString('base64url');
    },
  };
}
