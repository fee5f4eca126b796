import type { DriverJob } from '@moto/contract/driving';
import type { CoarsePlace } from '@moto/contract/jobs';
import { formatMoney } from '@/utils/format';

export const rideArt = { art: 'motorcycle' } as const;

/** "Şair Nefi Sokağı, Caferağa". Where the map knows no street, the two are the same. */
export function areaName({ street, neighbourhood }: CoarsePlace): string {
  return [...new Set([street, neighbourhood])].filter(Boolean).join(', ');
}

/** Where the customer has said which note they will pay with. */
export function changeDue(job: DriverJob): { note: string; change: string } | undefined {
  const noteKurus = job.kind === 'order' ? job.payingWithKurus : null;
  if (!noteKurus || noteKurus <= job.cashToCollectKurus) return undefined;
  return { note: formatMoney(noteKurus), change: formatMoney(noteKurus - job.cashToCollectKurus) };
}
