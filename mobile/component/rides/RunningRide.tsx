import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { addressTitle } from '@/component/addresses/wording';
import { Card, DishPicture, ListRow } from '@/component/common';
import { openJob, useRunningRide } from '@/component/jobs/queries';

/** The way back to a ride under way. Draws nothing without one. */
export function RunningRide(): ReactNode {
  const { t } = useTranslation();
  const ride = useRunningRide();
  if (!ride) return null;
  return (
    <Card tone="live">
      <ListRow
        leading={<DishPicture picture={{ art: 'motorcycle' }} size={48} />}
        label={t('rides.underWay')}
        title={t(`rides.status.${ride.status}`)}
        subtitle={addressTitle({ text: ride.dropText })}
        onPress={() => openJob(ride)}
      />
    </Card>
  );
}
