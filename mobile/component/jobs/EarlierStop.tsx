import type { DriverCard } from '@moto/contract/jobs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/component/common';

/** The driver is not coming straight, or their marker is resting, so it gives no route and no time of arrival. */
export function isOnDetour(driver: DriverCard | null): boolean {
  return Boolean(driver?.stopBefore ?? driver?.resting);
}

export function EarlierStop({ driver }: { driver: DriverCard | null }): ReactNode {
  const { t } = useTranslation();
  if (!driver || !isOnDetour(driver)) return null;
  return (
    <Banner
      tone="neutral"
      icon="scooter"
      title={t(driver.stopBefore ? 'jobs.stopBefore' : 'jobs.mapResting')}
      body={(driver.position ?? driver.resting) ? t('jobs.whyMapRests') : undefined}
    />
  );
}
