import { randomBytes, randomInt } from 'node:crypto';
import { createSocket } from 'node:dgram';
import type { LinkOptions } from './sip';
import { srtpWith, type Srtp } from './srtp';

const FRAME = 160;
const PCMA = 8;
const KEYS = 101;
let opened = 0;

/** One A-law byte held for a whole frame. Each voice and prompt in these tests has its own. */
export type Sound = number;

const u32 = (value: number) => Buffer.from((value >>> 0).toString(16).padStart(8, '0'), 'hex');

/** With its length in 32-bit words at bytes 2 and 3, as RTP extensions and RTCP packets have it. */
function sized(first: number, second: number, ...parts: Buffer[]) {
  const content = Buffer.concat(parts);
  const words = Math.ceil(content.length / 4);
  return Buffer.concat([Buffer.from([first, second, words >> 8, words & 255]), content], 4 + words * 4);
}

/** A phone's audio. Its number is in every SDP line that takes text, in an extension of every packet, and in RTCP. */
export class Media {
  /** Decrypted, where the call has SRTP. */
  readonly received: Buffer[] = [];
  private readonly port = 24_000 + 2 * (opened++ % 4000);
  private readonly rtp = createSocket('udp4');
  private readonly rtcp = createSocket('udp4');
  private readonly ssrc = u32(randomInt(2 ** 32));
  private readonly queued: (() => void)[] = [];
  private timer: NodeJS.Timeout | undefined;
  private open = true;
  private version = 0;
  private sequence = 0;
  framesSent = 0;
  private saying = Buffer.alloc(FRAME, 0xd5);
  private bridge = { host: '', port: 0 };
  private readonly ours: Srtp | undefined;
  private theirs: Srtp | undefined;

  constructor(
    private readonly number: string,
    private readonly link: LinkOptions,
    onPacket: () => void,
  ) {
    if (link.srtp) this.ours = srtpWith(randomBytes(30));
    for (const [offset, socket] of [this.rtp, this.rtcp].entries()) {
      socket.bind(this.port + offset, link.host).on('message', (packet) => {
        const open = socket === this.rtp ? this.theirs?.openRtp : this.theirs?.openRtcp;
        this.received.push(open?.(packet) ?? packet);
        onPacket();
      });
    }
  }

  describe(direction = 'sendrecv') {
    const { number: n } = this;
    const session = [
      `o=${n} ${n.slice(1)} ${++this.version} IN IP4 ${this.link.host}`,
      `s=${n}`,
      `i=${n}`,
      `u=tel:${n}`,
    ];
    const contact = [`e=${n}@example.com`, `p=${n}`, `c=IN IP4 ${this.link.host}`, 't=0 0', `a=tool:${n}`];
    const [profile, keys] = this.ours ? ['RTP/SAVP', [this.ours.sdpLine]] : ['RTP/AVP', []];
    const codecs = [
      `m=audio ${this.port} ${profile} ${PCMA} ${KEYS}`,
      `i=${n}`,
      `a=rtpmap:${KEYS} telephone-event/8000`,
    ];
    const notes = [`a=label:${n}`, `a=ssrc:${this.ssrc.readUInt32BE()} cname:${n}`, `a=extmap:1 urn:example:${n}`];
    return ['v=0', ...session, ...contact, ...codecs, ...keys, ...notes, `a=${direction}`, ''].join('\r\n');
  }

  /** Starts sending to the address in the bridge's SDP. */
  sendTo(sdp: string) {
    this.bridge = { host: /^c=IN IP4 (\S+)/m.exec(sdp)![1]!, port: Number(/^m=audio (\d+)/m.exec(sdp)![1]) };
    if (this.ours)
      this.theirs = srtpWith(Buffer.from(/AES_CM_128_HMAC_SHA1_80 inline:([\w+/]+)/.exec(sdp)![1]!, 'base64'));
    if (this.open) this.timer ??= setInterval(() => this.tick(), 20);
  }

  /** A string is sent as the audio itself, standing for a voice that reads it aloud. */
  say(sound: Sound | string) {
    this.saying = Buffer.alloc(FRAME, sound);
  }

  /** RFC 4733: a key is held for six frames, its end is sent three times, and a pause follows. */
  press(keys: string) {
    for (const key of keys) {
      let began: number | undefined;
      const event = (frames: number, end: boolean) => () => {
        const payload = Buffer.concat([Buffer.from([Number(key), end ? 0x8a : 0x0a]), u32(frames * FRAME).subarray(2)]);
        this.sendPacket(began === undefined ? 0x80 | KEYS : KEYS, (began ??= this.framesSent), payload);
      };
      const pause = () => this.sendPacket(PCMA, this.framesSent, this.saying);
      this.queued.push(...[1, 2, 3, 4, 5].map((frames) => event(frames, false)));
      this.queued.push(...Array(3).fill(event(6, true)), ...Array(5).fill(pause));
    }
  }

  /** Whether a whole frame of that sound is among the packets from `since` on. */
  heard(sound: Sound, since = 0) {
    const frame = Buffer.alloc(FRAME, sound);
    return this.received.slice(since).some((packet) => packet.subarray(-FRAME).equals(frame));
  }

  /** The tests' voices and prompts hold one level each, so only a tone varies within a packet. */
  heardTone() {
    return this.received.some((packet) => packet.length === 12 + FRAME && new Set(packet.subarray(12)).size > 10);
  }

  close() {
    if (!this.open) return;
    this.open = false;
    clearInterval(this.timer);
    this.rtp.close();
    this.rtcp.close();
  }

  private tick() {
    const next = this.queued.shift();
    if (next) next();
    else this.sendPacket(PCMA, this.framesSent, this.saying);
    if (this.framesSent++ % 10 > 0) return;
    const report = this.report();
    this.rtcp.send(this.ours?.sealRtcp(report) ?? report, this.bridge.port + 1, this.bridge.host);
  }

  private sendPacket(type: number, tick: number, payload: Buffer) {
    const header = [Buffer.from([0x90, type]), u32(this.sequence++).subarray(2), u32(tick * FRAME), this.ssrc];
    const extension = sized(0xbe, 0xde, Buffer.from([0x10 | (this.number.length - 1)]), Buffer.from(this.number));
    const packet = Buffer.concat([...header, extension, payload]);
    this.rtp.send(this.ours?.sealRtp(packet) ?? packet, this.bridge.port, this.bridge.host);
  }

  /** A receiver report, then CNAME, NAME and PHONE, then an application's own packet. */
  private report() {
    const number = Buffer.from(this.number);
    const items = [1, 2, 4].flatMap((type) => [Buffer.from([type, number.length]), number]);
    const names = sized(0x81, 202, this.ssrc, ...items, Buffer.alloc(1));
    return Buffer.concat([
      sized(0x80, 201, this.ssrc),
      names,
      sized(0x80, 204, this.ssrc, Buffer.from('TEST'), number),
    ]);
  }
}
