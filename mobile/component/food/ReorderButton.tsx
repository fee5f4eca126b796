import type { CustomerOrder } from '@moto/contract/orders';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '@/component/common';
import { useReorder } from './basket/useReorder';

interface Props extends Pick<ButtonProps, 'variant' | 'small' | 'className'> {
  order: CustomerOrder;
}

export function ReorderButton({ order, ...look }: Props): ReactNode {
  const { t } = useTranslation();
  return <Button icon="refresh" label={t('food.reorder.label')} {...look} {...useReorder(order)} />;
}
