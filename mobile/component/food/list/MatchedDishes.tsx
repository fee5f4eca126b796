import type { DishMatch } from '@moto/contract/restaurants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DishPicture, Icon, Text, Touchable } from '@/component/common';
import { goTo } from '@/services/navigation';
import { formatMoney } from '@/utils/format';
import { AllergenWarning } from '../allergens/AllergenWarning';
import { dishesToShow, useMyAllergens } from '../allergens/myAllergens';

/** The dishes that a search found at one restaurant. Each opens the menu on itself. */
export default function MatchedDishes({ id, matches }: { id: string; matches: DishMatch[] }): ReactNode {
  const { t } = useTranslation();
  const shown = dishesToShow(matches, useMyAllergens());
  return (
    <>
      {shown.map((dish) => (
        <Touchable
          key={dish.id}
          role="button"
          onPress={() => goTo('Restaurant', { id, dish: dish.id })}
          className="mx-3.5 flex-row items-center gap-3 border-t border-hairline py-2 active:opacity-60"
        >
          <DishPicture picture={dish} size={44} />
          <View className="flex-1 gap-0.5">
            <Text variant="smallStrong">{dish.name}</Text>
            <Text variant="small">{formatMoney(dish.priceKurus)}</Text>
            <AllergenWarning dish={dish} />
          </View>
          <Icon name="chevron-forward" size={18} color="hint" />
        </Touchable>
      ))}
      {shown.length < matches.length && (
        <Text variant="label" className="mx-3.5 border-t border-hairline py-2.5">
          {t('food.avoid.hidden', { number: matches.length - shown.length })}
        </Text>
      )}
    </>
  );
}
