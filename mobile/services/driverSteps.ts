import type { Point } from '@moto/contract/common';
import type { DriverHome, DriverJob } from '@moto/contract/driving';
import { store } from '@/store/store';
import { observable } from '@/utils/observable';
import { accountStorage, readJson } from './accountStorage';
import { api } from './api';
import { isRefusal } from './attempts';
import { jobRoutes } from './jobRoutes';
import { deviceLocation } from './location';
import { invalidate, queryClient, setCached } from './queryClient';
import { showError } from './toast';

export type StepRoute =
  | `POST /orders/:id/${'pickup' | 'arriving' | 'deliver' | 'unreachable'}`
  | `POST /rides/:id/${'arrive' | 'start' | 'complete' | 'cancel'}`
  | `POST /jobs/:id/${'cash-collected' | 'not-paid' | 'hand-back'}`;

/** All that is stored of a job: no place, no door. */
export interface Step {
  route: StepRoute;
  jobId: string;
}

const KEY = 'steps';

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

/** Driver home learns of it at once, or it would lead back to a finished job until its next answer came. */
function remember(answer: DriverJob | DriverHome): void {
  if ('today' in answer) return setCached('GET /driver/me', {}, answer);
  setCached(jobRoutes[answer.kind], { params: { id: answer.id } }, answer);
  queryClient.setQueriesData<DriverHome>({ queryKey: ['GET /driver/me'] }, (home) =>
    home?.job?.id === answer.id ? { ...home, job: answer } : undefined,
  );
}

/** The server judges where a job ended by the last fix, which a dead zone leaves far behind. */
async function sendPlaceOf(step: Step): Promise<void> {
  const body = tappedAt.get(step);
  if (!body) return;
  await api('POST /driver/location', { body }).catch((error: unknown) => {
    if (!isRefusal(error)) throw error;
  });
}

async function sendInOrder(): Promise<void> {
  for (;;) {
    const userId = await open();
    const [step] = outbox.get().steps;
    if (!userId || !step) return;
    let left = (steps: Step[]): Step[] => steps.filter((each) => each !== step);
    const handingBack = step.route === 'POST /jobs/:id/hand-back';
    if (handingBack) handedBack.add(step.jobId);
    try {
      await sendPlaceOf(step);
      // The server answers a repeat of a finished step with the job as it is, so a lost answer does no harm.
      remember((await api(step.route, { params: { id: step.jobId } })) as DriverJob | DriverHome);
    } catch (error) {
      if (!isRefusal(error)) return outbox.set({ ...outbox.get(), stalled: true });
      // The job was cancelled or taken away meanwhile, so its later steps are void too.
      left = (steps) => steps.filter(({ jobId }) => jobId !== step.jobId);
      // Whoever was handing it back has what they asked for.
      if (!handingBack) showError(error);
      void invalidate(jobRoutes.order, jobRoutes.ride);
    }
    await keep(userId, left(outbox.get().steps), false);
    void invalidate('GET /driver/me', 'GET /driver/jobs');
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
  if (fix && !step.route.startsWith('POST /jobs/')) tappedAt.set(step, { lat: fix.lat, lng: fix.lng });
  await keep(userId, [...steps, step], stalled);
  await sendSteps();
}
