import type { MenuItem } from '@moto/contract/restaurants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusChip } from '@/component/common';
import { riskOf, useMyAllergens } from './myAllergens';

/** It draws nothing for someone who has named no allergen. No dish is ever called safe. */
export function AllergenWarning({ dish }: { dish: Pick<MenuItem, 'allergens'> }): ReactNode {
  const { t } = useTranslation();
  const mine = useMyAllergens();
  const risk = riskOf(dish, mine);
  if (!risk) return null;
  const found = mine.avoided.filter((allergen) => dish.allergens.includes(allergen));
  const names = found.map((allergen) => t(`food.allergens.${allergen}`)).join(', ');
  return (
    <StatusChip
      tone={risk === 'contains' ? 'danger' : 'brand'}
      icon={risk === 'contains' ? 'warning' : 'help-circle'}
      label={t(`food.avoid.${risk}`, { names })}
      className="max-w-full self-start"
    />
  );
}
