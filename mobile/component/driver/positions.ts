import { policy } from '@moto/contract/policy';
import { serverNow, useNow } from '@/services/clock';
import { currentFix } from '@/services/location';
import { send } from '@/services/socket';
import { observable, useObservable } from '@/utils/observable';
import { notePositionSent, sendsFromBackground } from './background';
import { positionsMustWait } from './outbox';
import { postPosition, refreshHome } from './queries';

/** The server's word on our last fix is up to one poll old, so only a longer silence means trouble. */
const SILENT_AFTER_MS = policy.jobs.refetchMs + 3 * policy.jobs.locationEveryMs;

/** When this run of the app began to share its position. Silence before that is not worth a warning. */
export const sharingSince = observable<number | null>(null);

/** Goes by what the server last received, so it catches a lost fix, a lost signal and a stuck socket alike. */
export function useUnheard(lastFixAt: string | null | undefined): boolean {
  const since = useObservable(sharingSince);
  const now = useNow(policy.jobs.locationEveryMs);
  return since !== null && now - Math.max(since, lastFixAt ? Date.parse(lastFixAt) : 0) > SILENT_AFTER_MS;
}

/** Over the socket, unless it is down or, going by `lastFixAt`, swallows what it is given. */
export async function sendPosition(lastFixAt?: string | null): Promise<void> {
  const body = currentFix();
  if (!body || positionsMustWait() || sendsFromBackground()) return;
  const unheard = lastFixAt && serverNow() - Date.parse(lastFixAt) > SILENT_AFTER_MS;
  if (!unheard && send('driver.location', body)) return notePositionSent();
  // `PositionWarning` tells the driver of a failure that lasts.
  const answer = await postPosition(body).catch(() => null);
  if (!answer) return;
  notePositionSent();
  if (unheard) void refreshHome();
}
