import type { Offer } from '@moto/contract/driving';
import { policy } from '@moto/contract/policy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Countdown, DishPicture, Divider, ListRow, StatTile, Text } from '@/component/common';
import { AreaCircle, MapView, Marker, MarkerDisc, RouteLine } from '@/component/map';
import { formatDistance, formatMoney } from '@/utils/format';
import { areaName, pickupIcons, rideArt } from './wording';

const AREA_RADIUS_M = policy.jobs.coarseGridM * Math.SQRT1_2;
/** On a shorter screen the map gives way, so that both addresses show without scrolling. */
const HEIGHT_WITH_MAP = 700;

/** Areas and a straight line: an offer gives no route to anybody's door. */
function OfferMap({ offer: { kind, pickup, drop } }: { offer: Offer }): ReactNode {
  return (
    <View pointerEvents="none" className="h-[190px] overflow-hidden rounded-2xl">
      <MapView interactive={false} camera={{ fit: [pickup, drop] }}>
        {kind === 'ride' && <AreaCircle centre={pickup} radiusM={AREA_RADIUS_M} />}
        <AreaCircle centre={drop} radiusM={AREA_RADIUS_M} tone="ink" />
        <RouteLine points={[pickup, drop]} dotted />
        <Marker at={pickup}>
          <MarkerDisc icon={pickupIcons[kind]} tone="brand" />
        </Marker>
        <Marker at={drop}>
          <MarkerDisc icon="flag" />
        </Marker>
      </MapView>
    </View>
  );
}

export function OfferDetails({ offer }: { offer: Offer }): ReactNode {
  const { t } = useTranslation();
  const { height, fontScale } = useWindowDimensions();
  const roomForMap = height / fontScale >= HEIGHT_WITH_MAP;
  const { kind, restaurant, pickup, drop, toPickupM, distanceM, cashToCollectKurus: cash } = offer;
  return (
    <>
      <View className="flex-row items-center gap-3">
        <DishPicture picture={restaurant ?? rideArt} size={52} />
        <View className="flex-1">
          <Text variant="label">{t('driver.offer.new')}</Text>
          <Text role="heading" variant="title">
            {t(`driver.kind.${kind}`)}
          </Text>
        </View>
        <Countdown deadline={offer.expiresAt} totalMs={policy.matching.offerMs} />
      </View>
      {roomForMap && <OfferMap offer={offer} />}
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <View>
          <Text variant="label">{t('driver.offer.earn')}</Text>
          <Text variant="display">{formatMoney(offer.earningsKurus)}</Text>
        </View>
        <StatTile
          value={cash ? formatMoney(cash) : t('driver.offer.card')}
          label={t(cash ? 'driver.job.cash' : 'driver.job.noCash')}
        />
      </View>
      <Divider />
      <ListRow
        icon={pickupIcons[kind]}
        iconTone="brand"
        label={t('driver.offer.pickup', { distance: formatDistance(toPickupM) })}
        title={restaurant?.name ?? areaName(pickup)}
        subtitle={restaurant ? areaName(pickup) : undefined}
      />
      <ListRow
        icon="flag"
        iconTone="dark"
        label={t('driver.offer.drop', { distance: formatDistance(distanceM) })}
        title={areaName(drop)}
        subtitle={t(`driver.later.${kind}`)}
      />
    </>
  );
}
