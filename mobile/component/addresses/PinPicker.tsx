import type { Point } from '@moto/contract/common';
import type { Place } from '@moto/contract/geo';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Sheet } from '@/component/common';
import { PinMap } from './PinMap';
import { PinSummary } from './PinSummary';
import { usePin } from './usePin';

interface Props {
  title: string;
  confirmLabel: string;
  /** Where the pin starts. Without it, on the device. */
  initial?: Point | null;
  zoom?: number;
  /** Why the pin may not go there, if it may not. */
  problemAt?: (point: Point) => string | undefined;
  busy?: boolean;
  onPick: (place: Place) => void;
  onClose: () => void;
  /** More for the map: the circle that the pin must stay in, say. */
  children?: ReactNode;
}

/** A sheet for putting a pin on the map. The caller closes it after `onPick`. */
export function PinPicker({
  title,
  confirmLabel,
  initial,
  zoom,
  problemAt,
  busy,
  onPick,
  onClose,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const pin = usePin(initial);
  const { place, point } = pin;
  const problem = point ? problemAt?.(point) : undefined;
  return (
    <Sheet
      tall
      title={title}
      onClose={onClose}
      footer={
        <Button
          label={confirmLabel}
          busy={busy}
          disabled={!place || pin.poor || Boolean(problem)}
          onPress={() => place && onPick(place)}
        />
      }
    >
      <View className="-mx-5 min-h-56 grow">
        <PinMap pin={pin} zoom={zoom} hint={t('addresses.dragMap')}>
          {children}
        </PinMap>
      </View>
      <PinSummary pin={pin} problem={problem} />
    </Sheet>
  );
}
