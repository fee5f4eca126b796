import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

/** A loopback relay to a database, standing in for a firewall that forgets its connections without telling either end. */
export async function startDatabaseLink(databaseUrl: string) {
  const url = new URL(databaseUrl);
  const databasePort = Number(url.port);
  const sockets: Socket[] = [];
  const relay = createServer((client) => {
    const database = connect(databasePort, '127.0.0.1');
    for (const socket of [client, database]) sockets.push(socket.on('error', () => undefined));
    client.pipe(database).pipe(client);
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  url.port = String((relay.address() as AddressInfo).port);
  return {
    url: url.href,
    /** The connections that exist now carry nothing more. New ones work. */
    silence: () => sockets.forEach((socket) => socket.unpipe().pause()),
    close() {
      relay.close();
      sockets.forEach((socket) => socket.destroy());
    },
  };
}
