import type { CustomerOrder } from '@moto/contract/orders';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, LinkButton, ListRow, ServerImage } from '@/component/common';
import { serverNow } from '@/services/clock';
import { formatDate } from '@/utils/format';

/** The courier's picture of where the order was left. It draws nothing for an order that has none. */
export function DoorPhoto({ order: { id, doorPhotoUntil } }: { order: CustomerOrder }): ReactNode {
  const { t } = useTranslation();
  const [failed, setFailed] = useState(false);
  // The device keeps an order for longer than the server keeps its photo.
  if (!doorPhotoUntil || Date.parse(doorPhotoUntil) <= serverNow()) return null;
  return (
    <Card bare>
      <View className="h-64 items-center justify-center bg-field">
        {failed ? (
          <LinkButton icon="refresh" label={t('food.doorPhoto.retry')} onPress={() => setFailed(false)} />
        ) : (
          <ServerImage
            path={`/orders/${id}/door-photo`}
            label={t('food.doorPhoto.name')}
            contentFit="contain"
            onError={() => setFailed(true)}
          />
        )}
      </View>
      <ListRow
        icon="camera"
        iconTone="soft"
        title={t('food.doorPhoto.name')}
        subtitle={t('food.doorPhoto.until', { date: formatDate(doorPhotoUntil) })}
        className="p-3.5"
      />
    </Card>
  );
}
