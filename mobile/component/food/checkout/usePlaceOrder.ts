import type { CustomerOrder } from '@moto/contract/orders';
import { useMutation } from '@tanstack/react-query';
import { withCardChallenge } from '@/component/payments/cardChallenge';
import { attemptAt, isRefusal, requestHash } from '@/services/attempts';
import type { ApiError } from '@/services/errors';
import { basketEmptied, checkoutChanged } from '@/store/basket';
import { basketSaved } from '@/store/basketStorage';
import { store, useAppSelector } from '@/store/store';
import { placeOrder, refreshCheckout, type OrderRequest } from '../queries';

export interface Placing {
  place: () => void;
  busy: boolean;
  /** Why this very request failed. It goes when the customer changes anything. */
  error: ApiError | null;
  /** An earlier try got no verdict, so its order may exist. `same` when sending this request would only repeat it. */
  unconfirmed: 'same' | 'changed' | null;
}

/** The key is on the device before the request leaves, so a second tap, a retry or a restart repeats the same attempt. */
async function send(body: OrderRequest): Promise<CustomerOrder> {
  const attempt = attemptAt(body, store.getState().basket.attempt);
  store.dispatch(checkoutChanged({ attempt }));
  await basketSaved();
  return withCardChallenge(() => placeOrder(body, attempt.idempotencyKey));
}

/** `body` is null until there is all that an order needs. */
export function usePlaceOrder(body: OrderRequest | null, onPlaced: (order: CustomerOrder) => void): Placing {
  const attempt = useAppSelector((state) => state.basket.attempt);
  const { mutate, isPending, error, variables } = useMutation<CustomerOrder, ApiError, OrderRequest>({
    mutationFn: send,
    onSuccess: (order) => {
      onPlaced(order);
      store.dispatch(basketEmptied());
    },
    onError: async (failure) => {
      if (!isRefusal(failure)) return;
      store.dispatch(checkoutChanged({ attempt: null }));
      await refreshCheckout();
    },
  });
  const request = requestHash(body);
  return {
    place: () => body && mutate(body),
    busy: isPending,
    error: requestHash(variables) === request ? error : null,
    unconfirmed: attempt && !isPending ? (attempt.request === request ? 'same' : 'changed') : null,
  };
}
