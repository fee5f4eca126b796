import type { Restaurant } from '@moto/contract/restaurants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/component/common';
import { formatDateTime } from '@/utils/format';

/** Draws nothing while the restaurant is open. */
export function ClosedBanner({ restaurant: { open, opensAt } }: { restaurant: Restaurant }): ReactNode {
  const { t } = useTranslation();
  if (open) return null;
  const body = opensAt ? t('food.opensAt', { when: formatDateTime(opensAt) }) : t('food.opensUnknown');
  return <Banner tone="danger" icon="moon" title={t('food.closed')} body={body} />;
}
