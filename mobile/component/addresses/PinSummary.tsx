import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Banner, ErrorLine, IconDisc, LinkButton, StatusChip, Text } from '@/component/common';
import { isRefusal } from '@/services/attempts';
import { formatDistance } from '@/utils/format';
import type { Pin } from './usePin';

/** The street under the pin, how sure the device is, and why the pin will not do, if it will not. */
export function PinSummary({ pin, problem }: { pin: Pin; problem?: string }): ReactNode {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const { place, point, accuracyM, poor, error } = pin;
  const waiting = t(!point ? 'addresses.noPin' : error ? 'addresses.unnamed' : 'addresses.naming');
  return (
    <View className="gap-2">
      <View aria-live="polite" className="min-h-12 flex-row items-center gap-3">
        <IconDisc icon="location" tone="soft" size={46} />
        <View className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-1">
          <View className="shrink grow" style={{ flexBasis: 124 * fontScale }}>
            <Text variant={place ? 'heading' : 'text'} color={place ? 'ink' : 'body'}>
              {place?.title ?? waiting}
            </Text>
            {place?.area ? <Text variant="small">{place.area}</Text> : null}
          </View>
          {accuracyM !== undefined && (
            <StatusChip
              icon="locate"
              tone={poor ? 'danger' : 'success'}
              label={t('addresses.within', { distance: formatDistance(accuracyM) })}
            />
          )}
        </View>
      </View>
      {poor && <Banner icon="hand-left" title={t('addresses.poorPin')} />}
      <ErrorLine error={error} message={problem} />
      {error && !isRefusal(error) && <LinkButton label={t('common.retry')} onPress={pin.retry} />}
    </View>
  );
}
