import type { Address } from '@moto/contract/addresses';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Card,
  confirm,
  EmptyState,
  FloatingPlus,
  LinkButton,
  ListRow,
  QueryView,
  Screen,
  Text,
} from '@/component/common';
import { forgetDelivery, useDeliveryChoice } from '@/services/deliveryChoice';
import { goTo } from '@/services/navigation';
import { useNarrow } from '@/utils/useNarrow';
import { useDeleteAddress, useSavedAddresses } from './queries';
import { addressDetails, addressIcon, addressTitle } from './wording';

function AddressCard({ address }: { address: Address }): ReactNode {
  const { t } = useTranslation();
  const narrow = useNarrow();
  const { id, label, note } = address;
  const details = addressDetails(address);
  const choice = useDeliveryChoice();
  const chosen = choice && 'addressId' in choice && choice.addressId === id;
  const deleting = useDeleteAddress({ onSuccess: () => chosen && forgetDelivery() });
  const remove = async (): Promise<void> => {
    const question = {
      title: t('addresses.deleteTitle', { label }),
      body: t('addresses.deleteBody'),
      confirmLabel: t('common.delete'),
    };
    if (await confirm({ ...question, danger: true })) deleting.mutate({ params: { id } });
  };
  return (
    <Card>
      <ListRow
        icon={addressIcon(address)}
        iconTone="soft"
        title={label}
        subtitle={addressTitle({ text: address.text })}
      />
      <View className={narrow ? '' : 'ml-[52px]'}>
        {details ? <Text variant="small">{details}</Text> : null}
        {note ? <Text variant="small">“{note}”</Text> : null}
        <View className="-mb-2 flex-row flex-wrap gap-x-5">
          <LinkButton
            icon="create-outline"
            label={t('common.edit')}
            name={t('addresses.editNamed', { label })}
            onPress={() => goTo('AddressForm', { id })}
          />
          <LinkButton
            icon="trash-outline"
            label={t('common.delete')}
            name={t('addresses.deleteNamed', { label })}
            disabled={deleting.isPending}
            onPress={remove}
          />
        </View>
      </View>
    </Card>
  );
}

export default function AddressesScreen(): ReactNode {
  const { t } = useTranslation();
  const saved = useSavedAddresses();
  const add = { label: t('addresses.add'), onPress: () => goTo('AddressForm') };
  return (
    <Screen title={t('addresses.title')} floating={Boolean(saved.data?.items.length) && <FloatingPlus {...add} />}>
      <QueryView query={saved}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              art="house"
              title={t('addresses.empty')}
              body={t('addresses.emptyBody')}
              action={{ ...add, icon: 'add' }}
            />
          ) : (
            items.map((address) => <AddressCard key={address.id} address={address} />)
          )
        }
      </QueryView>
    </Screen>
  );
}
