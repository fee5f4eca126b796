import type { OwnDish } from '@moto/contract/menu-editing';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, DishPicture, IconButton, ListRow, StatusChip } from '@/component/common';
import { goTo } from '@/services/navigation';
import { formatMoney } from '@/utils/format';
import { useUpdateDish } from '../queries';

export function DishRow({
  dish,
  editable,
  children,
}: {
  dish: OwnDish;
  editable: boolean;
  children: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const count = dish.optionGroups.length;
  const remark = dish.soldOutToday ? t('partner.menu.soldOutToday') : count > 0 && t('partner.menu.choices', { count });
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-2 border-b border-hairline py-2.5">
      <ListRow
        title={dish.name}
        subtitle={[formatMoney(dish.priceKurus), remark].filter(Boolean).join(' · ')}
        leading={<DishPicture picture={dish} size={52} faded={!dish.available || dish.soldOutToday} />}
        trailing={false}
        onPress={editable ? () => goTo('PartnerDish', { id: dish.id }) : undefined}
        className="grow basis-[170px]"
      />
      {children}
    </View>
  );
}

export function SoldOutButton({ dish }: { dish: OwnDish }): ReactNode {
  const { t } = useTranslation();
  const change = useUpdateDish();
  if (!dish.available) return <StatusChip tone="neutral" label={t('partner.menu.offSale')} />;
  const label = t(dish.soldOutToday ? 'partner.menu.backOn' : 'partner.menu.soldOut');
  return (
    <Button
      small
      variant={dish.soldOutToday ? 'primary' : 'outline'}
      label={label}
      name={`${label}: ${dish.name}`}
      disabled={change.isPending}
      onPress={() => change.mutate({ params: { id: dish.id }, body: { soldOutToday: !dish.soldOutToday } })}
    />
  );
}

interface MoveProps {
  name: string;
  own: string;
  above: string | undefined;
  below: string | undefined;
  /** The two that swap, in their new order. */
  onMove: (order: string[]) => void;
}

export function MoveButtons({ name, own, above, below, onMove }: MoveProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row gap-1.5">
      <IconButton
        icon="arrow-up"
        label={t('partner.menu.up', { name })}
        disabled={above === undefined}
        onPress={() => onMove([own, above ?? own])}
      />
      <IconButton
        icon="arrow-down"
        label={t('partner.menu.down', { name })}
        disabled={below === undefined}
        onPress={() => onMove([below ?? own, own])}
      />
    </View>
  );
}
