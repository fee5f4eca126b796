import type { CustomerRide } from '@moto/contract/rides';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ContactRow } from '@/component/calls/ContactRow';
import { Banner, Button, EmptyState, IconButton, Screen, SuccessView } from '@/component/common';
import { RateButton } from '@/component/feedback/RateButton';
import { toPayOf } from '@/component/jobs/ownJobs';
import { methodName } from '@/component/payments/wording';
import { goHome, goTo } from '@/services/navigation';
import { formatMoney } from '@/utils/format';
import { FareCard } from './Fare';

/** `next` is the main thing left to do. */
function Ending({ ride, next, children }: { ride: CustomerRide; next: ReactNode; children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const openReceipt = (): void => goTo('RideReceipt', { id: ride.id });
  return (
    <Screen
      title={t('rides.title')}
      right={<IconButton icon="receipt-outline" label={t('history.receipt')} onPress={openReceipt} />}
      footer={
        <>
          {next}
          <Button variant="secondary" label={t('common.done')} onPress={() => goHome('RideTab')} />
        </>
      }
    >
      {children}
    </Screen>
  );
}

function CompletedRide({ ride }: { ride: CustomerRide }): ReactNode {
  const { t } = useTranslation();
  const cashDue = ride.paymentStatus === 'cash_due';
  const fare = formatMoney(toPayOf(ride));
  const pleasePay =
    ride.payment.kind === 'terminal' ? t('payments.payOnTerminal', { amount: fare }) : t('rides.payCash', { fare });
  return (
    <Ending ride={ride} next={<RateButton jobId={ride.id} kind="ride" />}>
      <SuccessView title={t('rides.status.completed')} body={cashDue ? pleasePay : ride.dropText}>
        <FareCard trip={ride} caption={methodName(ride.payment)} />
        {ride.fareKurus !== ride.estimateKurus && (
          <Banner
            tone="neutral"
            icon="information-circle"
            title={t('rides.refared', { estimate: formatMoney(ride.estimateKurus) })}
          />
        )}
        <ContactRow job={ride} to="driver" tone="outline" small />
      </SuccessView>
    </Ending>
  );
}

export function EndedRide({ ride, onAgain }: { ride: CustomerRide; onAgain: () => void }): ReactNode {
  const { t } = useTranslation();
  if (ride.status === 'completed') return <CompletedRide ride={ride} />;
  const why = ride.endReason && ride.endReason !== 'customer' && t(`rides.ended.${ride.endReason}`);
  return (
    <Ending ride={ride} next={<Button label={t('rides.again')} onPress={onAgain} />}>
      <EmptyState
        art={ride.status === 'no_driver' ? 'hourglass' : 'motorcycle'}
        title={t(`rides.status.${ride.status}`)}
        body={[why, t('rides.ended.free')].filter(Boolean).join(' ')}
      />
    </Ending>
  );
}
