import type { CardGateway } from '../payments/gateway';
import { createSandboxGateway } from '../payments/sandbox/gateway';
import { sandboxHolds } from '../payments/sandbox/tables';
import { sharedStore } from './store';

type MoneyCall = 'authorize' | 'capture' | 'refund';

/** `before`: the call never reached the provider. `after`: it did, and the answer was lost. */
export type Fault = 'before' | 'after';

/** The sandbox gateway, with faults that a test queues up for its next calls. */
export async function faultyGateway() {
  const { db } = await sharedStore();
  const sandbox = createSandboxGateway(db);
  const faults: Record<MoneyCall, Fault[]> = { authorize: [], capture: [], refund: [] };
  /** The calls that reached the provider. A real one would move money for each, so none may come twice. */
  const calls: string[] = [];
  const flaky =
    (name: MoneyCall) =>
    async (...args: unknown[]) => {
      const fault = faults[name].shift();
      if (fault === 'before') throw new Error('timed out');
      calls.push(`${name} ${args.find((arg) => typeof arg === 'number') ?? 'all'}`);
      const answer = await (sandbox[name] as (...args: unknown[]) => Promise<any>)(...args);
      if (fault === 'after') throw new Error('timed out');
      return answer;
    };
  const gateway: CardGateway = {
    ...sandbox,
    authorize: flaky('authorize'),
    capture: flaky('capture'),
    refund: flaky('refund'),
  };
  return { gateway, faults, calls, books: () => db.select().from(sandboxHolds) };
}
