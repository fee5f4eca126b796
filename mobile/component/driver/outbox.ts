import type { Point } from '@moto/contract/common';
import { accountStorage, readJson } from '@/services/accountStorage';
import { isRefusal } from '@/services/attempts';
import { deviceLocation } from '@/services/location';
import { showError } from '@/services/toast';
import { store } from '@/store/store';
import { observable } from '@/utils/observable';
import { postPosition, postStep, refreshAfterStep, stepRoutes, type StepRoute } from './queries';

/** All that is stored of a job: no place, no door. */
export interface Step {
  route: StepRoute;
  jobId: string;
}

const KEY = 'steps';
/** The server does not judge where these were tapped. */
const placelessSteps: StepRoute[] = [stepRoutes.collectCash, stepRoutes.reportUnpaid, stepRoutes.handBack];

/** Steps that were tapped and not yet answered, oldest first. `stalled` once the first has failed to get through. */
export const outbox = observable<{ steps: Step[]; stalled: boolean }>({ steps: [], stalled: false });

/** Where each step was tapped. In memory alone, since that may be a customer's door. */
const tappedAt = new WeakMap<Step, Point>();
/** Jobs that the driver gave up, whose going is no news to them. */
export const handedBack = new Set<string>();
let opened: { token: string; loading: Promise<void> } | undefined;
let sending: Promise<void> | undefined;

/** Reads the signed-in driver's steps from storage, once per session. */
async function open(): Promise<string | undefined> {
  const { token, user } = store.getState().session;
  if (!token || !user) return undefined;
  if (opened?.token !== token) {
    const loading = readJson(accountStorage(user.id), KEY).then((saved) =>
      outbox.set({ steps: Array.isArray(saved) ? (saved as Step[]) : [], stalled: false }),
    );
    opened = { token, loading };
  }
  await opened.loading;
  return user.id;
}

function keep(userId: string, steps: Step[], stalled: boolean): Promise<void> {
  outbox.set({ steps, stalled });
  return accountStorage(userId).setItem(KEY, JSON.stringify(steps));
}

/** The server judges where a job ended by the last fix, which a dead zone leaves far behind. */
async function sendPlaceOf(step: Step): Promise<void> {
  const body = tappedAt.get(step);
  if (!body) return;
  await postPosition(body).catch((error: unknown) => {
    if (!isRefusal(error)) throw error;
  });
}

async function sendInOrder(): Promise<void> {
  for (;;) {
    const userId = await open();
    const [step] = outbox.get().steps;
    if (!userId || !step) return;
    let refused = false;
    const handingBack = step.route === stepRoutes.handBack;
    if (handingBack) handedBack.add(step.jobId);
    try {
      await sendPlaceOf(step);
      // The server answers a repeat of a finished step with the job as it is, so a lost answer does no harm.
      await postStep(step.route, step.jobId);
    } catch (error) {
      if (!isRefusal(error)) return outbox.set({ ...outbox.get(), stalled: true });
      refused = true;
      // Whoever was handing it back has what they asked for.
      if (!handingBack) showError(error);
    }
    // After a refusal the job was cancelled or taken away, so its later steps are void too.
    const left = outbox.get().steps.filter((each) => (refused ? each.jobId !== step.jobId : each !== step));
    await keep(userId, left, false);
    refreshAfterStep(step.jobId, refused);
  }
}

/** Resolves when the outbox is empty, or its first step has failed again. */
export function sendSteps(): Promise<void> {
  sending ??= sendInOrder().finally(() => (sending = undefined));
  return sending;
}

/** Stores the step before sending it, so that neither a dead zone nor a restart loses it. */
export async function takeStep(step: Step): Promise<void> {
  const userId = await open();
  const { steps, stalled } = outbox.get();
  if (!userId || steps.some(({ route, jobId }) => route === step.route && jobId === step.jobId)) return;
  const { fix } = deviceLocation.get();
  if (fix && !placelessSteps.includes(step.route)) tappedAt.set(step, { lat: fix.lat, lng: fix.lng });
  await keep(userId, [...steps, step], stalled);
  await sendSteps();
}
