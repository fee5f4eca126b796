import type { MenuItem } from '@moto/contract/restaurants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, LinkButton } from '@/component/common';
import { myAllergens, riskOf, useMyAllergens } from './myAllergens';

/** Says how much of a menu the allergens rule out, so that a short menu is no mystery. */
export function HiddenDishes({ menu }: { menu: MenuItem[] }): ReactNode {
  const { t } = useTranslation();
  const mine = useMyAllergens();
  const risks = menu.flatMap((dish) => riskOf(dish, mine) ?? []);
  if (risks.length === 0) return null;
  const undeclared = risks.filter((risk) => risk === 'undeclared').length;
  const flip = (): Promise<void> => myAllergens.update((was) => ({ ...was, hide: !was.hide }));
  return (
    <Banner
      icon={mine.hide ? 'eye-off-outline' : 'warning-outline'}
      title={t(mine.hide ? 'food.avoid.hidden' : 'food.avoid.marked', { number: risks.length })}
      body={t('food.avoid.why', { contain: risks.length - undeclared, undeclared })}
      trailing={<LinkButton label={t(mine.hide ? 'food.avoid.showThem' : 'food.avoid.hideThem')} onPress={flip} />}
      className="mx-5 mb-1 mt-1.5"
    />
  );
}
