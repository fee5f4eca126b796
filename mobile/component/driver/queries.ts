import type { DriverHome, DriverJob } from '@moto/contract/driving';
import type { JobKind, ReportedFix, TapBody } from '@moto/contract/jobs';
import { policy, SECOND } from '@moto/contract/policy';
import type { ResponseOf } from '@moto/contract/routes';
import { jobRoutes, storeJob } from '@/component/jobs/queries';
import { api } from '@/services/api';
import type { PickedFile } from '@/services/files';
import { defineMutation, useApiQuery, usePagedQuery, type ApiQuery, type PagesOf } from '@/services/queries';
import { getCached, refresh, refreshIfBehind, setCached, type JobVersion } from '@/services/queryClient';
import type { EventUpdates } from '@/services/socket';
import { showError } from '@/services/toast';

export type OfferAnswer = 'accept' | 'decline';

/** `OnDuty` polls, which keeps it fresh on every screen. */
export function useDriverHome({ poll = false } = {}): ApiQuery<DriverHome> {
  return useApiQuery(
    'GET /driver/me',
    {},
    { refetchInterval: poll && policy.jobs.refetchMs, refetchIntervalInBackground: true },
  );
}

/** The job of the next stop comes first. */
export function jobsOf(home: Pick<DriverHome, 'job' | 'run'> | undefined): DriverJob[] {
  return home?.run?.jobs ?? (home?.job ? [home.job] : []);
}

export const refreshHome = (): Promise<void> => refresh('GET /driver/me');

function storeHome(home: DriverHome): void {
  setCached('GET /driver/me', {}, home);
  // Asking again cancels a poll that is still on its way, whose older answer would undo this one.
  void refreshHome();
}

/** A request may have worked though its answer was lost, so the error shows only if the server's state agrees. */
export async function showErrorUnless(worked: (home: DriverHome) => boolean, error: unknown): Promise<void> {
  await refreshHome();
  const home = getCached('GET /driver/me', {});
  if (!home || !worked(home)) showError(error);
}

export const useSetOnline = defineMutation('POST /driver/online', { store: storeHome });

export async function answerOffer(id: string, answer: OfferAnswer): Promise<void> {
  storeHome(await api(`POST /driver/offers/:id/${answer}`, { params: { id } }));
}

export function postPosition(body: ReportedFix): Promise<ResponseOf<'POST /driver/location'>> {
  return api('POST /driver/location', { body });
}

export function usePastJobs(): PagesOf<'GET /driver/jobs'> {
  return usePagedQuery('GET /driver/jobs', {});
}

/** `data` is null when the user is not this job's driver. */
export function useDriverJob(kind: JobKind, id: string): ApiQuery<DriverJob | null> {
  const accepted = jobsOf(useDriverHome().data).find((job) => job.id === id);
  return useApiQuery(
    // A mistyped link then finds no such job.
    kind === 'ride' ? jobRoutes.ride : jobRoutes.order,
    { params: { id } },
    {
      initialData: accepted,
      initialDataUpdatedAt: 0,
      refetchInterval: policy.jobs.refetchMs,
      // The door leaves memory with the screen.
      gcTime: 0,
      select: (view): DriverJob | null => (view.audience === 'driver' ? view : null),
    },
  );
}

/** The steps that a driver takes. They go through the outbox, which stores these routes on the device. */
export const stepRoutes = {
  pickUp: 'POST /orders/:id/pickup',
  arriveAtDoor: 'POST /orders/:id/arriving',
  deliver: 'POST /orders/:id/deliver',
  reportUnreachable: 'POST /orders/:id/unreachable',
  arriveAtPickup: 'POST /rides/:id/arrive',
  startRide: 'POST /rides/:id/start',
  completeRide: 'POST /rides/:id/complete',
  cancelRide: 'POST /rides/:id/cancel',
  collectCash: 'POST /jobs/:id/cash-collected',
  collectCard: 'POST /jobs/:id/card-collected',
  reportUnpaid: 'POST /jobs/:id/not-paid',
  handBack: 'POST /jobs/:id/hand-back',
} as const;

export type StepRoute = (typeof stepRoutes)[keyof typeof stepRoutes];

/** Shorter than the client's own timeout, whose retry would send the step with an age that is out of date. */
const STEP_PATIENCE_MS = 8 * SECOND;

/** Gives the job as it is after the step, unless the step gave it up. */
export async function postStep(route: StepRoute, jobId: string, body: TapBody): Promise<DriverJob | undefined> {
  const impatience = new AbortController();
  const timer = setTimeout(() => impatience.abort(), STEP_PATIENCE_MS);
  const request = { params: { id: jobId }, body, signal: impatience.signal };
  const answer = (await api(route, request).finally(() => clearTimeout(timer))) as DriverJob | DriverHome;
  if ('today' in answer) {
    setCached('GET /driver/me', {}, answer);
    return undefined;
  }
  storeJob(answer);
  // Driver home learns of the step at once, or it would lead back to a finished job until its next answer came.
  const home = getCached('GET /driver/me', {});
  const updated = (job: DriverJob): DriverJob => (job.id === jobId ? answer : job);
  const run = home?.run && { ...home.run, jobs: home.run.jobs.map(updated) };
  if (home?.job) setCached('GET /driver/me', {}, { ...home, job: updated(home.job), run });
  return answer;
}

export async function putDoorPhoto(id: string, file: PickedFile): Promise<void> {
  await api('PUT /orders/:id/door-photo', { params: { id }, file });
}

/** A refused step means that the job changed without the driver hearing of it. */
export function refreshAfterStep(jobId: string, refused: boolean): void {
  if (refused) Object.values(jobRoutes).forEach((route) => void refresh(route, { params: { id: jobId } }));
  void refreshHome();
  void refresh('GET /driver/jobs');
}

const afterLatePayment = {
  store: storeJob,
  refresh: (): Promise<unknown> => Promise.all([refreshHome(), refresh('GET /driver/jobs')]),
};
export const useRecordPaidAfterAll = defineMutation(stepRoutes.collectCash, afterLatePayment);
export const useRecordCardAfterAll = defineMutation(stepRoutes.collectCard, afterLatePayment);

function applyJobChange(job: JobVersion & { status: string }): void {
  if (['delivered', 'completed', 'cancelled'].includes(job.status)) void refresh('GET /driver/statement');
  void refreshIfBehind(job, 'GET /driver/me');
  void refreshIfBehind(job, 'GET /driver/jobs');
}

export const driverUpdates: EventUpdates = {
  'offer.new': refreshHome,
  'offer.expired': refreshHome,
  'driver.changed': refreshHome,
  'application.changed': refreshHome,
  'order.status': applyJobChange,
  'ride.status': applyJobChange,
};
