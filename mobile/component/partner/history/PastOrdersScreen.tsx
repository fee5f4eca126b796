import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PeriodPicker } from '@/component/books/PeriodPicker';
import { currentPeriod, daysOf, type Period } from '@/component/books/periods';
import { Card, Chip, ChipRow, ListRow, PagedList, SearchField } from '@/component/common';
import { goTo } from '@/services/navigation';
import { useDebounced } from '@/utils/useDebounced';
import { DayTotals } from '../board/DayTotals';
import { PartnerFrame } from '../PartnerFrame';
import { useBoard, useIsOwner } from '../queries';
import { PastOrder } from './PastOrder';
import { useRestaurantOrders } from './queries';

const statuses = ['delivered', 'cancelled', 'rejected'] as const;

/** Every order, so that one on the road, which has left the board, can still be looked up and called about. */
export default function PastOrdersScreen(): ReactNode {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const [status, setStatus] = useState<(typeof statuses)[number]>();
  const [period, setPeriod] = useState<Period>();
  const q = useDebounced(typed.trim());
  const orders = useRestaurantOrders({ q, status, ...(period && daysOf(period)) });
  const today = useBoard().data?.today;
  const isOwner = useIsOwner();
  const narrowed = q !== '' || status !== undefined || period !== undefined;
  const header = (
    <View className="gap-3">
      {today && (
        <Card tone="grey" bare>
          <DayTotals today={today} />
        </Card>
      )}
      {isOwner && (
        <Card bare className="px-3.5 py-1.5">
          <ListRow icon="wallet-outline" title={t('books.title')} onPress={() => goTo('PartnerStatement')} />
        </Card>
      )}
      <SearchField label={t('books.findOrder')} value={typed} onChangeText={setTyped} maxLength={20} />
      <ChipRow>
        <Chip
          icon="calendar-outline"
          label={t('books.date')}
          selected={period !== undefined}
          onPress={() => setPeriod(period ? undefined : currentPeriod('day'))}
        />
        {statuses.map((each) => (
          <Chip
            key={each}
            label={t(`food.statuses.${each}`)}
            selected={each === status}
            onPress={() => setStatus(each === status ? undefined : each)}
          />
        ))}
      </ChipRow>
      {period && <PeriodPicker period={period} onChange={setPeriod} />}
    </View>
  );
  return (
    <PartnerFrame tab="PartnerHistory">
      <PagedList
        query={orders}
        header={header}
        renderItem={(order) =>
          order.audience === 'restaurant' ? (
            <PastOrder order={order} onOpen={() => goTo('PartnerOrder', { id: order.id })} />
          ) : (
            <View />
          )
        }
        empty={
          narrowed
            ? { art: 'search', title: t('books.noOrder'), body: t('books.noOrderBody') }
            : { art: 'receipt', title: t('partner.history.empty'), body: t('partner.history.emptyBody') }
        }
      />
    </PartnerFrame>
  );
}
