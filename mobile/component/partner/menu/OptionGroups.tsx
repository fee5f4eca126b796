import { menuLimits, type OwnDish } from '@moto/contract/menu-editing';
import type { OptionGroup } from '@moto/contract/restaurants';
import { useState, type ReactNode } from 'react';
import { useController, useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  Card,
  IconButton,
  LinkButton,
  ListRow,
  SectionTitle,
  Sheet,
  Stepper,
  SwitchRow,
  Text,
} from '@/component/common';
import { FormField } from '@/component/common/forms';
import { useLargeText } from '@/utils/useLargeText';
import { blankGroup, blankOption, copyOfGroup, type DishForm } from './dishForm';

type GroupProps = Pick<DishForm, 'control'> & { at: number };

function Bounds({ control, at, options }: GroupProps & { options: number }): ReactNode {
  const { t } = useTranslation();
  const least = useController({ control, name: `optionGroups.${at}.min` }).field;
  const most = useController({ control, name: `optionGroups.${at}.max` }).field;
  const [min, max] = [Math.min(least.value, options), Math.min(most.value, options)];
  const setMin = (value: number): void => {
    least.onChange(value);
    most.onChange(Math.max(value, max));
  };
  const bound = (
    label: string,
    stepper: { value: number; min?: number; max: number; onChange: (to: number) => void },
  ): ReactNode => (
    <View className="flex-row items-center justify-between gap-3">
      <Text className="shrink">{label}</Text>
      <Stepper name={label} {...stepper} />
    </View>
  );
  return (
    <>
      <SwitchRow
        label={t('partner.choices.required')}
        value={min > 0}
        onChange={(required) => setMin(Number(required))}
      />
      {min > 0 &&
        bound(t('partner.choices.least'), {
          value: min,
          max: Math.min(options, menuLimits.requiredInAGroup),
          onChange: setMin,
        })}
      {bound(t('partner.choices.most'), { value: max, min: Math.max(1, min), max: options, onChange: most.onChange })}
    </>
  );
}

function Group({ control, at, onRemove }: GroupProps & { onRemove: () => void }): ReactNode {
  const { t } = useTranslation();
  const largeText = useLargeText();
  const { fields, append, remove } = useFieldArray({ control, name: `optionGroups.${at}.options`, keyName: 'key' });
  return (
    <Card className="gap-2.5">
      <FormField
        control={control}
        name={`optionGroups.${at}.name`}
        label={t('partner.choices.name')}
        placeholder={t('partner.choices.example')}
      />
      {fields.map(({ key }, index) => (
        <View key={key} className="flex-row flex-wrap items-start gap-1.5">
          <FormField
            hideLabel
            control={control}
            name={`optionGroups.${at}.options.${index}.name`}
            label={t('partner.choices.option', { number: index + 1 })}
            className={largeText ? 'w-full' : 'flex-[3]'}
          />
          <FormField
            hideLabel
            control={control}
            name={`optionGroups.${at}.options.${index}.priceKurus`}
            label={t('partner.choices.extra', { number: index + 1 })}
            placeholder="+₺0"
            inputMode="decimal"
            className="flex-[2]"
          />
          <View className="pt-1">
            <IconButton
              icon="close"
              label={t('partner.choices.removeOption', { number: index + 1 })}
              disabled={fields.length === 1}
              onPress={() => remove(index)}
            />
          </View>
        </View>
      ))}
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <LinkButton
          icon="add"
          label={t('partner.choices.addOption')}
          disabled={fields.length >= menuLimits.optionsInAGroup}
          onPress={() => append(blankOption)}
        />
        <LinkButton color="danger" label={t('partner.choices.remove')} onPress={onRemove} />
      </View>
      <Bounds control={control} at={at} options={fields.length} />
    </Card>
  );
}

const optionNames = ({ options }: OptionGroup): string => options.map(({ name }) => name).join(', ');

function distinctGroups(dishes: OwnDish[]): OptionGroup[] {
  const groups = dishes.flatMap((dish) => dish.optionGroups);
  return [...new Map(groups.map((group) => [`${group.name}: ${optionNames(group)}`, group])).values()];
}

export function OptionGroups({ control, others }: Pick<DishForm, 'control'> & { others: OwnDish[] }): ReactNode {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control, name: 'optionGroups', keyName: 'key' });
  const [copying, setCopying] = useState(false);
  return (
    <>
      <SectionTitle title={t('partner.choices.title')} />
      {fields.length === 0 && <Text variant="small">{t('partner.choices.none')}</Text>}
      {fields.map(({ key }, at) => (
        <Group key={key} control={control} at={at} onRemove={() => remove(at)} />
      ))}
      {fields.length < menuLimits.optionGroups && (
        <View className="flex-row flex-wrap gap-2">
          <Button
            small
            variant="outline"
            icon="add"
            label={t('partner.choices.add')}
            onPress={() => append(blankGroup)}
          />
          {others.some((dish) => dish.optionGroups.length > 0) && (
            <Button
              small
              variant="outline"
              icon="copy-outline"
              label={t('partner.choices.copy')}
              onPress={() => setCopying(true)}
              className="shrink"
            />
          )}
        </View>
      )}
      {copying && (
        <Sheet title={t('partner.choices.copy')} onClose={() => setCopying(false)}>
          {distinctGroups(others).map((group, index) => (
            <ListRow
              key={index}
              title={group.name}
              subtitle={optionNames(group)}
              onPress={() => {
                append(copyOfGroup(group), { shouldFocus: false });
                setCopying(false);
              }}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
