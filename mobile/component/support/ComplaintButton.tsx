import type { CustomerOrder } from '@moto/contract/orders';
import { MINUTE } from '@moto/contract/policy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/component/common';
import { useNow } from '@/services/clock';
import { goTo } from '@/services/navigation';

/** "Something's wrong" for a day after delivery, and the way to the report once there is one. */
export function ComplaintButton({ order: { id, complaintId, complainUntil } }: { order: CustomerOrder }): ReactNode {
  const { t } = useTranslation();
  const now = useNow(MINUTE);
  if (complaintId) {
    const openTicket = (): void => goTo('Ticket', { id: complaintId });
    return <Button variant="outline" icon="chatbubble-outline" label={t('refunds.seeReport')} onPress={openTicket} />;
  }
  if (!complainUntil || now >= Date.parse(complainUntil)) return null;
  return (
    <Button
      variant="outline"
      icon="alert-circle-outline"
      label={t('refunds.wrong')}
      onPress={() => goTo('Complaint', { id })}
    />
  );
}
