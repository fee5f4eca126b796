import type { ReactNode } from 'react';
import { CookingOrder, ReadyOrder } from './AcceptedOrders';
import { CancelledOrder, NewOrder } from './NewOrders';
import type { OrderProps } from './OrderParts';

export function OrderCard(props: OrderProps): ReactNode {
  const { status, needsAcknowledgement, readyAt } = props.order;
  if (needsAcknowledgement) return <CancelledOrder {...props} />;
  if (status === 'placed') return <NewOrder {...props} />;
  return readyAt ? <ReadyOrder {...props} since={readyAt} /> : <CookingOrder {...props} />;
}
