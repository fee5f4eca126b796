import type { MenuItem } from '@moto/contract/restaurants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CountBadge, IconDisc, Touchable } from '@/component/common';
import { useAppSelector } from '@/store/store';
import { dishCount } from '../basket/lines';

interface Props {
  item: MenuItem;
  onAdd: (item: MenuItem) => void;
  /** Where it sits on the dish's picture. */
  className: string;
}

/** A plus, or how many of the dish are in the basket. */
export function AddButton({ item, onAdd, className }: Props): ReactNode {
  const { t } = useTranslation();
  const count = useAppSelector(({ basket }) => dishCount(basket.lines.filter((line) => line.menuItemId === item.id)));
  return (
    <Touchable
      role="button"
      aria-label={t(count ? 'food.menu.addMore' : 'food.menu.addNamed', { name: item.name, qty: count })}
      // A dish with a required choice opens a sheet instead.
      repeatable={item.optionGroups.every(({ min }) => min === 0)}
      onPress={() => onAdd(item)}
      className={`absolute h-11 w-11 items-center justify-center active:opacity-60 ${className}`}
    >
      <View className="rounded-full bg-white p-0.5">
        {count ? <CountBadge count={count} size={30} /> : <IconDisc icon="add" tone="brand" size={30} />}
      </View>
    </Touchable>
  );
}
