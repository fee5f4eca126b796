import { limits } from '@moto/contract/limits';
import { priceLine } from '@moto/contract/pricing';
import type { MenuItem } from '@moto/contract/restaurants';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Cover, ErrorLine, Icon, Sheet, StatusChip, Stepper, Text } from '@/component/common';
import type { ShownLine } from '@/store/basket';
import { formatMoney } from '@/utils/format';
import { useCramped } from '@/utils/useCramped';
import { AllergenWarning } from '../allergens/AllergenWarning';
import { shownLine } from '../basket/lines';
import { KitchenNote } from '../KitchenNote';
import { chosenIn, isSatisfied } from './choices';
import { OptionChoices } from './OptionChoices';

function Allergens({ item }: { item: MenuItem }): ReactNode {
  const { t } = useTranslation();
  if (item.allergens.length === 0) return null;
  return (
    <View className="flex-row flex-wrap items-center gap-1.5">
      <Icon name="alert-circle-outline" size={16} color="label" />
      <Text variant="label">{t('food.dish.allergens')}</Text>
      {item.allergens.map((allergen) => (
        <StatusChip key={allergen} tone="neutral" label={t(`food.allergens.${allergen}`)} />
      ))}
    </View>
  );
}

interface Props {
  item: MenuItem;
  /** A line of the basket, to change it. */
  editing?: ShownLine;
  onDone: (line: ShownLine) => unknown;
  onClose: () => void;
}

export function DishSheet({ item, editing, onDone, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const [optionIds, setOptionIds] = useState(editing?.options.map(({ id }) => id) ?? []);
  const [note, setNote] = useState(editing?.note ?? '');
  const [qty, setQty] = useState(editing?.qty ?? 1);
  const cramped = useCramped();
  const [tried, setTried] = useState(false);

  // An option that has left the menu since it was ticked does not count.
  const chosen = item.optionGroups.flatMap((group) => chosenIn(group, optionIds));
  const unitKurus = chosen.reduce((sum, option) => sum + option.priceKurus, item.priceKurus);
  const overlooked = tried ? item.optionGroups.filter((group) => !isSatisfied(group, optionIds)) : [];
  const submit = (): void => {
    const line = priceLine(item, {
      menuItemId: item.id,
      qty,
      note: note.trim(),
      optionIds: chosen.map(({ id }) => id),
    });
    if (typeof line === 'string') setTried(true);
    else onDone(shownLine(item, line));
  };

  const footer = (
    <>
      {overlooked.length > 0 && (
        <ErrorLine message={t('food.dish.chooseFirst', { groups: overlooked.map(({ name }) => name).join(', ') })} />
      )}
      <View className="flex-row flex-wrap items-center justify-center gap-2.5">
        <Stepper large name={item.name} value={qty} max={limits.lineQuantity} onChange={setQty} />
        <Button
          label={t(!item.available ? 'food.menu.soldOut' : editing ? 'food.dish.update' : 'food.dish.add')}
          amount={formatMoney(unitKurus * qty)}
          disabled={!item.available}
          onPress={submit}
          className="shrink grow"
        />
      </View>
    </>
  );
  return (
    <Sheet
      title={item.name}
      onClose={onClose}
      cover={<Cover picture={item} height={cramped ? 96 : 160} />}
      footer={footer}
    >
      <View className="gap-0.5">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Text role="heading" variant="title" className="shrink">
            {item.name}
          </Text>
          <Text variant="heading">{formatMoney(item.priceKurus)}</Text>
        </View>
        {item.description ? <Text color="body">{item.description}</Text> : null}
      </View>
      <AllergenWarning dish={item} />
      <Allergens item={item} />
      {item.optionGroups.map((group) => (
        <OptionChoices
          key={group.id}
          group={group}
          optionIds={optionIds}
          overlooked={overlooked.includes(group)}
          onChange={setOptionIds}
        />
      ))}
      <KitchenNote about="dish" value={note} onChange={setNote} />
    </Sheet>
  );
}
