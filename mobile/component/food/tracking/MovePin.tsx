import type { Point } from '@moto/contract/common';
import { deliversTo } from '@moto/contract/delivery-area';
import { metresBetween } from '@moto/contract/geometry';
import type { CustomerOrder } from '@moto/contract/orders';
import { policy } from '@moto/contract/policy';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PinPicker } from '@/component/addresses/PinPicker';
import { ActionDisc } from '@/component/common';
import { AreaCircle } from '@/component/map';
import { showToast } from '@/services/toast';
import { formatDistance } from '@/utils/format';
import { useMovePin } from '../queries';

const WHOLE_CIRCLE_ZOOM = 15;

/** Draws nothing once the courier is arriving. */
export function MovePin({ order }: { order: CustomerOrder }): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const moving = useMovePin({
    onSuccess: () => {
      setOpen(false);
      showToast({ title: t('food.tracking.pinMoved'), tone: 'success' });
    },
  });
  const { id, pinOrigin, address, restaurant } = order;
  if (!pinOrigin) return null;

  const { pinMoveM } = policy.orders;
  const problemAt = (point: Point): string | undefined => {
    if (metresBetween(pinOrigin, point) > pinMoveM)
      return t('food.tracking.pinLimit', { distance: formatDistance(pinMoveM) });
    return deliversTo(restaurant, point) ? undefined : t('problems.outside_radius');
  };
  const moveTo = ({ lat, lng }: Point): void => {
    if (lat === address.lat && lng === address.lng) setOpen(false);
    else moving.mutate({ params: { id }, body: { lat, lng } });
  };
  return (
    <>
      <ActionDisc icon="location" label={t('food.tracking.movePin')} onPress={() => setOpen(true)} />
      {open && (
        <PinPicker
          title={t('food.tracking.movePin')}
          confirmLabel={t('addresses.deliverHere')}
          initial={{ lat: address.lat, lng: address.lng }}
          zoom={WHOLE_CIRCLE_ZOOM}
          problemAt={problemAt}
          busy={moving.isPending}
          onPick={moveTo}
          onClose={() => setOpen(false)}
        >
          <AreaCircle centre={pinOrigin} radiusM={pinMoveM} />
        </PinPicker>
      )}
    </>
  );
}
