import { policy } from '@moto/contract/policy';
import { isRefusal } from '@/services/attempts';
import { ageOf } from '@/services/clock';
import { deleteFile, lastingFile, type PickedFile } from '@/services/files';
import { storedValue } from '@/services/storedValue';
import { outbox, sendSteps } from './outbox';
import { putDoorPhoto } from './queries';

interface DoorPhoto {
  jobId: string;
  code: string;
  file: PickedFile;
  /** By the device's clock. */
  takenAt: number;
}

/** Photos that the server does not have yet. They queue apart from the steps, so that a slow upload holds none up. */
export const unsentPhotos = storedValue<DoorPhoto[]>('door-photos', []);
let sending: Promise<void> | undefined;

async function sendEach(): Promise<void> {
  await Promise.all([unsentPhotos.load(), sendSteps()]);
  for (const { jobId, file, takenAt } of unsentPhotos.get()) {
    const expired = ageOf(takenAt) > policy.doorPhotos.sendWithinMs;
    // The server takes a photo only once it has heard of the delivery.
    const awaitsStep = outbox.get().some((step) => step.jobId === jobId);
    const settled = expired || (!awaitsStep && (await putDoorPhoto(jobId, file).then(() => true, isRefusal)));
    if (!settled) continue;
    deleteFile(file.uri);
    await unsentPhotos.update((photos) => photos.filter((photo) => photo.jobId !== jobId));
  }
}

/** Each photo leaves the phone once it has been sent, has been refused, or is too old to send. */
export function sendDoorPhotos(): Promise<void> {
  sending ??= sendEach().finally(() => (sending = undefined));
  return sending;
}

/** Call it after the delivery's own step has been taken. */
export async function queueDoorPhoto(job: { id: string; code: string }, photo: PickedFile): Promise<void> {
  const file = await lastingFile(photo);
  await unsentPhotos.update((photos) => [...photos, { jobId: job.id, code: job.code, file, takenAt: Date.now() }]);
  void sendDoorPhotos();
}
