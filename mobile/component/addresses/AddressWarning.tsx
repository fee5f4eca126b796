import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, LinkButton } from '@/component/common';
import { goTo } from '@/services/navigation';
import { formatDistance } from '@/utils/format';
import type { Delivery } from './useDeliveryAddress';

interface Props {
  delivery: Delivery;
  /** Home has none. */
  restaurantId?: string;
}

/** Says why the delivery address may not be the one that the customer means. */
export function AddressWarning({ delivery: { deleted, farM, guessed }, restaurantId }: Props): ReactNode {
  const { t } = useTranslation();
  if (deleted) return <Banner icon="alert-circle" title={t('addresses.deleted')} />;
  if (farM !== null) {
    const deliverHere = (): void => goTo('DeliverHere', restaurantId ? { restaurantId } : undefined);
    return (
      <Banner
        icon="walk"
        title={t('addresses.far', { distance: formatDistance(farM) })}
        trailing={<LinkButton label={t('addresses.hereInstead')} onPress={deliverHere} className="shrink" />}
      />
    );
  }
  // Home has its own banner about the device's location.
  return guessed && restaurantId ? <Banner icon="location" title={t('addresses.guessed')} /> : null;
}
