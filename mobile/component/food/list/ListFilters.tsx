import { categoryArt } from '@moto/contract/category-art';
import { limits } from '@moto/contract/limits';
import type { Category } from '@moto/contract/restaurants';
import { memo, use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow, SearchField } from '@/component/common';
import { SetSheetRaised } from '@/component/home/ListSheet';
import type { Filters, RestaurantList } from './useRestaurantList';

type Props = Pick<RestaurantList, 'filters' | 'change'>;

export const ListFilters = memo(function ListFilters({ filters, change }: Props): ReactNode {
  const { t } = useTranslation();
  const setSheetRaised = use(SetSheetRaised);
  const choosing = (shelf: Filters['shelf']): { selected: boolean; onPress: () => void } => ({
    selected: filters.shelf === shelf,
    onPress: () => change({ shelf: filters.shelf === shelf ? 'all' : shelf }),
  });
  return (
    <>
      <SearchField
        label={t('food.list.search')}
        value={filters.text}
        maxLength={limits.searchLength}
        onFocus={() => setSheetRaised(true)}
        onChangeText={(text) => change({ text })}
      />
      <ChipRow>
        <Chip label={t('food.list.all')} {...choosing('all')} />
        <Chip art="heart" label={t('food.list.favourites')} {...choosing('favourites')} />
        {(Object.keys(categoryArt) as Category[]).map((category) => (
          <Chip
            key={category}
            art={categoryArt[category]}
            label={t(`food.categories.${category}`)}
            {...choosing(category)}
          />
        ))}
      </ChipRow>
    </>
  );
});
