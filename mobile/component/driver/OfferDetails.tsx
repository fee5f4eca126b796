import type { Offer } from '@moto/contract/driving';
import { policy } from '@moto/contract/policy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { areaName } from '@/component/addresses/wording';
import {
  Banner,
  Countdown,
  DishPicture,
  Divider,
  IconDisc,
  StatusChip,
  PINNED_TEXT_SCALE,
  Text,
  type DiscTone,
  type IconName,
} from '@/component/common';
import { CoarseTripMap, pickupIcons } from '@/component/map';
import { formatDistance, formatMoney } from '@/utils/format';
import { useCramped } from '@/utils/useCramped';
import { collectionWords, rideArt } from './wording';

/** On a shorter screen the map gives way, so that both addresses show without scrolling. */
const HEIGHT_WITH_MAP = 720;

interface StopProps {
  icon: IconName;
  tone: DiscTone;
  label: string;
  title: string;
  detail: string | undefined;
}

/** Two lines at most, since there is no time to scroll. */
function Stop({ icon, tone, label, title, detail }: StopProps): ReactNode {
  const cramped = useCramped();
  return (
    <View className="flex-row items-center gap-3">
      <IconDisc icon={icon} tone={tone} size={cramped ? 32 : 40} />
      <View className="flex-1">
        <Text variant="label" maxFontSizeMultiplier={PINNED_TEXT_SCALE}>
          {label}
        </Text>
        <Text variant="strong" numberOfLines={2} maxFontSizeMultiplier={PINNED_TEXT_SCALE}>
          {title}
        </Text>
        {detail && !cramped ? <Text variant="small">{detail}</Text> : null}
      </View>
    </View>
  );
}

export function OfferDetails({ offer }: { offer: Offer }): ReactNode {
  const { t } = useTranslation();
  const cramped = useCramped();
  const mapless = useCramped(HEIGHT_WITH_MAP);
  const { kind, restaurant, pickup, drop, toPickupM, distanceM, cashToCollectKurus: cash } = offer;
  return (
    <>
      <View className="flex-row items-center gap-3">
        {!cramped && <DishPicture picture={restaurant ?? rideArt} size={52} />}
        <View className="flex-1">
          {!cramped && <Text variant="label">{t('driver.offer.new')}</Text>}
          <Text role="heading" variant="title">
            {t(`driver.kind.${kind}`)}
          </Text>
        </View>
        <Countdown deadline={offer.expiresAt} totalMs={policy.matching.offerMs} />
      </View>
      {offer.run && (
        <Banner
          icon="add-circle"
          title={t(`driver.run.${offer.run.followsLastStop ? 'follows' : 'joins'}`, {
            distance: formatDistance(offer.run.addedM),
            amount: formatMoney(offer.earningsKurus),
          })}
        />
      )}
      {!mapless && (
        <CoarseTripMap
          trip={offer}
          className={`overflow-hidden rounded-2xl ${offer.run ? 'h-[130px]' : 'h-[190px]'}`}
        />
      )}
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <View>
          <Text variant="label" maxFontSizeMultiplier={PINNED_TEXT_SCALE}>
            {t('driver.offer.earn')}
          </Text>
          <Text variant="display">{formatMoney(offer.earningsKurus)}</Text>
        </View>
        <StatusChip
          tone={cash ? 'brand' : 'neutral'}
          icon={cash && !offer.needsTerminal ? 'cash-outline' : 'card-outline'}
          label={collectionWords(offer)}
          className="shrink"
        />
      </View>
      <Divider />
      <Stop
        icon={pickupIcons[kind]}
        tone="brand"
        label={t('driver.offer.pickup', { distance: formatDistance(toPickupM) })}
        title={restaurant?.name ?? areaName(pickup)}
        detail={restaurant ? areaName(pickup) : undefined}
      />
      <Stop
        icon="flag"
        tone="dark"
        label={t('driver.offer.drop', { distance: formatDistance(distanceM) })}
        title={areaName(drop)}
        detail={t(`driver.later.${kind}`)}
      />
    </>
  );
}
