import { snappedToGrid } from '@moto/contract/geometry';
import type { TapBody } from '@moto/contract/jobs';
import { policy } from '@moto/contract/policy';
import { isRefusal } from '@/services/attempts';
import { ageOf } from '@/services/clock';
import { ApiError } from '@/services/errors';
import { currentFix } from '@/services/location';
import { storedValue } from '@/services/storedValue';
import { showError } from '@/services/toast';
import { postStep, refreshAfterStep, stepRoutes, type StepRoute } from './queries';
import { saveJobs } from './savedJobs';
import { showTooFarFromPickup } from './wording';

type Place = NonNullable<TapBody['fix']>;

export interface Step {
  route: StepRoute;
  jobId: string;
  /** The cash that the screen showed. */
  amountKurus?: number;
  /** By the device's clock. */
  tappedAt?: number;
  /** Only to the coarse grid, since the exact place may be a customer's door. */
  area?: Place;
  /** It has failed to get through, or stands behind a step that has. */
  stalled?: boolean;
}

/** Steps that were tapped and not yet answered, oldest first. */
export const outbox = storedValue<Step[]>('steps', []);

/** In memory alone. After a restart, a step is sent with its `area`. */
const exactPlaces = new WeakMap<Place, Place>();
/** Jobs that the driver gave up, whose going is no news to them. */
export const handedBack = new Set<string>();
let sending: Promise<void> | undefined;

const isSameStep = (a: Step, b: Step): boolean => a.route === b.route && a.jobId === b.jobId;

/** A fix that overtook a waiting "finish" would show the customer where the driver went next. */
export function positionsMustWait(): boolean {
  return outbox.get().length > 0;
}

function currentArea(): Place | undefined {
  const fix = currentFix();
  if (!fix) return undefined;
  const area = { ...snappedToGrid(fix, policy.jobs.coarseGridM), accuracyM: policy.jobs.usableAccuracyM };
  exactPlaces.set(area, { lat: fix.lat, lng: fix.lng, accuracyM: fix.accuracyM });
  return area;
}

function bodyOf({ route, tappedAt, area, amountKurus, stalled }: Step): TapBody {
  // A fare shows only once the server has measured the trip, or has turned out to be out of reach.
  const amountWasShown = route !== stepRoutes.completeRide || stalled;
  return {
    ageMs: tappedAt ? ageOf(tappedAt) : 0,
    fix: area && (exactPlaces.get(area) ?? area),
    amountKurus: amountWasShown ? amountKurus : undefined,
  };
}

/** Each job's steps go in order, and one job that is stuck holds up no other. */
async function sendInOrder(): Promise<void> {
  await outbox.load();
  const stuck = new Set<string>();
  const refused = new Set<string>();
  for (;;) {
    const step = outbox.get().find(({ jobId }) => !stuck.has(jobId));
    if (!step) return;
    const { route, jobId } = step;
    if (route === stepRoutes.handBack) handedBack.add(jobId);
    try {
      // The server answers a repeat of a finished step with the job as it is, so a lost answer does no harm.
      const job = await postStep(route, jobId, bodyOf(step));
      if (job) await saveJobs([job]);
    } catch (error) {
      if (!isRefusal(error)) {
        stuck.add(jobId);
        await outbox.update((steps) => steps.map((each) => (each.jobId === jobId ? { ...each, stalled: true } : each)));
        continue;
      }
      // Whoever was handing it back has what they asked for, and one refusal explains those that follow it.
      if (route !== stepRoutes.handBack && !refused.has(jobId)) showRefusal(error);
      refused.add(jobId);
    }
    await outbox.update((steps) => steps.filter((each) => !isSameStep(each, step)));
    refreshAfterStep(jobId, refused.has(jobId));
  }
}

function showRefusal(error: unknown): void {
  const distanceM = error instanceof ApiError ? error.details.distanceM : undefined;
  if (distanceM) showTooFarFromPickup(distanceM);
  else showError(error);
}

/** Resolves when every step has been answered, or has failed again. */
export function sendSteps(): Promise<void> {
  sending ??= sendInOrder().finally(() => (sending = undefined));
  return sending;
}

/** Resolves once the step is stored, so that neither a dead zone nor a restart loses it. It is sent after that. */
export async function takeStep(tapped: Pick<Step, 'route' | 'jobId' | 'amountKurus'>): Promise<void> {
  const step = { ...tapped, tappedAt: Date.now(), area: currentArea() };
  await outbox.update((steps) => {
    if (steps.some((each) => isSameStep(each, step))) return steps;
    return [...steps, { ...step, stalled: steps.some(({ jobId, stalled }) => stalled && jobId === step.jobId) }];
  });
  void sendSteps();
}
