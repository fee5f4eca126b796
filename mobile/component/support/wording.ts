import { caseCause, type TicketCategory, type TicketSummary, type Trip } from '@moto/contract/support';
import { t } from 'i18next';
import type { IconName } from '@/component/common';
import { formatMoney } from '@/utils/format';

export const categoryIcons: Record<TicketCategory, IconName> = {
  order: 'fast-food-outline',
  ride: 'scooter',
  safety: 'shield-outline',
  lost_item: 'bag-outline',
  payment: 'card-outline',
  account: 'person-outline',
  other: 'chatbubble-outline',
  low_rating: 'star-outline',
  not_delivered: 'fast-food-outline',
  payment_failed: 'card-outline',
  call_back: 'call-outline',
  call_centre: 'headset-outline',
  refund_delayed: 'card-outline',
  not_paid: 'cash-outline',
};

/** "Ride #R8D2". */
export function tripName({ kind, code }: Pick<Trip, 'kind' | 'code'>): string {
  return t(`support.trip.${kind}`, { code });
}

/** "#S-4F2A91 · Ride #R8D2". */
export function ticketLine({ reference, trip }: TicketSummary): string {
  return trip ? `#${reference} · ${tripName(trip)}` : `#${reference}`;
}

/** A ticket that the service opened has no first message, so this says why it is there. */
export function whyOpened(category: TicketCategory): string | undefined {
  const cause = caseCause.options.find((each) => each === category);
  return cause && t(`support.opened.${cause}`);
}

/** For a report that has no words: "Missing: 1× Ayran", or what was refunded for it. */
export function reportSummary({ lines, refundedKurus }: TicketSummary): string {
  if (refundedKurus > 0) return t('refunds.refunded', { amount: formatMoney(refundedKurus) });
  return lines.map(({ fault, qty, name }) => `${t(`refunds.fault.${fault}`)}: ${qty}× ${name}`).join(', ');
}
