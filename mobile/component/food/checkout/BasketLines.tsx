import { limits } from '@moto/contract/limits';
import type { RestaurantPage } from '@moto/contract/restaurants';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Banner, Card, DishPicture, StatusChip, Stepper, Text, Touchable } from '@/component/common';
import { lineChanged, lineKey, type ShownLine } from '@/store/basket';
import { useAppDispatch, useAppSelector } from '@/store/store';
import { formatMoney } from '@/utils/format';
import { useCramped } from '@/utils/useCramped';
import { AllergenWarning } from '../allergens/AllergenWarning';
import { DishSheet } from '../menu/DishSheet';
import { useDeliveryOutlook } from '../queries';
import { etaRange, lineDetails } from '../wording';

function Line({ line, today }: { line: ShownLine; today: RestaurantPage | undefined }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { fontScale } = useWindowDimensions();
  const cramped = useCramped();
  const [editing, setEditing] = useState(false);
  const { nameSnapshot: name, qty, unitPriceKurus } = line;
  const item = today?.menu.find(({ id }) => id === line.menuItemId);
  const details = lineDetails(line);
  const changeTo = (to: ShownLine): void => {
    setEditing(false);
    dispatch(lineChanged({ from: line, to }));
  };
  return (
    <View testID="basket-line" className="flex-row flex-wrap items-center justify-end gap-2">
      <Touchable
        role="button"
        accessibilityHint={t('common.edit')}
        disabled={!item}
        onPress={() => setEditing(true)}
        className="shrink grow flex-row items-center gap-3 active:opacity-60"
        style={{ flexBasis: (cramped ? 128 : 190) * fontScale }}
      >
        {!cramped && <DishPicture picture={line.picture} size={52} />}
        <View className="flex-1">
          <Text variant="strong">{name}</Text>
          {details ? <Text variant="small">{details}</Text> : null}
          {item && <AllergenWarning bare dish={item} />}
          <Text variant="smallStrong">
            {qty} × {formatMoney(unitPriceKurus)}
          </Text>
        </View>
      </Touchable>
      <Stepper
        name={name}
        value={qty}
        min={0}
        max={limits.lineQuantity}
        onChange={(to) => changeTo({ ...line, qty: to })}
      />
      {editing && item && <DishSheet item={item} editing={line} onDone={changeTo} onClose={() => setEditing(false)} />}
    </View>
  );
}

/** The basket's dishes. Tapping one opens its options again. */
export function BasketLines({ today }: { today: RestaurantPage | undefined }): ReactNode {
  const { t } = useTranslation();
  const { restaurant, lines, deliverAt } = useAppSelector((state) => state.basket);
  const forNow = today?.open && !deliverAt;
  const outlook = useDeliveryOutlook(forNow ? today.id : undefined).data;
  const eta = forNow && !outlook?.noCourier && etaRange({ etaMinutes: outlook?.etaMinutes ?? today.etaMinutes });
  return (
    <Card className="gap-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <Text role="heading" aria-level={2} variant="strong" className="shrink">
          {restaurant?.name}
        </Text>
        {eta && <StatusChip icon="time-outline" label={eta} />}
      </View>
      {outlook?.noCourier && (
        <Banner icon="alert-circle" title={t('jobs.noCourier.title')} body={t('jobs.noCourier.customer')} />
      )}
      {lines.map((line) => (
        <Line key={lineKey(line)} line={line} today={today} />
      ))}
    </Card>
  );
}
