import { deliversTo } from '@moto/contract/delivery-area';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner, Button, Card, ErrorLine, LinkButton, ListRow, Skeleton, Text } from '@/component/common';
import { useDeviceLocation } from '@/services/location';
import { goTo } from '@/services/navigation';
import { AddressWarning } from './AddressWarning';
import { DeliveryPicker, type DeliveringRestaurant } from './DeliveryPicker';
import { useDeliveryAddress } from './useDeliveryAddress';
import { addressDetails, addressIcon, addressTitle } from './wording';

interface Props {
  restaurant: DeliveringRestaurant;
  /** For checkout: a bare row with the door's details, to go in a card of the caller's. */
  detailed?: boolean;
}

function Ask({ restaurant, onHere, onPick }: Props & Record<'onHere' | 'onPick', () => void>): ReactNode {
  const { t } = useTranslation();
  const { fix } = useDeviceLocation();
  const beyondReach = fix && !deliversTo(restaurant, fix);
  return (
    <Card tone="live" className="gap-2">
      <Text variant="strong">{t(beyondReach ? 'addresses.notHere' : 'addresses.where')}</Text>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        {beyondReach ? (
          <Button small label={t('addresses.choose')} onPress={onPick} className="shrink" />
        ) : (
          <>
            <Button small icon="navigate" label={t('addresses.myLocation')} onPress={onHere} className="shrink" />
            <LinkButton label={t('addresses.elsewhere')} onPress={onPick} />
          </>
        )}
      </View>
    </Card>
  );
}

/** The address with its Change button, the far-away hint, or the picker when there is no address yet. */
export function DeliveryAddressCard({ restaurant, detailed }: Props): ReactNode {
  const { t } = useTranslation();
  const delivery = useDeliveryAddress(restaurant);
  const { address, saved, outOfReach } = delivery;
  const [picking, setPicking] = useState(false);
  const pick = (): void => setPicking(true);
  const deliverHere = (): void => goTo('DeliverHere', { restaurantId: restaurant.id });

  // A bench has no number: its directions are all that tell it apart.
  const directions = address?.note && !address.building ? `\n“${address.note}”` : '';
  const row = address && (
    <ListRow
      icon={addressIcon(address)}
      iconTone={detailed ? 'soft' : 'white'}
      label={detailed ? undefined : t('addresses.deliveringTo')}
      title={addressTitle(address)}
      subtitle={detailed ? addressDetails(address) + directions : undefined}
      trailing={<LinkButton label={t('common.change')} name={t('addresses.change')} onPress={pick} />}
    />
  );
  return (
    <View className="gap-2">
      {!row && saved.isPending && <Skeleton rows={1} height={48} />}
      {!row && !saved.isPending && <Ask restaurant={restaurant} onHere={deliverHere} onPick={pick} />}
      {!row && saved.isLoadingError && (
        <Banner
          tone="danger"
          icon="alert-circle"
          title={t('addresses.notLoaded')}
          trailing={<LinkButton label={t('common.retry')} onPress={saved.refetch} />}
        />
      )}
      {row && (detailed ? row : <View className="rounded-card bg-field py-2 pl-2.5 pr-4">{row}</View>)}
      {outOfReach && <ErrorLine message={t('problems.outside_radius')} />}
      <AddressWarning delivery={delivery} restaurantId={restaurant.id} />
      {picking && <DeliveryPicker restaurant={restaurant} onClose={() => setPicking(false)} />}
    </View>
  );
}
