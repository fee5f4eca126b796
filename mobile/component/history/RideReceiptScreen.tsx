import type { CustomerRide } from '@moto/contract/rides';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView, Screen, Text } from '@/component/common';
import { useOwnRide } from '@/component/jobs/queries';
import { AmountRows } from '@/component/payments/AmountRows';
import { EndRows } from '@/component/rides/EndRows';
import { endsOf } from '@/component/rides/ends';
import type { ScreenProps } from '@/services/navigation';
import { formatMoney } from '@/utils/format';
import { endReasonOf, fareAmounts } from './lines';
import { Receipt } from './Receipt';

function Fare({ ride }: { ride: CustomerRide }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <AmountRows lines={fareAmounts(ride)} />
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
        {(ride) => (
          <Receipt
            job={ride}
            items={!endReasonOf(ride) && <Fare ride={ride} />}
            places={<EndRows {...endsOf(ride)} />}
          />
        )}
      </QueryView>
    </Screen>
  );
}
