import type { OptionGroup } from '@moto/contract/restaurants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChoiceRow, Divider, SectionTitle, StatusChip } from '@/component/common';
import { formatMoney } from '@/utils/format';
import { chosenIn, toggled } from './choices';

interface Props {
  group: OptionGroup;
  optionIds: string[];
  /** The customer tried to add the dish without choosing here. */
  overlooked: boolean;
  onChange: (optionIds: string[]) => void;
}

export function OptionChoices({ group, optionIds, overlooked, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { name, min, max, options } = group;
  const pickOne = min === 1 && max === 1;
  const full = max > 1 && chosenIn(group, optionIds).length >= max;
  const rule =
    min > 0
      ? t('food.dish.required', { range: min === max ? min : `${min}–${max}` })
      : t(max < options.length ? 'food.dish.upTo' : 'food.dish.optional', { max });
  const tone = overlooked ? 'danger' : min > 0 ? 'dark' : 'neutral';
  return (
    <View role={pickOne ? 'radiogroup' : 'group'} aria-label={name}>
      <Divider className="mb-3" />
      <SectionTitle title={name} trailing={<StatusChip tone={tone} label={rule} />} />
      {options.map(({ id, name: label, priceKurus }) => (
        <ChoiceRow
          key={id}
          kind={pickOne ? 'radio' : 'checkbox'}
          label={label}
          detail={priceKurus > 0 ? `+${formatMoney(priceKurus)}` : undefined}
          checked={optionIds.includes(id)}
          disabled={full && !optionIds.includes(id)}
          onPress={() => onChange(toggled(group, optionIds, id))}
        />
      ))}
    </View>
  );
}
