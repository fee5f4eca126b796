import { shifted } from '@moto/contract/geometry';
import { MIN_RADIUS_KM, type OwnRestaurant } from '@moto/contract/partner';
import { MAX_RADIUS_KM } from '@moto/contract/restaurants';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, IconButton, Sheet, Text } from '@/component/common';
import { AreaCircle, MapView, Marker, MarkerDisc } from '@/component/map';
import { formatDistance } from '@/utils/format';
import { useCramped } from '@/utils/useCramped';
import { useUpdateRestaurant } from '../queries';

const STEP_KM = 0.5;

export function RadiusSheet({ restaurant, onClose }: { restaurant: OwnRestaurant; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const [radiusKm, setRadius] = useState(restaurant.radiusKm);
  const save = useUpdateRestaurant({ onSuccess: onClose });
  const radiusM = radiusKm * 1000;
  const centre = { lat: restaurant.lat, lng: restaurant.lng };
  const footer = (
    <Button label={t('common.save')} busy={save.isPending} onPress={() => save.mutate({ body: { radiusKm } })} />
  );
  return (
    <Sheet title={t('partner.radius.title')} onClose={onClose} footer={footer}>
      <View className={`overflow-hidden rounded-card ${useCramped() ? 'h-48' : 'h-72'}`}>
        <MapView
          interactive={false}
          camera={{ fit: [shifted(centre, -radiusM, -radiusM), shifted(centre, radiusM, radiusM)] }}
        >
          <AreaCircle centre={centre} radiusM={radiusM} />
          <Marker at={centre}>
            <MarkerDisc icon="restaurant" />
          </Marker>
        </MapView>
      </View>
      <View className="flex-row items-center justify-center gap-6">
        <IconButton
          icon="remove"
          label={t('partner.radius.smaller')}
          disabled={radiusKm <= MIN_RADIUS_KM}
          onPress={() => setRadius(Math.max(MIN_RADIUS_KM, radiusKm - STEP_KM))}
        />
        <Text variant="title" aria-live="polite">
          {formatDistance(radiusM)}
        </Text>
        <IconButton
          icon="add"
          label={t('partner.radius.larger')}
          disabled={radiusKm >= MAX_RADIUS_KM}
          onPress={() => setRadius(Math.min(MAX_RADIUS_KM, radiusKm + STEP_KM))}
        />
      </View>
    </Sheet>
  );
}
