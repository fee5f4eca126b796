import type { RestaurantOrder } from '@moto/contract/orders';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { sumOfLines } from '@/component/books/wording';
import { Card, Divider, LinkButton, ListRow, QueryView, ValueRow } from '@/component/common';
import { refundedLinesText } from '@/component/payments/wording';
import { goTo, type ScreenProps } from '@/services/navigation';
import { formatDateTime, formatMoney } from '@/utils/format';
import { EditorScreen } from '../EditorScreen';
import { useIsOwner } from '../queries';
import { PastOrder } from './PastOrder';
import { useOrderTakings, useRestaurantOrder } from './queries';

function Refund({ refund: { at, lines, restaurantKurus } }: { refund: RestaurantOrder['refunds'][number] }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card tone="grey">
      <ListRow
        icon="arrow-undo"
        iconTone="soft"
        label={t('refunds.refundedAt', { when: formatDateTime(at) })}
        title={refundedLinesText(lines) || formatMoney(restaurantKurus)}
        subtitle={t(restaurantKurus > 0 ? 'refunds.offTakings' : 'refunds.onService', {
          amount: formatMoney(restaurantKurus),
        })}
      />
    </Card>
  );
}

function Takings({ order }: { order: RestaurantOrder }): ReactNode {
  const { t } = useTranslation();
  const lines = useOrderTakings(order).data?.lines ?? [];
  if (lines.length === 0) return null;
  return (
    <Card className="gap-1.5">
      {lines.map(({ line, amountKurus }) => (
        <ValueRow key={line} label={t(`books.line.${line}`)} value={formatMoney(amountKurus)} />
      ))}
      <Divider className="my-1" />
      <ValueRow total label={t('books.yours')} value={formatMoney(sumOfLines(lines))} />
    </Card>
  );
}

export default function PastOrderScreen({ route }: ScreenProps<'PartnerOrder'>): ReactNode {
  const { t } = useTranslation();
  const isOwner = useIsOwner();
  return (
    <EditorScreen title={t('history.details')}>
      <QueryView query={useRestaurantOrder(route.params.id)}>
        {(order) => (
          <>
            <PastOrder order={order} />
            {order.refunds.map((refund, index) => (
              <Refund key={index} refund={refund} />
            ))}
            {isOwner && <Takings order={order} />}
            <LinkButton
              icon="help-buoy-outline"
              label={t('history.help')}
              onPress={() => goTo('NewTicket', { jobId: order.id })}
            />
          </>
        )}
      </QueryView>
    </EditorScreen>
  );
}
