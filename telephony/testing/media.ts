import { randomInt } from 'node:crypto';
import { createSocket } from 'node:dgram';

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
  private bridgePort = 0;

  constructor(
    private readonly number: string,
    onPacket: () => void,
  ) {
    for (const [offset, socket] of [this.rtp, this.rtcp].entries()) {
      socket.bind(this.port + offset, '127.0.0.1').on('message', (packet) => {
        this.received.push(packet);
        onPacket();
      });
    }
  }

  describe(direction = 'sendrecv') {
    const { number: n } = this;
    const session = [`o=${n} ${n.slice(1)} ${++this.version} IN IP4 127.0.0.1`, `s=${n}`, `i=${n}`, `u=tel:${n}`];
    const contact = [`e=${n}@example.com`, `p=${n}`, 'c=IN IP4 127.0.0.1', 't=0 0', `a=tool:${n}`];
    const codecs = [`m=audio ${this.port} RTP/AVP ${PCMA} ${KEYS}`, `i=${n}`, `a=rtpmap:${KEYS} telephone-event/8000`];
    const notes = [`a=label:${n}`, `a=ssrc:${this.ssrc.readUInt32BE()} cname:${n}`, `a=extmap:1 urn:example:${n}`];
    return ['v=0', ...session, ...contact, ...codecs, ...notes, `a=${direction}`, ''].join('\r\n');
  }

  /** Starts sending to the address in the bridge's SDP. */
  sendTo(sdp: string) {
    this.bridgePort = Number(/^m=audio (\d+)/m.exec(sdp)![1]);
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
    if (this.framesSent++ % 10 === 0) this.rtcp.send(this.report(), this.bridgePort + 1, '127.0.0.1');
  }

  private sendPacket(type: number, tick: number, payload: Buffer) {
    const header = [Buffer.from([0x90, type]), u32(this.sequence++).subarray(2), u32(tick * FRAME), this.ssrc];
    const extension = sized(0xbe, 0xde, Buffer.from([0x10 | (this.number.length - 1)]), Buffer.from(this.number));
    this.rtp.send(Buffer.concat([...header, extension, payload]), this.bridgePort, '127.0.0.1');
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
