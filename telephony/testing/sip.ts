import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import * as net from 'node:net';
import * as tls from 'node:tls';

export type Transport = 'udp' | 'tcp' | 'tls';
export type Send = (message: string) => void;

export class SipMessage {
  readonly at = performance.now();
  readonly method: string | undefined;
  readonly status: number | undefined;
  readonly uri: string;
  readonly body: string;
  private readonly lines: string[];

  constructor(
    readonly raw: string,
    /** Back the way it came. */
    readonly send: Send,
  ) {
    const headEnd = raw.indexOf('\r\n\r\n');
    this.lines = raw.slice(0, headEnd).split('\r\n');
    this.body = raw.slice(headEnd + 4);
    const [first, second = ''] = this.lines[0]!.split(' ');
    this.method = first === 'SIP/2.0' ? undefined : first;
    this.status = this.method ? undefined : Number(second);
    this.uri = second;
  }

  header(name: string) {
    const line = this.lines.find((each) => each.toLowerCase().startsWith(`${name.toLowerCase()}:`));
    return line?.slice(name.length + 1).trim() ?? '';
  }

  respond(status: string, { tag = 'carrier', headers = [] as string[], body = '' } = {}) {
    const copied = ['Via', 'From', 'Call-ID', 'CSeq'].map((name) => `${name}: ${this.header(name)}`);
    const to = this.header('To');
    const tagged = to.includes(';tag=') ? to : `${to};tag=${tag}`;
    this.send(writeMessage(`SIP/2.0 ${status}`, [...copied, `To: ${tagged}`, ...headers], body));
  }
}

export const userIn = (address: string) => /sips?:([^@]*)@/.exec(address)?.[1] ?? '';

export function writeMessage(firstLine: string, headers: string[], body = '') {
  const type = body.startsWith('v=0') ? ['Content-Type: application/sdp'] : [];
  return [firstLine, ...headers, ...type, `Content-Length: ${body.length}`, '', body].join('\r\n');
}

export interface LinkOptions {
  transport: Transport;
  host: string;
  port: number;
  bridgeHost: string;
  bridgePort: number;
  srtp: boolean;
  certificate: { cert: Buffer; key: Buffer } | undefined;
}

/** Listens for the bridge, and gives a way to send to it. Loopback loses nothing, so nothing is sent twice. */
export async function openLink(options: LinkOptions, receive: (message: SipMessage) => void) {
  const { transport, host, port, bridgeHost, bridgePort, certificate } = options;
  if (transport === 'udp') {
    const socket = createSocket({ type: 'udp4', recvBufferSize: 2 ** 22 });
    let open = true;
    const send: Send = (message) => open && socket.send(message, bridgePort, bridgeHost);
    socket.on('message', (bytes) => receive(new SipMessage(bytes.toString('latin1'), send)));
    await once(socket.bind(port, host), 'listening');
    const close = () => {
      if (open) socket.close();
      open = false;
    };
    return { send, close };
  }

  const sockets: net.Socket[] = [];
  function attach(socket: net.Socket): Send {
    sockets.push(socket);
    const send: Send = (message) => socket.write(message);
    let unread = '';
    socket.on('error', () => socket.destroy());
    socket.on('data', (bytes) => {
      for (unread += bytes.toString('latin1'); (unread = unread.trimStart()).includes('\r\n\r\n');) {
        const length = unread.indexOf('\r\n\r\n') + 4 + Number(/^Content-Length: *(\d+)/im.exec(unread)![1]);
        if (unread.length < length) return;
        receive(new SipMessage(unread.slice(0, length), send));
        unread = unread.slice(length);
      }
    });
    return send;
  }
  const server = transport === 'tls' ? tls.createServer({ ...certificate }, attach) : net.createServer(attach);
  await once(server.listen(port, host), 'listening');
  const bridge = { host: bridgeHost, port: bridgePort };
  let toBridge: Send | undefined;
  return {
    send(message: string) {
      toBridge ??= attach(
        transport === 'tls' ? tls.connect({ ...bridge, ca: certificate?.cert }) : net.connect(bridge),
      );
      toBridge(message);
    },
    close() {
      for (const socket of sockets) socket.destroy();
      server.close();
    },
  };
}
