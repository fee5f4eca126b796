import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, DishPicture, ListRow, StatusChip } from '@/component/common';
import { useOwnOrder } from '@/component/jobs/queries';
import { Stars } from './Stars';

type Props = Pick<ComponentProps<typeof Stars>, 'value' | 'onChange'> & { orderId: string };

/** A row of its own, so that a stale dish does not count against the courier. */
export function FoodStars({ orderId, ...stars }: Props): ReactNode {
  const { t } = useTranslation();
  const restaurant = useOwnOrder(orderId).data?.restaurant;
  const question = t('feedback.food.question');
  return (
    <Card className="gap-1">
      <ListRow
        leading={<DishPicture picture={restaurant ?? { art: 'fork-and-knife-with-plate' }} size={44} />}
        title={question}
        subtitle={restaurant?.name}
        trailing={<StatusChip tone="neutral" label={t('food.dish.optional')} />}
      />
      <Stars of="food" {...stars} />
    </Card>
  );
}
