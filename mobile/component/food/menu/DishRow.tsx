import type { MenuItem } from '@moto/contract/restaurants';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CountBadge, DishPicture, IconDisc, StatusChip, Text, Touchable } from '@/component/common';
import { useAppSelector } from '@/store/store';
import { formatMoney } from '@/utils/format';
import { dishCount } from '../basket/lines';

interface Props {
  item: MenuItem;
  onOpen: (item: MenuItem) => void;
  onAdd: (item: MenuItem) => void;
}

export const DishRow = memo(function DishRow({ item, onOpen, onAdd }: Props): ReactNode {
  const { t } = useTranslation();
  const { name, description, priceKurus, available } = item;
  const count = useAppSelector(({ basket }) => dishCount(basket.lines.filter((line) => line.menuItemId === item.id)));
  const color = available ? 'ink' : 'hint';
  return (
    <View testID="dish" className="mx-5 border-b border-hairline">
      <Touchable
        role="button"
        disabled={!available}
        onPress={() => onOpen(item)}
        className="flex-row items-center gap-4 py-3 active:opacity-60"
      >
        <View className="flex-1 gap-0.5">
          <Text variant="strong" color={color}>
            {name}
          </Text>
          {description ? (
            <Text variant="small" numberOfLines={2}>
              {description}
            </Text>
          ) : null}
          <View className="flex-row flex-wrap items-center gap-2">
            <Text variant="strong" color={color}>
              {formatMoney(priceKurus)}
            </Text>
            {!available && <StatusChip tone="neutral" label={t('food.menu.soldOut')} />}
          </View>
        </View>
        <DishPicture picture={item} faded={!available} />
      </Touchable>
      {available && (
        <Touchable
          role="button"
          aria-label={t(count ? 'food.menu.addMore' : 'food.menu.addNamed', { name, qty: count })}
          // A dish with a required choice opens a sheet instead.
          repeatable={item.optionGroups.every(({ min }) => min === 0)}
          onPress={() => onAdd(item)}
          className="absolute -right-3 top-1/2 mt-1.5 h-11 w-11 items-center justify-center active:opacity-60"
        >
          <View className="rounded-full bg-white p-0.5">
            {count ? <CountBadge count={count} size={30} /> : <IconDisc icon="add" tone="brand" size={30} />}
          </View>
        </Touchable>
      )}
    </View>
  );
});
