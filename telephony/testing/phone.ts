import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { Media, type Sound } from './media';
import { userIn, writeMessage, type LinkOptions, type Send, type SipMessage } from './sip';

const PATIENCE_MS = 45_000;

/** Every header that could name a subscriber. */
const planted = (number: string) => [
  ...['P-Asserted-Identity', 'P-Preferred-Identity', 'Remote-Party-ID', 'Referred-By', 'Reply-To', 'History-Info'].map(
    (name) => `${name}: "${number}" <sip:${number}@127.0.0.1>`,
  ),
  `Diversion: "${number}" <sip:${number}@127.0.0.1>;reason=unconditional`,
  ...['Call-Info', 'Alert-Info', 'Error-Info', 'Geolocation'].map((name) => `${name}: <sip:${number}@127.0.0.1>`),
  ...['User-Agent', 'Server', 'Subject', 'Organization', 'User-to-User', 'X-Subscriber'].map((h) => `${h}: ${number}`),
  `P-Charging-Vector: icid-value=${number}`,
  `Reason: SIP;cause=200;text="${number}"`,
  `Warning: 399 carrier "${number}"`,
];

/** One subscriber's end of one call, as a careless carrier would carry it: with their number wherever it fits. */
export class Phone {
  readonly messages: SipMessage[] = [];
  readonly media: Media;
  private readonly changes = new EventEmitter();
  private readonly tag: string;
  private dialog = { callId: '', local: '', remote: '', target: '' };
  private sequence = 0;
  private lastInviteVia = '';

  constructor(
    readonly number: string,
    private readonly link: LinkOptions,
    private readonly send: Send,
  ) {
    this.media = new Media(number, link, () => this.changes.emit('change'));
    this.tag = `${number.slice(1)}-${randomUUID()}`;
  }

  /** The INVITE that made this phone ring. */
  get invite() {
    return this.messages[0]!;
  }

  get callerId() {
    return userIn(this.invite.header('From'));
  }

  /** Every byte that came this way. */
  get everythingReceived() {
    return [...this.messages.map(({ raw }) => raw), ...this.media.received.map((bytes) => bytes.toString('latin1'))];
  }

  /** Returns the Call-ID. `shown` is the caller id, and `account` the user in the request's own address. */
  dial(dialled: string, { shown = this.number, account = dialled } = {}) {
    const bridge = `${this.link.bridgeHost}:${this.link.bridgePort}`;
    this.dialog = {
      callId: `${this.tag}@carrier`,
      local: `"${this.number}" <sip:${shown}@127.0.0.1;user=phone>;tag=${this.tag}`,
      remote: `<sip:${dialled}@${bridge}>`,
      target: `sip:${account}@${bridge};transport=${this.link.transport}`,
    };
    this.request('INVITE', this.media.describe());
    return this.dialog.callId;
  }

  receive(message: SipMessage) {
    if (this.messages.some(({ raw }) => raw === message.raw)) return;
    this.messages.push(message);
    if (message.method) this.onRequest(message);
    else if (message.header('CSeq').endsWith('INVITE')) this.onInviteResponse(message);
    this.changes.emit('change');
  }

  /** Responds to the call that is ringing. With `audio`, the phone starts to send it. */
  respond(status: number, { audio = status === 200, contact = this.number } = {}) {
    this.reply(this.invite, status, audio ? this.media.describe() : '', contact);
    if (audio) this.media.sendTo(this.invite.body);
  }

  request(method: string, body: string, headers: string[] = []) {
    const via = this.newVia();
    if (method === 'INVITE') this.lastInviteVia = via;
    this.write(method, ++this.sequence, via, body, headers);
    return this.sequence;
  }

  /** Sends a request in the call, and waits for its final status. */
  async ask(method: string, body = '', headers: string[] = []) {
    const sequence = this.request(method, body, headers);
    return this.finalStatus(`${sequence} ${method}`);
  }

  hold = (on: boolean) => this.ask('INVITE', this.media.describe(on ? 'sendonly' : 'sendrecv'));

  cancel() {
    this.write('CANCEL', this.sequence, this.lastInviteVia);
  }

  async hangUp() {
    await this.ask('BYE');
    this.media.close();
  }

  /** How the call that this phone placed was answered. */
  outcome = () => this.finalStatus('1 INVITE');

  gets = (method: string) => this.until(method, () => this.messages.find((message) => message.method === method));

  /** Waits for a sound that has not arrived yet, or with `since` 0 for one that may have. */
  hears = (sound: Sound, since = this.media.received.length) =>
    this.until(`the sound ${sound}`, () => this.media.heard(sound, since));

  async until<Found>(what: string, look: () => Found) {
    const signal = AbortSignal.timeout(PATIENCE_MS);
    for (;;) {
      const found = look();
      if (found) return found;
      await once(this.changes, 'change', { signal }).catch(() => {
        const story = this.messages.map(({ method, status }) => method ?? status).join(' ');
        throw new Error(`${this.number} waited in vain for ${what}, after: ${story}`);
      });
    }
  }

  private async finalStatus(cseq: string) {
    const isFinal = (message: SipMessage) => (message.status ?? 0) >= 200 && message.header('CSeq') === cseq;
    return (await this.until(`an answer to ${cseq}`, () => this.messages.find(isFinal))).status;
  }

  private onRequest(request: SipMessage) {
    if (request === this.invite) {
      const target = /<(.*)>/.exec(request.header('Contact'))![1]!;
      const local = `${request.header('To')};tag=${this.tag}`;
      this.dialog = { callId: request.header('Call-ID'), local, remote: request.header('From'), target };
      return this.reply(request, 100);
    }
    if (request.method === 'ACK') return;
    this.reply(request, 200, request.method === 'INVITE' ? this.media.describe() : '');
    if (request.method === 'CANCEL') this.reply(this.invite, 487);
    if (request.method === 'CANCEL' || request.method === 'BYE') this.media.close();
  }

  private onInviteResponse(response: SipMessage) {
    const status = response.status!;
    if (response.body) this.media.sendTo(response.body);
    if (status < 200) return;
    this.dialog.remote = response.header('To');
    if (status === 200) this.dialog.target = /<(.*)>/.exec(response.header('Contact'))![1]!;
    else this.media.close();
    this.write('ACK', parseInt(response.header('CSeq')), status === 200 ? this.newVia() : this.lastInviteVia);
  }

  private headers(contact = this.number) {
    const { host, port, transport } = this.link;
    return [`Contact: "${contact}" <sip:${contact}@${host}:${port};transport=${transport}>`, ...planted(this.number)];
  }

  private reply(request: SipMessage, status: number, body = '', contact?: string) {
    request.respond(`${status} ${this.number}`, { tag: this.tag, headers: this.headers(contact), body });
  }

  private newVia() {
    const { host, port, transport } = this.link;
    return `SIP/2.0/${transport.toUpperCase()} ${host}:${port};branch=z9hG4bK${this.number.slice(1)}-${randomUUID()}`;
  }

  private write(method: string, sequence: number, via: string, body = '', extra: string[] = []) {
    const { callId, local, remote, target } = this.dialog;
    const core = [
      `Via: ${via}`,
      `From: ${local}`,
      `To: ${remote}`,
      `Call-ID: ${callId}`,
      `CSeq: ${sequence} ${method}`,
    ];
    const headers = [...core, 'Max-Forwards: 70', ...this.headers(), ...extra];
    this.send(writeMessage(`${method} ${target} SIP/2.0`, headers, body));
  }
}
