import type { OpeningRange } from '@moto/contract/hours';
import type { Restaurant } from '@moto/contract/restaurants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, ListRow, QueryView, Sheet, Skeleton, Text } from '@/component/common';
import { MapView } from '@/component/map';
import { weekWords } from '@/component/restaurants/hours';
import { serverNow } from '@/services/clock';
import { formatWeekday } from '@/utils/format';
import { useAboutRestaurant } from '../queries';
import { RestaurantMarker } from '../RestaurantMarker';

function Week({ hours }: { hours: OpeningRange[] }): ReactNode {
  const today = formatWeekday(serverNow());
  return weekWords(hours).map(({ day, times }) => (
    <View
      key={day}
      accessible
      role="group"
      aria-label={`${day} ${times}`}
      className={`flex-row flex-wrap justify-between gap-x-3 rounded-xl px-3 py-1.5 ${day === today ? 'bg-brand-soft' : 'bg-white'}`}
    >
      <Text variant={day === today ? 'smallStrong' : 'small'}>{day}</Text>
      <Text variant={day === today ? 'smallStrong' : 'small'} color="ink" className="shrink">
        {times}
      </Text>
    </View>
  ));
}

export function AboutSheet({ restaurant, onClose }: { restaurant: Restaurant; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const about = useAboutRestaurant(restaurant.id);
  return (
    <Sheet tall title={restaurant.name} onClose={onClose}>
      <Card bare>
        <View pointerEvents="none" className="h-32">
          <MapView interactive={false} camera={{ fit: [restaurant] }}>
            <RestaurantMarker restaurant={restaurant} />
          </MapView>
        </View>
        <ListRow
          icon="location"
          iconTone="soft"
          label={t('food.about.address')}
          title={restaurant.area}
          className="p-3.5"
        />
      </Card>
      <QueryView query={about} skeleton={<Skeleton rows={3} />}>
        {({ hours, legalName, address }) => (
          <>
            <Card>
              <ListRow icon="time" iconTone="soft" title={t('partner.hours.title')} className="mb-1.5" />
              <Week hours={hours} />
            </Card>
            <Card>
              <ListRow
                icon="storefront"
                iconTone="soft"
                label={t('legal.seller')}
                title={legalName || restaurant.name}
                subtitle={address || (legalName ? undefined : t('legal.noSellerDetails'))}
              />
            </Card>
          </>
        )}
      </QueryView>
    </Sheet>
  );
}
