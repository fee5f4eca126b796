import type { Restaurant } from '@moto/contract/restaurants';
import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DeliveryAddressCard } from '@/component/addresses/DeliveryAddressCard';
import { Chip, Cover, HEADER_HEIGHT, Icon, StatusChip, Text } from '@/component/common';
import { Average } from '@/component/restaurants/Average';
import { useTariff } from '@/services/service';
import { formatMoney } from '@/utils/format';
import { AllergenSheet } from '../allergens/AllergenSheet';
import { ClosedBanner } from '../ClosedBanner';
import { etaRange } from '../wording';
import { AboutSheet } from './AboutSheet';
import { useCoverHeight } from './useMenuScroll';

/** The top of a restaurant's page: its cover, its terms, and where the food would go. */
export const RestaurantIntro = memo(function RestaurantIntro({ restaurant }: { restaurant: Restaurant }): ReactNode {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const coverHeight = useCoverHeight();
  const [sheet, setSheet] = useState<'about' | 'allergens'>();
  const close = (): void => setSheet(undefined);
  const eta = restaurant.open && etaRange(restaurant);
  const tariff = useTariff();
  const terms =
    tariff &&
    t('food.menu.terms', {
      fee: formatMoney(tariff.deliveryFeeKurus),
      minimum: formatMoney(tariff.minimumOrderKurus),
    });
  return (
    <>
      <Cover picture={restaurant} around={restaurant.coverArt} height={top + HEADER_HEIGHT + coverHeight} />
      <View className="-mt-3 gap-2.5 rounded-t-card bg-white px-5 pb-1 pt-4">
        <View className="gap-0.5">
          <View className="flex-row items-center justify-between gap-2">
            <Text role="heading" variant="title" className="shrink">
              {restaurant.name}
            </Text>
            <Average ratingAvg={restaurant.ratingAvg} />
          </View>
          <View className="flex-row flex-wrap items-center gap-x-3">
            {eta && (
              <View className="flex-row items-center gap-1">
                <Icon name="time-outline" size={16} color="body" />
                <Text variant="small">{eta}</Text>
              </View>
            )}
            <View className="shrink flex-row items-center gap-1">
              <Icon name="scooter" size={16} color="body" />
              <Text variant="small" className="shrink">
                {terms}
              </Text>
            </View>
          </View>
        </View>
        <StatusChip icon="pricetag" label={t('food.menu.samePrices')} className="self-start" />
        <View className="flex-row flex-wrap gap-x-2">
          <Chip
            outlined
            icon="information-circle-outline"
            label={t('food.about.title')}
            onPress={() => setSheet('about')}
          />
          <Chip outlined icon="leaf-outline" label={t('food.avoid.title')} onPress={() => setSheet('allergens')} />
        </View>
        <ClosedBanner restaurant={restaurant} />
        <DeliveryAddressCard restaurant={restaurant} />
      </View>
      {sheet === 'about' && <AboutSheet restaurant={restaurant} onClose={close} />}
      {sheet === 'allergens' && <AllergenSheet onClose={close} />}
    </>
  );
});
