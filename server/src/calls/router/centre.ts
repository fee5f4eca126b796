import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { ownerOfNumber, phoneHash } from '../../accounts/phones/directory';
import { transact } from '../../platform/platform';
import { takeNextAgent } from '../duty';
import { callRules } from '../rules';
import type { CallServices } from '../services';
import { callRecords } from '../tables';
import { diallableNumber, mayDial, withinCeiling, type Dial } from './dialling';

interface CentreCall {
  from: string | undefined;
  /** From the last answer, when that agent did not take the call. */
  callId?: string | undefined;
}

/** The next agent to ring for a call to the call centre, until each on duty has rung once. */
export function ringNextAgent(s: CallServices, { from, callId }: CentreCall): Promise<Dial | 'closed'> {
  return transact(s, async (tx) => {
    const [earlier] = callId ? await tx.db.select().from(callRecords).where(eq(callRecords.id, callId)) : [];
    if (from && !earlier) {
      const caller = `caller:${phoneHash(tx, from)}`;
      if (!(await withinCeiling(tx, caller, callRules.centreCallsPerCallerAndHour))) return 'closed';
    }
    const id = earlier?.id ?? randomUUID();
    const agentsRung = earlier?.agentsRung ?? [];
    const callerId = from && (await ownerOfNumber(tx, from, 'account'));

    for (;;) {
      const agentId = await takeNextAgent(tx, callerId ? [...agentsRung, callerId] : agentsRung);
      if (!agentId) return 'closed';
      agentsRung.push(agentId);
      const phone = await diallableNumber(tx, agentId);
      if (!phone || !(await mayDial(tx, phone, 'centre'))) continue;
      const turn = { agentsRung, calleeId: agentId };
      await tx.db
        .insert(callRecords)
        .values({ id, startedAt: tx.clock.now(), ...turn })
        .onConflictDoUpdate({ target: callRecords.id, set: turn });
      return { callId: id, number: phone.number, shown: tx.calls.centreNumber, longestMs: callRules.centreCallMs };
    }
  });
}
