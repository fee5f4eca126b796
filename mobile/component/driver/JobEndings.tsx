import type { DriverJob } from '@moto/contract/driving';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ContactRow } from '@/component/calls/ContactRow';
import { CallSupportButton } from '@/component/calls/CallSupportButton';
import { Button, EmptyState, Screen, StatusChip, SuccessView } from '@/component/common';
import { goToWorkspace } from '@/services/navigation';
import { formatMoney } from '@/utils/format';
import { TodaysEarnings } from './AmountCard';
import { PaidAfterAll } from './PaidAfterAll';
import { jobsOf, useDriverHome } from './queries';
import { openActiveJob, useStopsLeft } from './run';
import { WaitingSteps } from './Warnings';

const goToDriverHome = (): void => goToWorkspace('DriverHome');

function Ending({ job, children }: { job?: DriverJob; children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const next = useStopsLeft().find((stop) => stop.job.id !== job?.id)?.job;
  return (
    <Screen
      title={job && `#${job.code}`}
      left="close"
      onBack={goToDriverHome}
      right={job && <ContactRow job={job} to="customer" variant="icon" />}
      footer={
        next ? (
          <Button
            label={t('driver.run.next', { code: next.code })}
            iconAfter="arrow-forward"
            onPress={() => openActiveJob(next)}
          />
        ) : (
          <Button label={t('driver.end.back')} onPress={goToDriverHome} />
        )
      }
    >
      {children}
      <WaitingSteps />
    </Screen>
  );
}

export function JobFinished({ job, unpaid }: { job: DriverJob; unpaid: boolean }): ReactNode {
  const { t } = useTranslation();
  const home = useDriverHome().data;
  const counted = home && jobsOf(home).every(({ id }) => id !== job.id);
  return (
    <Ending job={job}>
      {unpaid ? (
        <EmptyState art="headphones" title={t('driver.end.unpaid')} body={t('driver.cash.notPaidBody')} />
      ) : (
        <SuccessView
          title={t(`driver.end.${job.kind}`)}
          body={t('driver.end.earned', { amount: formatMoney(job.earningsKurus) })}
        >
          {job.kind === 'order' && job.tipKurus ? (
            <StatusChip
              tone="success"
              icon="heart"
              label={t('driver.tip.included', { amount: formatMoney(job.tipKurus) })}
              className="self-center"
            />
          ) : null}
          {counted && <TodaysEarnings {...home.today} />}
        </SuccessView>
      )}
      <PaidAfterAll job={job} />
    </Ending>
  );
}

export function JobCancelled({ job }: { job: DriverJob }): ReactNode {
  const { t } = useTranslation();
  return (
    <Ending job={job}>
      <EmptyState art="scooter" title={t('driver.end.cancelled')} body={t(`driver.end.cancelledBody.${job.kind}`)} />
      {job.kind === 'order' && <CallSupportButton tone="outline" />}
    </Ending>
  );
}

export function JobGone(): ReactNode {
  const { t } = useTranslation();
  return (
    <Ending>
      <EmptyState art="scooter" title={t('driver.end.gone')} body={t('driver.end.goneBody')} />
    </Ending>
  );
}
