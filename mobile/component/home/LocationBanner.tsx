import { metresBetween } from '@moto/contract/geometry';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, LinkButton } from '@/component/common';
import { POOR_ACCURACY_M, retryLocation, setPositionByHand, useDeviceLocation } from '@/services/location';
import { useDemo } from '@/services/service';
import { formatDistance } from '@/utils/format';

interface Props {
  /** Offers the manual search. A driver has none. */
  onSearch?: () => void;
  className?: string;
}

/** What is wrong with the device's location, and each way forward. Nothing while the fix is good. */
export function LocationBanner({ onSearch, className }: Props): ReactNode {
  const { t } = useTranslation();
  const { status, fix, byHand } = useDeviceLocation();
  const demo = useDemo();

  const outside = demo && fix && !byHand && metresBetween(fix, demo.spot) > demo.radiusKm * 1000;
  const poor = fix && fix.accuracyM > POOR_ACCURACY_M;
  const trouble = outside ? 'outside' : poor ? 'poor' : status;
  // A browser's prompt can stay unanswered, so the demo does not wait to offer its spot.
  if (trouble === 'found' || (trouble === 'locating' && !demo)) return null;

  return (
    <Banner
      className={className}
      icon="location"
      title={t(`home.location.${trouble}`)}
      body={
        trouble === 'poor' ? t('home.location.poorBody', { distance: formatDistance(fix?.accuracyM ?? 0) }) : undefined
      }
      trailing={
        trouble !== 'outside' &&
        trouble !== 'locating' && <LinkButton label={t('common.retry')} onPress={retryLocation} />
      }
    >
      {(demo ?? onSearch) && (
        <>
          {demo && <Button small label={t('home.location.useDemoSpot')} onPress={() => setPositionByHand(demo.spot)} />}
          {onSearch && (
            <Button small variant={demo ? 'outline' : 'primary'} label={t('home.location.search')} onPress={onSearch} />
          )}
        </>
      )}
    </Banner>
  );
}
