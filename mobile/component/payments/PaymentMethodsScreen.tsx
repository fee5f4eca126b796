import type { PaymentMethod } from '@moto/contract/payments';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Art,
  Banner,
  Button,
  Card,
  confirm,
  Footnote,
  IconButton,
  LinkButton,
  ListRow,
  QueryView,
  Screen,
  StatusChip,
} from '@/component/common';
import { showToast } from '@/services/toast';
import { formatMoney } from '@/utils/format';
import { useNarrow } from '@/utils/useNarrow';
import { useCreditKurus, useDeleteCard, usePaymentMethods, useSetDefaultMethod } from './queries';
import { useAddCard } from './useAddCard';
import { methodArt, methodName } from './wording';

function MethodCard({ method }: { method: PaymentMethod }): ReactNode {
  const { t } = useTranslation();
  const narrow = useNarrow();
  const name = methodName(method);
  const params = { id: method.id };
  const preferring = useSetDefaultMethod();
  const deleting = useDeleteCard();
  const remove = async (): Promise<void> => {
    const question = { title: t('payments.deleteTitle', { last4: method.last4 }), body: t('payments.deleteBody') };
    if (await confirm({ ...question, confirmLabel: t('common.delete'), danger: true })) deleting.mutate({ params });
  };
  return (
    <Card tone={method.isDefault ? 'live' : 'quiet'} testID="payment-method">
      <ListRow
        leading={<Art name={methodArt[method.kind]} size={44} />}
        title={name}
        subtitle={t(`payments.hint.${method.kind}`)}
        trailing={
          method.kind === 'card' && (
            <IconButton
              icon="trash-outline"
              label={t('payments.deleteNamed', { name })}
              disabled={deleting.isPending}
              onPress={remove}
            />
          )
        }
      />
      <View className={`-mb-2 min-h-11 flex-row items-center ${narrow ? '' : 'ml-14'}`}>
        {method.isDefault ? (
          <StatusChip tone="dark" icon="checkmark" label={t('payments.default')} />
        ) : (
          <LinkButton
            label={t('payments.makeDefault')}
            name={t('payments.makeDefaultNamed', { name })}
            disabled={preferring.isPending}
            onPress={() => preferring.mutate({ params })}
          />
        )}
      </View>
    </Card>
  );
}

export default function PaymentMethodsScreen(): ReactNode {
  const { t } = useTranslation();
  const methods = usePaymentMethods();
  const creditKurus = useCreditKurus();
  const adding = useAddCard(() => showToast({ title: t('payments.added'), tone: 'success' }));
  const footer = methods.data?.cardsAccepted && (
    <>
      <Footnote icon="lock-closed" text={t('payments.safe')} />
      <Button icon="add" label={t('payments.add')} busy={adding.isPending} onPress={() => adding.mutate()} />
    </>
  );
  return (
    <Screen title={t('payments.title')} footer={footer}>
      <QueryView query={methods}>
        {({ items, cardsAccepted }) => (
          <>
            {creditKurus > 0 && (
              <Banner
                tone="success"
                icon="wallet"
                title={`${t('payments.credit.title')}: ${formatMoney(creditKurus)}`}
                body={t('payments.credit.hint')}
              />
            )}
            {items.map((method) => (
              <MethodCard key={method.id} method={method} />
            ))}
            {!cardsAccepted && items.length === 1 && (
              <Banner tone="neutral" icon="card-outline" title={t('problems.cards_not_accepted')} />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
