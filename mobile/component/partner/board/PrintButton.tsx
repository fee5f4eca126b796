import type { RestaurantOrder } from '@moto/contract/orders';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '@/component/common';
import { printOnRoll } from '@/services/printing';
import { showToast } from '@/services/toast';
import { useBranch } from '../queries';
import { kitchenTicket, TICKET_WIDTH_MM } from './kitchenTicket';

export function PrintButton({ order, labelled }: { order: RestaurantOrder; labelled?: boolean }): ReactNode {
  const { t } = useTranslation();
  const name = useBranch()?.name ?? '';
  const print = (): Promise<void> =>
    printOnRoll(kitchenTicket(order, name), TICKET_WIDTH_MM).catch(() =>
      showToast({ title: t('partner.ticket.failed'), tone: 'error' }),
    );
  const props = {
    icon: 'print-outline',
    label: t('partner.ticket.print', { code: order.code }),
    onPress: print,
  } as const;
  return labelled ? <Button variant="outline" {...props} /> : <IconButton {...props} />;
}
