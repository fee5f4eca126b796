import type { OrderLine, RestaurantOrder } from '@moto/contract/orders';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ListRow, Sheet, Stepper, SwitchRow, Text } from '@/component/common';
import { useMarkSoldOut, useRemoveLine } from '../queries';
import { itemCount } from '../wording';
import { Line } from './OrderParts';

interface Props {
  order: RestaurantOrder;
  line: OrderLine;
  index: number;
  onClose: () => void;
}

/** Takes a line off an order, or only some of its quantity. Something must be left to deliver. */
export function RemoveLineSheet({ order, line, index, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState(1);
  const [alsoOnMenu, setAlsoOnMenu] = useState(order.status !== 'scheduled');
  const markSoldOut = useMarkSoldOut();
  const remove = useRemoveLine({ onSuccess: onClose });
  const most = Math.min(line.qty, itemCount(order) - 1);
  const missing = Math.min(chosen, most);
  const submit = (): void => {
    remove.mutate({ params: { id: order.id }, body: { index, keepQty: line.qty - missing } });
    if (alsoOnMenu) markSoldOut(line.menuItemId);
  };
  const label = line.qty > 1 ? t('partner.order.removeSome', { missing, qty: line.qty }) : t('partner.order.remove');
  const howMany = t('partner.order.howMany');
  return (
    <Sheet
      title={t('partner.order.removeTitle', { code: order.code })}
      onClose={onClose}
      footer={<Button variant="danger" label={label} busy={remove.isPending} onPress={submit} />}
    >
      <Line line={line} />
      {most > 1 && (
        <ListRow
          title={howMany}
          trailing={<Stepper name={howMany} value={missing} max={most} onChange={setChosen} />}
        />
      )}
      <SwitchRow label={t('partner.order.alsoOnMenu')} value={alsoOnMenu} onChange={setAlsoOnMenu} />
      <Text color="body">{t('partner.order.removeBody')}</Text>
    </Sheet>
  );
}
