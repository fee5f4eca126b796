import type { PaymentMethod } from '@moto/contract/payments';
import { useState } from 'react';
import { usePaymentMethods, type PaymentMethodsQuery } from './queries';

export interface PaymentChoice {
  /** Undefined until the methods have loaded. */
  method: PaymentMethod | undefined;
  methods: PaymentMethodsQuery;
  choose: (id: string) => void;
}

/** The method for one ride or order: the default, until another is chosen. Give `kept` to hold the choice elsewhere. */
export function usePaymentChoice(kept?: [id: string | null, choose: (id: string) => void]): PaymentChoice {
  const methods = usePaymentMethods();
  const own = useState<string | null>(null);
  const [chosenId, choose] = kept ?? own;
  const items = methods.data?.items ?? [];
  return { method: items.find(({ id }) => id === chosenId) ?? items.find((each) => each.isDefault), methods, choose };
}
