import type { CustomerRefund } from '@moto/contract/refunds';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Banner } from '@/component/common';
import { formatDateTime, formatMoney } from '@/utils/format';
import { refundedLinesText } from './wording';

function whereItWent({ amountKurus, toCardKurus, pending, paidBack }: CustomerRefund): string[] {
  const parts = [
    [pending ? 'toCardSoon' : 'toCard', toCardKurus],
    [paidBack ? 'paidBack' : 'toCredit', amountKurus - toCardKurus],
  ] as const;
  return parts.flatMap(([way, kurus]) => (kurus > 0 ? [t(`refunds.went.${way}`, { amount: formatMoney(kurus) })] : []));
}

/** What the customer got back for a job, and where each refund went. */
export function Refunds({ refunds }: { refunds: CustomerRefund[] }): ReactNode {
  return refunds.map((refund, index) => (
    <Banner
      key={index}
      tone="success"
      icon="arrow-undo"
      title={whereItWent(refund).join(' ')}
      body={[refundedLinesText(refund.lines), formatDateTime(refund.at)].filter(Boolean).join(' · ')}
    />
  ));
}
