import type { CustomerRide } from '@moto/contract/rides';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView, Screen, Text, ValueRow } from '@/component/common';
import { useOwnRide } from '@/component/jobs/queries';
import { AmountRows } from '@/component/payments/AmountRows';
import { totalLines } from '@/component/payments/bill';
import { EndRows } from '@/component/rides/EndRows';
import { endsOf } from '@/component/rides/ends';
import type { ScreenProps } from '@/services/navigation';
import { formatDistance, formatDuration, formatMoney } from '@/utils/format';
import { Receipt } from './Receipt';

function Fare({ ride }: { ride: CustomerRide }): ReactNode {
  const { t } = useTranslation();
  const trip = { distance: formatDistance(ride.distanceM), time: formatDuration(ride.durationS) };
  return (
    <>
      {ride.fareLines.map(({ name, amountKurus }) => (
        <ValueRow key={name} label={t(`history.fare.${name}`, trip)} value={formatMoney(amountKurus)} />
      ))}
      <AmountRows lines={totalLines(ride.fareKurus, ride.creditKurus)} />
      {ride.fareKurus > ride.estimateKurus && (
        <Text variant="small">{t('history.fare.longer', { estimate: formatMoney(ride.estimateKurus) })}</Text>
      )}
    </>
  );
}

export default function RideReceiptScreen({ route }: ScreenProps<'RideReceipt'>): ReactNode {
  const { t } = useTranslation();
  const query = useOwnRide(route.params.id);
  return (
    <Screen title={t('history.receipt')}>
      <QueryView query={query}>
        {(ride) => {
          const reason = ride.status === 'no_driver' ? ride.status : ride.endReason;
          return (
            <Receipt
              job={ride}
              endReason={reason && t(`history.rideEndReasons.${reason}`)}
              items={!reason && <Fare ride={ride} />}
              places={<EndRows {...endsOf(ride)} />}
            />
          );
        }}
      </QueryView>
    </Screen>
  );
}
