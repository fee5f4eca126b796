import type { RestaurantOrder } from '@moto/contract/orders';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, useConfirm } from '@/component/common';
import { useAnswerFoodLeft } from '../queries';

/** The courier's phone fell silent nearby, so only the kitchen can say where the food is. */
export function FoodLeftQuestion({ order: { id, code } }: { order: RestaurantOrder }): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm(id);
  const answer = useAnswerFoodLeft();

  async function give(choice: 'left' | 'absent'): Promise<void> {
    const sure = await confirm({
      title: t(`partner.foodLeft.${choice}.title`, { code }),
      body: t(`partner.foodLeft.${choice}.body`),
      confirmLabel: t(`partner.foodLeft.${choice}.label`),
      cancelLabel: t('common.back'),
    });
    if (sure) answer.mutate({ params: { id }, body: { left: choice === 'left' } });
  }

  return (
    <Banner icon="help-circle" title={t('partner.foodLeft.title')} body={t('partner.foodLeft.body')}>
      {(['left', 'absent'] as const).map((choice) => (
        <Button
          key={choice}
          small
          variant={choice === 'left' ? 'primary' : 'outline'}
          label={t(`partner.foodLeft.${choice}.label`)}
          disabled={answer.isPending}
          onPress={() => give(choice)}
          className="shrink"
        />
      ))}
    </Banner>
  );
}
