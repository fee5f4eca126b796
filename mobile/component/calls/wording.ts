import type { MissedCall } from '@moto/contract/calls';
import { t } from 'i18next';
import { sideKey } from '@/component/chat/wording';

export function missedCallTitle({ from, job }: Pick<MissedCall, 'from' | 'job'>): string {
  return t(`calls.missed.${sideKey(from, job?.kind)}`);
}

/** As it is keyed in Turkey: 0850 000 00 01. Another country's number stays in international form. */
export function asDialled(number: string): string {
  return number.replace(/^\+90(\d{3})(\d{3})(\d{2})(\d{2})$/, '0$1 $2 $3 $4');
}
