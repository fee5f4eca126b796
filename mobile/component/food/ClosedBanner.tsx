import { MINUTE } from '@moto/contract/policy';
import type { Restaurant } from '@moto/contract/restaurants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/component/common';
import { useNow } from '@/services/clock';
import { formatDateTime, formatTime } from '@/utils/format';

const CLOSING_SOON_MS = 30 * MINUTE;

function ClosingSoon({ closesAt }: { closesAt: string }): ReactNode {
  const { t } = useTranslation();
  if (Date.parse(closesAt) - useNow(MINUTE) > CLOSING_SOON_MS) return null;
  return <Banner icon="time" title={t('food.closesAt', { time: formatTime(closesAt) })} body={t('food.orderBefore')} />;
}

/** Draws nothing unless the restaurant is closed, or about to close. */
export function ClosedBanner({ restaurant: { open, opensAt, closesAt } }: { restaurant: Restaurant }): ReactNode {
  const { t } = useTranslation();
  if (open) return closesAt ? <ClosingSoon closesAt={closesAt} /> : null;
  const body = opensAt
    ? `${t('food.opensAt', { when: formatDateTime(opensAt) })}\n${t('food.later.possible')}`
    : t('food.opensUnknown');
  return <Banner tone="danger" icon="moon" title={t('food.closed')} body={body} />;
}
