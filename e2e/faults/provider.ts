import assert from 'node:assert';
import { randomUUID } from 'node:crypto';
import Fastify from 'fastify';
import { testCards } from '../../server/src/payments/sandbox/gateway';
import { packageFile } from '../../server/src/platform/package-files';
import type { Fault } from '../../server/src/testing/gateway';

interface Hold {
  id: string;
  reference: string;
  amountKurus: number;
  capturedKurus: number;
  refunded: boolean;
}

/** A card provider on loopback, with books of its own that no fault of ours can touch. */
export async function startProvider(nextFault: () => Fault | undefined = () => undefined) {
  const holds: Hold[] = [];
  const holdBy = (key: 'id' | 'reference', value: string) => holds.find((hold) => hold[key] === value);
  const calls: Record<string, (...args: any[]) => unknown> = {
    describe: (token) => Object.values(testCards).find((card) => card.token === token),
    authorize(amountKurus, token, reference) {
      if (token !== testCards.working.token) return 'declined';
      if (!holdBy('reference', reference))
        holds.push({ id: randomUUID(), reference, amountKurus, capturedKurus: 0, refunded: false });
      return { id: holdBy('reference', reference)!.id };
    },
    capture(id, amountKurus) {
      const hold = holdBy('id', id)!;
      assert(!hold.refunded && amountKurus <= hold.amountKurus);
      hold.capturedKurus ||= amountKurus;
    },
    refund: (id) => void (holdBy('id', id)!.refunded = true),
  };

  const http = Fastify({ forceCloseConnections: true });
  http.post<{ Params: { call: string }; Body: string }>('/:call', ({ params, body }, reply) => {
    const fault = params.call === 'describe' ? undefined : nextFault();
    const answer = fault === 'before' ? undefined : calls[params.call](...JSON.parse(body));
    return reply.code(fault ? 504 : 200).send(JSON.stringify(answer ?? null));
  });
  const url = await http.listen({ host: '127.0.0.1', port: 0 });
  const module = packageFile('e2e/faults/provider-gateway.mjs');
  return { holds, module, env: { PROVIDER_URL: url, MOTO_CARD_GATEWAY: module }, close: () => http.close() };
}
