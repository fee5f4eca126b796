import { eq } from 'drizzle-orm';
import { ownerOfNumber, phoneHash } from '../../accounts/phones/directory';
import { after } from '../../platform/clock';
import { advisoryLock } from '../../platform/database/advisory-lock';
import { transact } from '../../platform/platform';
import { requestCallBack } from '../../support/call-backs';
import { agentsInTurn, sendToBack } from '../duty';
import { queuedCalls, runningJobOf, type QueuedCall } from '../queue';
import { callRules } from '../rules';
import type { CallServices } from '../services';
import { callRecords } from '../tables';
import { callIdFor, diallableNumber, mayDial, withinCeiling, type Dial } from './dialling';

interface CentreQuestion {
  from: string | undefined;
  /** From the last answer, once the caller is in the queue. */
  callId?: string | undefined;
  key?: string | undefined;
  /** How many times the bridge has rung an agent in this call. */
  rung?: number | undefined;
}

/** The caller stays in the queue, and the bridge asks again. */
export interface Wait {
  waitingId: string;
}

/** The last two play their message and end the call. */
type CentreDecision = Dial | Wait | 'call-back' | 'closed';
type Place = Pick<QueuedCall, 'id' | 'callerId' | 'agentsRung' | 'startedAt'>;

function dialAgent(s: CallServices, callId: string, number: string): Dial {
  return { callId, number, shown: s.calls.centreNumber, longestMs: callRules.centreCallMs };
}

async function savePlace(tx: CallServices, place: Place, change: Partial<QueuedCall>): Promise<void> {
  const set = { stageAt: tx.clock.now(), ...change };
  await tx.db
    .insert(callRecords)
    .values({ ...place, ...set })
    .onConflictDoUpdate({ target: callRecords.id, set });
}

/** A call rings each agent once in every round, and never the agent who is making it. */
function mayRing(s: CallServices, { callerId, agentsRung, startedAt }: Place, agentId: string): boolean {
  const roundsOver = Math.floor((s.clock.now().getTime() - startedAt.getTime()) / callRules.queueRoundMs);
  return agentId !== callerId && agentsRung.filter((rung) => rung === agentId).length <= roundsOver;
}

/** The agents who are on no other call, and whom no caller further up the queue is waiting for. */
async function freeAmong(tx: CallServices, agents: string[], place: Place): Promise<string[]> {
  const others = (await queuedCalls(tx)).filter(({ id }) => id !== place.id);
  const claims = (other: QueuedCall, agentId: string): boolean =>
    other.stage === 'waiting'
      ? other.startedAt < place.startedAt && mayRing(tx, other, agentId)
      : other.calleeId === agentId;
  return agents.filter((agentId) => mayRing(tx, place, agentId) && !others.some((other) => claims(other, agentId)));
}

async function giveUp(tx: CallServices, { id, callerId }: Place): Promise<CentreDecision> {
  await tx.db.update(callRecords).set({ stage: null }).where(eq(callRecords.id, id));
  if (!callerId) return 'closed';
  await requestCallBack(tx, callerId, (await runningJobOf(tx, callerId))?.id);
  return 'call-back';
}

/** The next step of a call to the call centre. Callers get agents in the order that they rang. */
export function routeToCentre(s: CallServices, { from, callId, key, rung }: CentreQuestion): Promise<CentreDecision> {
  return transact(s, async (tx) => {
    const callerId = from ? await ownerOfNumber(tx, from, 'account') : undefined;
    const id = callId || callIdFor(tx, key, callerId);
    await advisoryLock(tx, 'call queue');
    const [earlier] = await tx.db.select().from(callRecords).where(eq(callRecords.id, id));
    // A router whose answer came too late may have chosen an agent already.
    const chosen = rung === undefined ? undefined : earlier?.agentsRung[rung];
    const chosenPhone = chosen && (await diallableNumber(tx, chosen));
    if (chosenPhone) return dialAgent(tx, id, chosenPhone.number);

    if (from && !earlier) {
      const caller = `caller:${phoneHash(tx, from)}`;
      if (!(await withinCeiling(tx, caller, callRules.centreCallsPerCallerAndHour))) return 'closed';
    }
    const place: Place = earlier ?? {
      id,
      callerId: callerId ?? null,
      agentsRung: [],
      startedAt: tx.clock.now(),
    };
    const agents = (await agentsInTurn(tx)).filter((agentId) => agentId !== place.callerId);
    if (agents.length === 0 || after(place.startedAt, callRules.queueMs) <= tx.clock.now()) return giveUp(tx, place);

    for (const agentId of await freeAmong(tx, agents, place)) {
      const phone = await diallableNumber(tx, agentId);
      if (!phone) continue;
      if (!(await mayDial(tx, phone, 'centre'))) return giveUp(tx, place);
      await sendToBack(tx, agentId);
      await savePlace(tx, place, { stage: 'ringing', calleeId: agentId, agentsRung: [...place.agentsRung, agentId] });
      return dialAgent(tx, id, phone.number);
    }
    await savePlace(tx, place, { stage: 'waiting', calleeId: null });
    return { waitingId: id };
  });
}
