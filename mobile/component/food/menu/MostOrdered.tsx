import type { MenuItem, RestaurantPage } from '@moto/contract/restaurants';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChipRow, DishPicture, SectionTitle, Text, Touchable } from '@/component/common';
import { formatMoney } from '@/utils/format';
import { useLargeText } from '@/utils/useLargeText';
import { AllergenWarning } from '../allergens/AllergenWarning';
import { AddButton } from './AddButton';

interface Props {
  menu: RestaurantPage['menu'];
  onOpen: (item: MenuItem) => void;
  onAdd: (item: MenuItem) => void;
}

export const MostOrdered = memo(function MostOrdered({ menu, onOpen, onAdd }: Props): ReactNode {
  const { t } = useTranslation();
  const width = useLargeText() ? 168 : 100;
  const dishes = menu
    .filter(({ popularRank, available }) => popularRank && available)
    .sort((a, b) => Number(a.popularRank) - Number(b.popularRank));
  if (dishes.length === 0) return null;
  return (
    <View testID="most-ordered" className="gap-2 px-5 pb-1 pt-3">
      <SectionTitle title={t('food.menu.mostOrdered')} />
      <ChipRow>
        {dishes.map((item) => (
          <View key={item.id} className="mr-1" style={{ width }}>
            <Touchable role="button" onPress={() => onOpen(item)} className="gap-0.5 active:opacity-60">
              <DishPicture picture={item} size={width} />
              <Text variant="smallStrong" className="mt-1">
                {formatMoney(item.priceKurus)}
              </Text>
              <Text variant="small" color="ink" numberOfLines={2}>
                {item.name}
              </Text>
              <AllergenWarning bare dish={item} />
            </Touchable>
            <AddButton item={item} onAdd={onAdd} className="right-0 top-0" />
          </View>
        ))}
      </ChipRow>
    </View>
  );
});
