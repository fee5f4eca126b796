import type { CustomerRefund } from '@moto/contract/refunds';
import type { ReactNode } from 'react';
import { Banner } from '@/component/common';
import { refundWords } from './bill';

/** What the customer got back for a job, and where each refund went. */
export function Refunds({ refunds }: { refunds: CustomerRefund[] }): ReactNode {
  return refunds.map((refund, index) => (
    <Banner key={index} tone="success" icon="arrow-undo" {...refundWords(refund)} />
  ));
}
