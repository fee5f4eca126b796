import { createCipheriv, createHmac } from 'node:crypto';

// AES_CM_128_HMAC_SHA1_80 of RFC 3711, so that the leak search can read what an encrypted call carries.

const TAG_BYTES = 10;
/** These calls are too short for a sequence number to roll over. */
const ROLLOVERS = Buffer.alloc(4);

const aes = (key: Buffer, iv: Buffer, bytes: Buffer) => createCipheriv('aes-128-ctr', key, iv).update(bytes);

function sessionKeys(master: Buffer, firstLabel: number) {
  const [key, authKey, salt] = [16, 20, 14].map((length, offset) => {
    const iv = Buffer.concat([master.subarray(16)], 16);
    iv[7]! ^= firstLabel + offset;
    return aes(master.subarray(0, 16), iv, Buffer.alloc(length));
  }) as [Buffer, Buffer, Buffer];
  return {
    /** Encrypts or decrypts all but the header. */
    crypt(packet: Buffer, headerBytes: number, ssrc: number, index: number) {
      const iv = Buffer.alloc(16);
      iv.writeUInt32BE(ssrc, 4);
      iv.writeUIntBE(index, 8, 6);
      salt.forEach((byte, at) => (iv[at]! ^= byte));
      return Buffer.concat([packet.subarray(0, headerBytes), aes(key, iv, packet.subarray(headerBytes))]);
    },
    tag: (...parts: Buffer[]) =>
      createHmac('sha1', authKey).update(Buffer.concat(parts)).digest().subarray(0, TAG_BYTES),
  };
}

export type Srtp = ReturnType<typeof srtpWith>;

/** `master` is the key and salt of an SDP's `a=crypto` line. */
export function srtpWith(master: Buffer) {
  const [rtp, rtcp] = [sessionKeys(master, 0), sessionKeys(master, 3)];
  let reports = 0;
  function cryptRtp(packet: Buffer) {
    const headerBytes = packet[0]! & 0x10 ? 16 + 4 * packet.readUInt16BE(14) : 12;
    return rtp.crypt(packet, headerBytes, packet.readUInt32BE(8), packet.readUInt16BE(2));
  }
  return {
    sdpLine: `a=crypto:1 AES_CM_128_HMAC_SHA1_80 inline:${master.toString('base64')}`,
    sealRtp(packet: Buffer) {
      const sealed = cryptRtp(packet);
      return Buffer.concat([sealed, rtp.tag(sealed, ROLLOVERS)]);
    },
    sealRtcp(packet: Buffer) {
      const index = Buffer.alloc(4);
      index.writeUInt32BE(2 ** 31 + ++reports);
      const sealed = rtcp.crypt(packet, 8, packet.readUInt32BE(4), reports);
      return Buffer.concat([sealed, index, rtcp.tag(sealed, index)]);
    },
    openRtp: (packet: Buffer) => cryptRtp(packet.subarray(0, -TAG_BYTES)),
    openRtcp(packet: Buffer) {
      const end = packet.length - TAG_BYTES - 4;
      return rtcp.crypt(packet.subarray(0, end), 8, packet.readUInt32BE(4), packet.readUInt32BE(end) % 2 ** 31);
    },
  };
}
