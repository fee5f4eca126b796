import type { DriverJob } from '@moto/contract/driving';
import { formatMoney } from '@/utils/format';

export const rideArt = { art: 'motorcycle' } as const;

/** Where the customer has said which note they will pay with. */
export function changeDue(job: DriverJob): { note: string; change: string } | undefined {
  const noteKurus = job.kind === 'order' ? job.payingWithKurus : null;
  if (!noteKurus || noteKurus <= job.cashToCollectKurus) return undefined;
  return { note: formatMoney(noteKurus), change: formatMoney(noteKurus - job.cashToCollectKurus) };
}
