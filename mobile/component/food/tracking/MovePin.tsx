import type { Point } from '@moto/contract/common';
import { deliversTo } from '@moto/contract/delivery-area';
import { metresBetween } from '@moto/contract/geometry';
import type { CustomerOrder } from '@moto/contract/orders';
import { policy } from '@moto/contract/policy';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PinPicker } from '@/component/addresses/PinPicker';
import { ContactRow } from '@/component/calls/ContactRow';
import { ActionDisc, Button, Sheet, Text } from '@/component/common';
import { AreaCircle } from '@/component/map';
import { showError, showToast } from '@/services/toast';
import { formatDistance } from '@/utils/format';
import { useMovePin } from '../queries';

const WHOLE_CIRCLE_ZOOM = 15;

interface Props {
  order: CustomerOrder;
  onEditDoor: () => void;
}

function TooLate({ order, onEditDoor, onClose }: Props & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const editDoor = (): void => {
    onClose();
    onEditDoor();
  };
  const footer = (
    <>
      <ContactRow job={order} to="driver" onOpenChat={onClose} label={t('calls.callTo.courier')} />
      <Button variant="secondary" label={t('food.tracking.editDoor')} onPress={editDoor} />
    </>
  );
  return (
    <Sheet title={t('food.tracking.pinTooLate')} onClose={onClose} footer={footer}>
      <Text color="body">{t('food.tracking.pinTooLateBody')}</Text>
    </Sheet>
  );
}

/** The button goes once the courier is arriving. A customer who had the map open then is told why. */
export function MovePin({ order, onEditDoor }: Props): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const moving = useMovePin({
    inlineError: true,
    onError: (error) => error.code !== 'wrong_step' && showError(error),
    onSuccess: () => {
      setOpen(false);
      showToast({ title: t('food.tracking.pinMoved'), tone: 'success' });
    },
  });
  const { id, pinOrigin, address, restaurant } = order;
  if (!pinOrigin) return open && <TooLate order={order} onEditDoor={onEditDoor} onClose={() => setOpen(false)} />;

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
