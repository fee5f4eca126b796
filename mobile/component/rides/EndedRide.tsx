import type { CustomerRide } from '@moto/contract/rides';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CallButton } from '@/component/calls/CallButton';
import { Banner, Button, EmptyState, IconButton, Screen, SuccessView } from '@/component/common';
import { RateButton } from '@/component/feedback/RateButton';
import { methodName } from '@/component/payments/wording';
import { goHome, goTo } from '@/services/navigation';
import { formatMoney } from '@/utils/format';
import { FareCard } from './Fare';

function ReceiptButton({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  return <IconButton icon="receipt-outline" label={t('rides.receipt')} onPress={() => goTo('RideReceipt', { id })} />;
}

function CompletedRide({ ride }: { ride: CustomerRide }): ReactNode {
  const { t } = useTranslation();
  const cashDue = ride.paymentStatus === 'cash_due';
  return (
    <Screen
      title={t('rides.title')}
      right={<ReceiptButton id={ride.id} />}
      footer={
        <>
          <CallButton job={ride} to="driver" variant="pill" tone="outline" />
          <RateButton jobId={ride.id} kind="ride" />
          <Button variant="secondary" label={t('common.done')} onPress={() => goHome('RideTab')} />
        </>
      }
    >
      <SuccessView
        title={t('rides.status.completed')}
        body={cashDue ? t('rides.payCash', { fare: formatMoney(ride.fareKurus) }) : ride.dropText}
      >
        <FareCard trip={ride} caption={methodName(ride.payment)} />
        {ride.fareKurus !== ride.estimateKurus && (
          <Banner
            tone="neutral"
            icon="information-circle"
            title={t('rides.refared', { estimate: formatMoney(ride.estimateKurus) })}
          />
        )}
      </SuccessView>
    </Screen>
  );
}

export function EndedRide({ ride, onAgain }: { ride: CustomerRide; onAgain: () => void }): ReactNode {
  const { t } = useTranslation();
  if (ride.status === 'completed') return <CompletedRide ride={ride} />;
  const why = ride.endReason && ride.endReason !== 'customer' && t(`rides.ended.${ride.endReason}`);
  return (
    <Screen
      title={t('rides.title')}
      right={<ReceiptButton id={ride.id} />}
      footer={
        <>
          <Button label={t('rides.again')} onPress={onAgain} />
          <Button variant="secondary" label={t('common.done')} onPress={() => goHome('RideTab')} />
        </>
      }
    >
      <EmptyState
        art={ride.status === 'no_driver' ? 'hourglass' : 'motorcycle'}
        title={t(`rides.status.${ride.status}`)}
        body={[why, t('rides.ended.free')].filter(Boolean).join(' ')}
      />
    </Screen>
  );
}
