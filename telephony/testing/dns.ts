import { createSocket } from 'node:dgram';
import { once } from 'node:events';

/** Goes before a command that is to ask `startDns`. The mount is seen by that command alone. */
export const withTestDns = [
  ...['unshare', '--mount', 'sh', '-ec'],
  'file=$(mktemp); echo nameserver 127.0.0.1 > $file; mount --bind $file /etc/resolv.conf; rm $file; exec "$@"',
  'sh',
];

/** A name server on loopback, for which every name is 127.0.0.1. Asterisk does not read /etc/hosts. */
export async function startDns() {
  const socket = createSocket('udp4').on('message', (query, { port, address }) => {
    const nameEnd = query.indexOf(0, 12) + 1;
    const wantsAddress = query.readUInt16BE(nameEnd) === 1;
    const header = Buffer.from([0x81, 0x80, 0, 1, 0, Number(wantsAddress), 0, 0, 0, 0]);
    const record = Buffer.from(wantsAddress ? [0xc0, 12, 0, 1, 0, 1, 0, 0, 0, 60, 0, 4, 127, 0, 0, 1] : []);
    socket.send([query.subarray(0, 2), header, query.subarray(12, nameEnd + 4), record], port, address);
  });
  await once(socket.bind(53, '127.0.0.1'), 'listening');
  return socket;
}
