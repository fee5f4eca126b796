import type { DeskCase } from '@moto/contract/desk';
import { subtotalOf } from '@moto/contract/pricing';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, StatusChip } from '@/component/common';
import { ReportedLines } from '@/component/support/ReportedLines';
import { formatMoney } from '@/utils/format';
import { RefundSheet } from '../jobs/RefundSheet';
import { useDeskJob } from '../queries';

/** The reported lines with their prices, two taps from being refunded. */
export function ComplaintCard({ ticket, jobId }: { ticket: DeskCase; jobId: string }): ReactNode {
  const { t } = useTranslation();
  const [refunding, setRefunding] = useState(false);
  const job = useDeskJob(jobId).data;
  const { id, lines, hasPhoto, refundedKurus } = ticket;
  return (
    <ReportedLines lines={lines} photoPath={hasPhoto ? `/desk/cases/${id}/photo` : null}>
      {refundedKurus > 0 && (
        <StatusChip
          tone="success"
          label={t('refunds.refunded', { amount: formatMoney(refundedKurus) })}
          className="self-start"
        />
      )}
      {refundedKurus === 0 && job?.remedies.includes('refund') && (
        <Button
          small
          label={t('refunds.refundReported', { amount: formatMoney(subtotalOf(lines)) })}
          onPress={() => setRefunding(true)}
        />
      )}
      {refunding && job && <RefundSheet job={job} reported={lines} onClose={() => setRefunding(false)} />}
    </ReportedLines>
  );
}
