import type { MenuItem } from '@moto/contract/restaurants';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DishPicture, StatusChip, Text, Touchable } from '@/component/common';
import { formatMoney } from '@/utils/format';
import { AllergenWarning } from '../allergens/AllergenWarning';
import { AddButton } from './AddButton';

interface Props {
  item: MenuItem;
  onOpen: (item: MenuItem) => void;
  onAdd: (item: MenuItem) => void;
}

export const DishRow = memo(function DishRow({ item, onOpen, onAdd }: Props): ReactNode {
  const { t } = useTranslation();
  const { name, description, priceKurus, available } = item;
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
          <AllergenWarning dish={item} />
        </View>
        <DishPicture picture={item} faded={!available} />
      </Touchable>
      {available && <AddButton item={item} onAdd={onAdd} className="-right-3 top-1/2 mt-1.5" />}
    </View>
  );
});
