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
  refundedKurus: number;
  released: boolean;
}

/**
 * A card provider on loopback, with books of its own that no fault of ours can touch. Like a real one, it does not
 * recognise a repeated call: each places another hold, or refunds again.
 */
export async function startProvider(nextFault: () => Fault | undefined = () => undefined) {
  const holds: Hold[] = [];
  const holdBy = (key: 'id' | 'reference', value: string) => holds.find((hold) => hold[key] === value);
  const calls: Record<string, (...args: any[]) => unknown> = {
    describe: (token) => Object.values(testCards).find((card) => card.token === token),
    lookUp: (reference) => holdBy('reference', reference),
    authorize(amountKurus, token, reference) {
      assert.match(reference, /^[a-zA-Z0-9]{1,64}$/);
      if (token !== testCards.working.token) return 'declined';
      const id = randomUUID();
      holds.push({ id, reference, amountKurus, capturedKurus: 0, refundedKurus: 0, released: false });
      return { id };
    },
    capture(id, amountKurus) {
      const hold = holdBy('id', id)!;
      assert(!hold.released && hold.capturedKurus === 0 && amountKurus <= hold.amountKurus);
      hold.capturedKurus = amountKurus;
    },
    refund(id, amountKurus) {
      const hold = holdBy('id', id)!;
      assert(amountKurus ? hold.refundedKurus + amountKurus <= hold.capturedKurus : hold.capturedKurus === 0);
      hold.refundedKurus += amountKurus ?? 0;
      hold.released = hold.refundedKurus === hold.capturedKurus;
    },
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
