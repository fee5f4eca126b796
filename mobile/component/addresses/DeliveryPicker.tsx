import { deliversTo, type DeliveryArea } from '@moto/contract/delivery-area';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, LinkButton, ListRow, QueryView, Sheet, Skeleton } from '@/component/common';
import { chooseDelivery } from '@/services/deliveryChoice';
import { goTo } from '@/services/navigation';
import { useDeliveryAddress } from './useDeliveryAddress';
import { addressDetails, addressIcon, addressTitle } from './wording';

export type DeliveringRestaurant = DeliveryArea & { id: string };

interface Props {
  restaurant?: DeliveringRestaurant;
  onClose: () => void;
}

/** A sheet of the ways to say where the food goes. */
export function DeliveryPicker({ restaurant, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { address: current, saved } = useDeliveryAddress(restaurant);
  const currentId = current?.id;
  const tick = <Icon name="checkmark-circle" size={24} />;
  const openPin = (start?: 'search' | 'chosen'): void => {
    onClose();
    goTo('DeliverHere', { ...(restaurant && { restaurantId: restaurant.id }), ...(start && { start }) });
  };
  const edit = (id: string): void => {
    onClose();
    goTo('AddressForm', { id });
  };
  return (
    <Sheet title={t('addresses.where')} onClose={onClose}>
      <ListRow
        icon="navigate"
        iconTone="brand"
        title={t('addresses.myLocation')}
        subtitle={t('addresses.myLocationHint')}
        onPress={() => openPin()}
      />
      <ListRow icon="search" title={t('addresses.search')} onPress={() => openPin('search')} />
      {current && !current.id && (
        <ListRow
          icon="location"
          iconTone="soft"
          title={addressTitle(current)}
          subtitle={t('addresses.editPin')}
          trailing={tick}
          onPress={() => openPin('chosen')}
        />
      )}
      <QueryView query={saved} skeleton={<Skeleton rows={2} height={44} />}>
        {({ items }) =>
          items.map((address) => {
            const tooFar = restaurant && !deliversTo(restaurant, address);
            return (
              <ListRow
                key={address.id}
                icon={addressIcon(address)}
                iconTone="soft"
                title={addressTitle(address)}
                subtitle={tooFar ? t('problems.outside_radius') : addressDetails(address)}
                disabled={tooFar}
                trailing={address.id === currentId && tick}
                onPress={() => {
                  chooseDelivery({ addressId: address.id });
                  onClose();
                }}
              />
            );
          })
        }
      </QueryView>
      {currentId && <LinkButton icon="create-outline" label={t('addresses.edit')} onPress={() => edit(currentId)} />}
    </Sheet>
  );
}
