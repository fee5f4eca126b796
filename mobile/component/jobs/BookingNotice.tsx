import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/component/common';
import type { Booking } from './useBooking';

/** Says what became of a request that got no verdict. */
export function BookingNotice({ booking: { kind, state, error } }: { booking: Booking }): ReactNode {
  const { t } = useTranslation();
  if (error || (state !== 'checking' && state !== 'failed')) return null;
  return (
    <Banner
      icon={state === 'checking' ? 'time' : 'alert-circle'}
      title={t(`jobs.${state}.${kind}`)}
      body={t(`jobs.${state}.body`)}
    />
  );
}
