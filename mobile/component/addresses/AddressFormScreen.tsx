import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, QueryView, Screen } from '@/component/common';
import type { ScreenProps } from '@/services/navigation';
import { DoorEditor } from './DoorEditor';
import { useAddAddress, useReplaceAddress, useSavedAddresses } from './queries';

export default function AddressFormScreen({ route, navigation }: ScreenProps<'AddressForm'>): ReactNode {
  const { t } = useTranslation();
  const id = route.params?.id;
  const saved = useSavedAddresses();
  const creating = useAddAddress({ inlineError: true });
  const replacing = useReplaceAddress({ inlineError: true });
  const address = saved.data?.items.find((each) => each.id === id);
  const title = t(id ? 'addresses.edit' : 'addresses.add');

  if (id && !address) {
    return (
      <Screen title={title}>
        <QueryView query={saved}>
          {() => (
            <EmptyState
              art="map"
              title={t('problems.not_found')}
              action={{ label: t('addresses.title'), onPress: () => navigation.popTo('Addresses') }}
            />
          )}
        </QueryView>
      </Screen>
    );
  }
  return (
    <DoorEditor
      title={title}
      submitLabel={t('addresses.save')}
      initial={address}
      error={creating.error ?? replacing.error}
      onSubmit={(body) => (id ? replacing.mutateAsync({ params: { id }, body }) : creating.mutateAsync({ body }))}
    />
  );
}
