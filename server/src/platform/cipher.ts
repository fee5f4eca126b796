import { SECOND } from '@moto/contract/policy';
import { createKey, keyedHash, type Key } from './key';
import { Problem } from './problem';
import { SetupError } from './setup-error';

declare const contents: unique symbol;

/** Encrypted JSON that remembers its type. */
export type Sealed<Value> = Buffer & { readonly [contents]: Value };

/** A process that has a new key uses the old one for only this long after it last saw that no rotation had begun. */
export const OLD_KEY_LEASE_MS = 20 * SECOND;

/** What the database says about its keys. */
interface KeyState {
  keyCheck: string;
  nextKeyCheck: string | null;
  sealedHashingKey: Buffer | null;
}

/** Writes with the key that the database asks for, and reads with any key that it was given. */
export class Cipher {
  /** The key that the database is meant to end up with. */
  readonly newest: Key;
  private current: Key;
  /** The current key comes first. */
  private keys: Key[];
  private hashingKey: Buffer;
  private leaseEnd = Infinity;

  constructor(secret: string, newSecret?: string) {
    this.current = createKey(secret);
    this.newest = newSecret && newSecret !== secret ? createKey(newSecret) : this.current;
    this.keys = [...new Set([this.current, this.newest])];
    this.hashingKey = this.current.hashingKey;
  }

  get keyCheck(): string {
    return this.current.check;
  }

  get awaitsRotation(): boolean {
    return this.current !== this.newest;
  }

  /** `readAt` is `performance.now()` from before the state was read. */
  follow({ keyCheck, nextKeyCheck, sealedHashingKey }: KeyState, readAt: number): void {
    const [stored, wanted] = [keyCheck, nextKeyCheck ?? keyCheck].map((check) =>
      this.keys.find((key) => key.check === check),
    );
    if (!stored || !wanted) {
      throw new SetupError(
        nextKeyCheck
          ? 'This database is being moved to a new key. Set MOTO_KEY to the old key and MOTO_NEW_KEY to the new one, and finish "moto key rotate".'
          : 'This database was encrypted with another key. Set MOTO_KEY to the key it was made with, or last rotated to.',
      );
    }
    this.current = wanted;
    this.keys = [...new Set([wanted, ...this.keys])];
    this.hashingKey = sealedHashingKey ? this.openBytes(sealedHashingKey) : stored.hashingKey;
    this.leaseEnd = readAt + OLD_KEY_LEASE_MS;
  }

  private get writingKey(): Key {
    if (this.awaitsRotation && performance.now() > this.leaseEnd) throw new Problem('unavailable');
    return this.current;
  }

  sealBytes(plain: Uint8Array): Buffer {
    return this.writingKey.seal(plain);
  }

  openBytes(sealed: Buffer): Buffer {
    for (const key of this.keys) {
      const plain = key.open(sealed);
      if (plain) return plain;
    }
    throw new Error('No key opens this value');
  }

  seal<Value>(value: Value): Sealed<Value> {
    return this.sealBytes(Buffer.from(JSON.stringify(value))) as Sealed<Value>;
  }

  open<Value>(sealed: Sealed<Value>): Value {
    return JSON.parse(this.openBytes(sealed).toString()) as Value;
  }

  openOrNull<Value>(sealed: Sealed<Value> | null): Value | null {
    return sealed && this.open(sealed);
  }

  /** For finding a secret again without storing it. A rotation does not change it. */
  hash(purpose: string, value: string): string {
    return keyedHash(this.hashingKey, purpose, value);
  }

  /**
   * The form in which a phone number's hash is stored. Numbers are few enough to try, so after a rotation the hash is
   * masked from whoever has the old key. This and the next two methods take a hash in any of its forms.
   */
  mask(hash: string): string {
    return this.maskWith(this.writingKey, this.unmask(hash));
  }

  /** Every form in which the hash may be stored now. */
  masksOf(hash: string): string[] {
    const bare = this.unmask(hash);
    return this.keys.map((key) => this.maskWith(key, bare));
  }

  /** The form that never changes, for locks and comparisons. */
  unmask(hash: string): string {
    return this.keys.map((key) => key.unmask(hash)).find(Boolean) ?? hash;
  }

  /** What a rotation stores, so that the new key alone finds every hash again. */
  sealHashingKey(): Buffer {
    return this.newest.seal(this.hashingKey);
  }

  /** The first key made the hash, so a mask under it would add nothing. */
  private maskWith(key: Key, bare: string): string {
    return key.hashingKey.equals(this.hashingKey) ? bare : key.mask(bare);
  }
}
