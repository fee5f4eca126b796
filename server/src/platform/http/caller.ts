import type { Role } from '@moto/contract/route';
import { SOCKET_PROTOCOL } from '@moto/contract/socket';
import type { FastifyRequest } from 'fastify';

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller | undefined;
  }
}

export interface Caller {
  id: string;
  role: Role;
  manager: boolean;
  sessionHash: string;
}

export type Authenticate = (token: string) => Promise<Caller | undefined>;

/** From `Authorization`, or from a socket's subprotocols, since a browser can set no header on those. */
export function tokenOf({ headers }: FastifyRequest): string | undefined {
  const offered = headers['sec-websocket-protocol']?.split(',').map((protocol) => protocol.trim());
  return (
    offered?.find((protocol) => protocol !== SOCKET_PROTOCOL) ??
    /^Bearer (\S+)$/i.exec(headers.authorization ?? '')?.[1]
  );
}
