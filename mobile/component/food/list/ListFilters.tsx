import { limits } from '@moto/contract/limits';
import { memo, use, useDeferredValue, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow, SearchField } from '@/component/common';
import { SetSheetRaised } from '@/component/home/ListSheet';
import { useCategories } from '@/component/restaurants/queries';
import { useCategoryName } from '@/component/restaurants/useCategoryName';
import type { Filters, RestaurantList } from './useRestaurantList';

const CATEGORIES_IN_VIEW = 2;

type Props = Pick<RestaurantList, 'filters' | 'change'>;

export const ListFilters = memo(function ListFilters({ filters, change }: Props): ReactNode {
  const { t } = useTranslation();
  const setSheetRaised = use(SetSheetRaised);
  const categoryName = useCategoryName();
  const every = useCategories().data?.items;
  // Those that start off the screen are drawn after the list.
  const categories = useDeferredValue(every, every?.slice(0, CATEGORIES_IN_VIEW));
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
        {categories?.map(({ id, art }) => (
          <Chip key={id} art={art} label={categoryName(id)} {...choosing(id)} />
        ))}
        <Chip art="stopwatch" label={t('food.later.shelf')} {...choosing('later')} />
      </ChipRow>
    </>
  );
});
