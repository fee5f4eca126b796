import { eq } from 'drizzle-orm';
import { ownerOfNumber, phoneHash } from '../../accounts/phones/directory';
import { advisoryLock } from '../../platform/database/turns';
import { transact } from '../../platform/platform';
import { takeNextAgent } from '../duty';
import { callRules } from '../rules';
import type { CallServices } from '../services';
import { callRecords } from '../tables';
import { callIdFor, diallableNumber, mayDial, withinCeiling, type Dial } from './dialling';

interface CentreCall {
  from: string | undefined;
  /** From the last answer, when that agent did not take the call. */
  callId?: string | undefined;
  key?: string | undefined;
  /** How many agents the bridge has rung in this call. */
  rung?: number | undefined;
}

function dialAgent(s: CallServices, callId: string, number: string): Dial {
  return { callId, number, shown: s.calls.centreNumber, longestMs: callRules.centreCallMs };
}

/** The next agent to ring for a call to the call centre, until each on duty has rung once. */
export function ringNextAgent(s: CallServices, { from, callId, key, rung }: CentreCall): Promise<Dial | 'closed'> {
  const id = callId || callIdFor(s, key, from);
  return transact(s, async (tx) => {
    await advisoryLock(tx, id);
    const [earlier] = await tx.db.select().from(callRecords).where(eq(callRecords.id, id));
    const agentsRung = earlier?.agentsRung ?? [];
    // A router whose answer came too late may have chosen one already.
    const chosen = agentsRung[rung ?? agentsRung.length];
    const chosenPhone = chosen && (await diallableNumber(tx, chosen));
    if (chosenPhone) return dialAgent(tx, id, chosenPhone.number);

    if (from && !earlier) {
      const caller = `caller:${phoneHash(tx, from)}`;
      if (!(await withinCeiling(tx, caller, callRules.centreCallsPerCallerAndHour))) return 'closed';
    }
    const callerId = from && (await ownerOfNumber(tx, from, 'account'));
    const passedOver = callerId ? [...agentsRung, callerId] : [...agentsRung];
    for (;;) {
      const agentId = await takeNextAgent(tx, passedOver);
      if (!agentId) return 'closed';
      passedOver.push(agentId);
      const phone = await diallableNumber(tx, agentId);
      if (!phone || !(await mayDial(tx, phone, 'centre'))) continue;
      const turn = { agentsRung: [...agentsRung, agentId], calleeId: agentId };
      await tx.db
        .insert(callRecords)
        .values({ id, startedAt: tx.clock.now(), ...turn })
        .onConflictDoUpdate({ target: callRecords.id, set: turn });
      return dialAgent(tx, id, phone.number);
    }
  });
}
