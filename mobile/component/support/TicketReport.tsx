import type { Ticket, Trip } from '@moto/contract/support';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/component/common';
import { useOwnJob } from '@/component/jobs/queries';
import { Refunds } from '@/component/payments/Refunds';
import { PhotoButtons } from './PhotoButtons';
import { useAttachPhoto } from './queries';
import { ReportedLines } from './ReportedLines';

function Outcome({ trip }: { trip: Trip }): ReactNode {
  return <Refunds refunds={useOwnJob(trip.kind, trip.id).data?.refunds ?? []} />;
}

/** For a ticket's owner: what they reported, and what they have got back. */
export function TicketReport({
  ticket: { id, lines, hasPhoto, status, refundedKurus, trip },
}: {
  ticket: Ticket;
}): ReactNode {
  const { t } = useTranslation();
  const attach = useAttachPhoto();
  return (
    <>
      <ReportedLines lines={lines} photoPath={hasPhoto ? `/tickets/${id}/photo` : null}>
        {!hasPhoto && status !== 'closed' && refundedKurus === 0 && (
          <PhotoButtons busy={attach.isPending} onPick={(file) => attach.mutate({ params: { id }, file })} />
        )}
      </ReportedLines>
      {lines.length > 0 && status === 'open' && refundedKurus === 0 && (
        <Banner icon="checkmark-circle" title={t('refunds.received')} />
      )}
      {trip && refundedKurus > 0 && <Outcome trip={trip} />}
    </>
  );
}
