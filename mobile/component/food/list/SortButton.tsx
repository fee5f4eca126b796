import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceRow, LinkButton, Sheet } from '@/component/common';
import type { RestaurantList, Sort } from './useRestaurantList';

const sorts: Sort[] = ['nearest', 'fastest', 'rating', 'name'];

export function SortButton({ filters, change }: Pick<RestaurantList, 'filters' | 'change'>): ReactNode {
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
