import type { RestaurantOrder } from '@moto/contract/orders';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Footnote, Icon, PINNED_TEXT_SCALE, Sheet, StatusChip, Text, Touchable } from '@/component/common';
import { formatDateTime } from '@/utils/format';
import { MoreButton, OrderContents, OrderHeading } from './OrderParts';
import { OrderSheet } from './OrderSheet';

const ringsAt = ({ kitchenAt, createdAt }: RestaurantOrder): string => formatDateTime(kitchenAt ?? createdAt);

/** The orders for later. They need no answer yet, so they stay out of the lanes, behind one bar. */
export function ComingOrders({ orders }: { orders: RestaurantOrder[] }): ReactNode {
  const { t } = useTranslation();
  const [listing, setListing] = useState(false);
  const [openId, setOpenId] = useState<string>();
  const [next] = orders;
  if (!next && listing) setListing(false);
  if (!next) return null;
  const opened = orders.find(({ id }) => id === openId);
  return (
    <>
      <Touchable
        role="button"
        onPress={() => setListing(true)}
        className="mb-1 min-h-11 flex-row items-center gap-2.5 rounded-full bg-mist px-4 py-1 active:opacity-70"
      >
        <Icon name="calendar-outline" size={18} />
        <Text variant="smallStrong" maxFontSizeMultiplier={PINNED_TEXT_SCALE} className="flex-1">
          {t('partner.board.coming.bar', { total: orders.length, when: ringsAt(next) })}
        </Text>
        <Icon name="chevron-forward" size={18} />
      </Touchable>
      {opened && <OrderSheet order={opened} onClose={() => setOpenId(undefined)} />}
      {listing && !opened && (
        <Sheet title={t('partner.board.coming.title')} onClose={() => setListing(false)}>
          {orders.map((order) => (
            <Card key={order.id} testID={`coming-${order.code}`} className="gap-2.5">
              <OrderHeading order={order}>
                <MoreButton order={order} onMore={() => setOpenId(order.id)} />
              </OrderHeading>
              <StatusChip
                tone="neutral"
                icon="notifications"
                label={t('partner.board.coming.rings', { when: ringsAt(order) })}
                className="self-start"
              />
              <OrderContents order={order} />
            </Card>
          ))}
          <Footnote text={t('partner.board.coming.hint')} />
        </Sheet>
      )}
    </>
  );
}
