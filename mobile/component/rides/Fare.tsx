import type { Trip } from '@moto/contract/fares';
import { policy } from '@moto/contract/policy';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Art, Card, LinkButton, ListRow, Sheet, Text, ValueRow } from '@/component/common';
import { useTariff } from '@/services/service';
import { formatDistance, formatDuration, formatMoney } from '@/utils/format';

/** `caption` says what the amount is: an estimate, or how it is paid. */
export function FareCard({
  trip,
  caption,
}: {
  trip: Trip & { fareKurus: number; creditKurus: number };
  caption: string;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Card bare tone="live" className="px-3 py-2">
      <ListRow
        leading={<Art name="motorcycle" size={40} />}
        title={t('rides.product')}
        subtitle={`${formatDistance(trip.distanceM)} · ${formatDuration(trip.durationS)}`}
        trailing={
          <View className="shrink items-end">
            <Text variant="title">{formatMoney(trip.fareKurus)}</Text>
            <Text variant="label">{caption}</Text>
          </View>
        }
      />
      {trip.creditKurus > 0 && (
        <Text variant="smallStrong" color="success">
          {t('payments.credit.pays', { amount: formatMoney(trip.creditKurus) })}
        </Text>
      )}
    </Card>
  );
}

const rates = ['fareBaseKurus', 'farePerKmKurus', 'farePerMinuteKurus', 'minimumFareKurus'] as const;

export function HowFaresWork(): ReactNode {
  const { t } = useTranslation();
  const tariff = useTariff();
  const [open, setOpen] = useState(false);
  return (
    <>
      <LinkButton
        icon="information-circle-outline"
        color="body"
        label={t('rides.fares.link')}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={t('rides.fares.title')} onClose={() => setOpen(false)}>
          {tariff &&
            rates.map((rate) => (
              <ValueRow key={rate} label={t(`rides.fares.${rate}`)} value={formatMoney(tariff[rate])} />
            ))}
          <Text color="body">{t('rides.fares.rule', { percent: policy.rides.refareAbovePercent - 100 })}</Text>
        </Sheet>
      )}
    </>
  );
}
