import type { MenuItem } from '@moto/contract/restaurants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusChip, Text } from '@/component/common';
import { riskOf, useMyAllergens } from './myAllergens';

interface Props {
  dish: Pick<MenuItem, 'allergens'>;
  /** The words alone, where a chip has no room. */
  bare?: boolean;
}

/** It draws nothing for someone who has named no allergen. No dish is ever called safe. */
export function AllergenWarning({ dish, bare }: Props): ReactNode {
  const { t } = useTranslation();
  const mine = useMyAllergens();
  const risk = riskOf(dish, mine);
  if (!risk) return null;
  const found = mine.avoided.filter((allergen) => dish.allergens.includes(allergen));
  const names = found.map((allergen) => t(`food.allergens.${allergen}`)).join(', ');
  const label = t(`food.avoid.${risk}`, { names });
  if (bare)
    return (
      <Text variant="captionStrong" color={risk === 'contains' ? 'danger' : 'label'}>
        {label}
      </Text>
    );
  return (
    <StatusChip
      tone={risk === 'contains' ? 'danger' : 'brand'}
      icon={risk === 'contains' ? 'warning' : 'help-circle'}
      label={label}
      className="max-w-full self-start"
    />
  );
}
