import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ContactRow } from '@/component/calls/ContactRow';
import { Banner, Card, Footnote, LinkButton } from '@/component/common';
import { BlockButton } from '@/component/feedback/BlockButton';
import { DeliveryQuestion } from '@/component/feedback/DeliveryQuestion';
import { RateButton } from '@/component/feedback/RateButton';
import { DoorPhoto } from '@/component/food/DoorPhoto';
import { OrderPrecontract, PrecontractLink } from '@/component/food/Precontract';
import { DriverCard } from '@/component/jobs/DriverCard';
import type { OwnJob } from '@/component/jobs/ownJobs';
import { PaymentOutcome } from '@/component/payments/PaymentOutcome';
import { Refunds } from '@/component/payments/Refunds';
import { ComplaintButton } from '@/component/support/ComplaintButton';
import { goTo } from '@/services/navigation';
import { useServiceName } from '@/services/service';
import { wasFulfilled } from '@/utils/fulfilled';
import { JobSummary } from './JobSummary';
import { endReasonOf } from './lines';
import { SharePdfButton } from './pdf/SharePdfButton';

interface Props {
  job: OwnJob;
  /** The itemised amounts. A ride that never took place has none. */
  items: ReactNode;
  /** Where it went. */
  places: ReactNode;
}

/** What the receipts of orders and rides share. */
export function Receipt({ job, items, places }: Props): ReactNode {
  const { t } = useTranslation();
  const serviceName = useServiceName();
  const endReason = endReasonOf(job);
  return (
    <>
      <JobSummary job={job} />
      {job.kind === 'order' && <DeliveryQuestion orderId={job.id} />}
      {endReason && <Banner tone="danger" icon="close-circle" title={endReason} />}
      <Refunds refunds={job.refunds} />
      {items && <Card className="gap-2.5">{items}</Card>}
      {job.kind === 'order' && <ComplaintButton order={job} />}
      <PaymentOutcome job={job} />
      {job.endedAt && <SharePdfButton job={job} />}
      {job.kind === 'order' && <DoorPhoto order={job} />}
      <Card className="gap-2.5">{places}</Card>
      {job.driver && <DriverCard driver={job.driver} label={t(`history.driver.${job.kind}`)} />}
      <ContactRow job={job} to="driver" tone="outline" />
      <ContactRow job={job} to="restaurant" tone="outline" />
      {job.endedAt && <RateButton jobId={job.id} kind={job.kind} variant="outline" />}
      {wasFulfilled(job.status) && <BlockButton jobId={job.id} />}
      {job.kind === 'order' && (
        <PrecontractLink>
          <OrderPrecontract order={job} />
        </PrecontractLink>
      )}
      <LinkButton
        icon="help-buoy-outline"
        label={t('history.help')}
        onPress={() => goTo('NewTicket', { jobId: job.id })}
      />
      <Footnote text={`${serviceName} · #${job.code}`} />
    </>
  );
}
