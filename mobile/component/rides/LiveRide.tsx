import { MINUTE, SECOND } from '@moto/contract/policy';
import type { CustomerRide } from '@moto/contract/rides';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { colors, Footnote, IconButton, MapScreen, Text } from '@/component/common';
import { ActivityIndicator } from '@/component/common/loaders';
import { DriverCard } from '@/component/jobs/DriverCard';
import { EarlierStop, isOnDetour } from '@/component/jobs/EarlierStop';
import { useDriverProgress, useFollowedDriver, type FollowedDriver } from '@/component/map';
import { methodName } from '@/component/payments/wording';
import { useNow } from '@/services/clock';
import { goTo } from '@/services/navigation';
import { formatDuration } from '@/utils/format';
import { EndRow, EndRows } from './EndRows';
import { endsOf, nextEndOf } from './ends';
import { FareCard } from './Fare';
import { RideActions } from './RideActions';
import { RideMap } from './RideMap';

/** While the driver has another stop to make or leave, their marker gives no time, so the server's counts. */
function useEtaS(ride: CustomerRide, driver: FollowedDriver): number | null {
  const { etaS, staleS } = useDriverProgress(driver);
  const now = useNow(5 * SECOND);
  if (!isOnDetour(ride.driver)) return staleS === null ? etaS : null;
  return ride.pickupEtaAt ? Math.max(MINUTE, Date.parse(ride.pickupEtaAt) - now) / SECOND : null;
}

function Headline({ ride, driver }: { ride: CustomerRide; driver: FollowedDriver }): ReactNode {
  const { t } = useTranslation();
  const etaS = useEtaS(ride, driver);
  const { fontScale } = useWindowDimensions();
  const { status } = ride;
  const moving = status === 'assigned' || status === 'on_trip';
  const eta = moving && etaS !== null && t(`rides.eta.${status}`, { time: formatDuration(etaS) });
  const handedBack = status === 'searching' && ride.steps.some((step) => step.status === 'assigned');
  const waiting =
    (status === 'searching' || status === 'arrived') && t(`rides.hint.${handedBack ? 'handedBack' : status}`);
  return (
    <View className="flex-row flex-wrap items-center gap-2">
      <View className="shrink grow" style={{ flexBasis: 150 * fontScale }}>
        <Text role="heading" aria-level={2} aria-live="polite" variant={eta ? 'small' : 'title'}>
          {t(`rides.status.${status}`)}
        </Text>
        {eta && <Text variant="title">{eta}</Text>}
        {waiting && <Text variant="small">{waiting}</Text>}
      </View>
      {status === 'searching' ? (
        <ActivityIndicator aria-hidden color={colors.ink} />
      ) : (
        <View className="items-center rounded-2xl bg-brand-soft px-3.5 py-2">
          <Text variant="label">{t('rides.code')}</Text>
          <Text variant="heading">#{ride.code}</Text>
        </View>
      )}
    </View>
  );
}

export function LiveRide({ ride }: { ride: CustomerRide }): ReactNode {
  const { t } = useTranslation();
  const { pickup, destination } = endsOf(ride);
  const onTrip = ride.status === 'on_trip';
  const to = ride.status === 'arrived' ? null : nextEndOf(ride);
  const driver = useFollowedDriver({ jobId: ride.id, position: ride.driver?.position, to });
  const askForHelp = (): void => goTo('NewTicket', { jobId: ride.id });
  return (
    <MapScreen
      title={t('rides.title')}
      right={<IconButton icon="help-buoy-outline" tone="white" label={t('rides.help')} onPress={askForHelp} />}
      map={<RideMap ride={ride} driver={driver} />}
      sheetKey={ride.status}
      footer={<RideActions ride={ride} />}
    >
      <Headline ride={ride} driver={driver} />
      <EarlierStop driver={ride.driver} />
      {ride.driver && <DriverCard driver={ride.driver} label={t('rides.yourDriver')} />}
      {onTrip ? <EndRow name="destination" end={destination} /> : <EndRows pickup={pickup} destination={destination} />}
      <FareCard trip={ride} caption={methodName(ride.payment)} />
      {!onTrip && !ride.canCancel && <Footnote text={t('rides.cancel.tooLate')} />}
      {ride.driver && <Footnote icon="shield-checkmark" text={t('calls.hidden')} />}
    </MapScreen>
  );
}
