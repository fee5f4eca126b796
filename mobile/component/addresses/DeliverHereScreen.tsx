import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { chooseDelivery } from '@/services/deliveryChoice';
import type { ScreenProps } from '@/services/navigation';
import { useCramped } from '@/utils/useCramped';
import { DoorEditor, type EditedDoor } from './DoorEditor';
import { useAddAddress, useDeliveryArea } from './queries';
import { useDeliveryAddress } from './useDeliveryAddress';

export default function DeliverHereScreen({ route }: ScreenProps<'DeliverHere'>): ReactNode {
  const { t } = useTranslation();
  const { restaurantId, start } = route.params ?? {};
  const restaurant = useDeliveryArea(restaurantId);
  const { address } = useDeliveryAddress();
  const cramped = useCramped();
  const saving = useAddAddress({ inlineError: true });

  const deliver = async (door: EditedDoor, save: boolean): Promise<void> => {
    const { label, ...pin } = door;
    chooseDelivery(save ? { addressId: (await saving.mutateAsync({ body: door })).id } : { pin });
  };
  return (
    <DoorEditor
      savingOptional
      title={t(start || cramped ? 'addresses.deliveryAddress' : 'addresses.myLocation')}
      submitLabel={t('addresses.deliverHere')}
      initial={start === 'chosen' && address ? address : undefined}
      startWithSearch={start === 'search'}
      reach={restaurant}
      error={saving.error}
      onSubmit={deliver}
    />
  );
}
