import { categoryArt } from '@moto/contract/category-art';
import { limits } from '@moto/contract/limits';
import type { Category } from '@moto/contract/restaurants';
import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow, ChoiceRow, LinkButton, SearchField, Sheet } from '@/component/common';
import type { Filters, RestaurantList, Sort } from './useRestaurantList';

const sorts: Sort[] = ['nearest', 'fastest', 'name'];

type Props = Pick<RestaurantList, 'filters' | 'change'>;

export const ListFilters = memo(function ListFilters({ filters, change }: Props): ReactNode {
  const { t } = useTranslation();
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

export function SortButton({ filters, change }: Props): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const current = t(`food.list.sorts.${filters.sort}`);
  return (
    <>
      <LinkButton
        icon="swap-vertical"
        label={current}
        name={`${t('food.list.sortBy')}: ${current}`}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={t('food.list.sortBy')} onClose={() => setOpen(false)}>
          {sorts.map((sort) => (
            <ChoiceRow
              key={sort}
              kind="radio"
              label={t(`food.list.sorts.${sort}`)}
              checked={sort === filters.sort}
              onPress={() => {
                change({ sort });
                setOpen(false);
              }}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
