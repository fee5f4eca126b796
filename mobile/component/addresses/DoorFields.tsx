import { addressInput } from '@moto/contract/addresses';
import type { ReactNode } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { z } from 'zod';
import { Chip } from '@/component/common';
import { FormField } from '@/component/common/forms';
import { DoorContactWarning } from '@/component/privacy/ContactWarning';
import { useLargeText } from '@/utils/useLargeText';
import { usualLabels } from './wording';

/** What the customer types. The pin gives the rest, so no search result can overwrite these. */
export const typedFields = addressInput.pick({ label: true, building: true, floor: true, flat: true, note: true });

interface Props {
  control: Control<z.input<typeof typedFields>, unknown, z.output<typeof typedFields>>;
}

export function LabelField({ control }: Props): ReactNode {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'label' });
  const stacked = useLargeText();
  return (
    <View className={`gap-2 ${stacked ? '' : 'flex-row items-end'}`}>
      <FormField control={control} name="label" label={t('addresses.label')} className={stacked ? '' : 'flex-1'} />
      <View className="mb-0.5 flex-row gap-2">
        {usualLabels().map((name) => (
          <Chip key={name} label={name} selected={field.value === name} onPress={() => field.onChange(name)} />
        ))}
      </View>
    </View>
  );
}

/** `text` is the address's own line, which the filter reads together with these fields. */
export function DoorFields({ control, text }: Props & { text: string }): ReactNode {
  const { t } = useTranslation();
  const stacked = useLargeText();
  const [building = '', floor = '', flat = '', note = ''] = useWatch({
    control,
    name: ['building', 'floor', 'flat', 'note'],
  });
  return (
    <>
      <View className={`gap-2.5 ${stacked ? '' : 'flex-row'}`}>
        {(['building', 'floor', 'flat'] as const).map((name) => (
          <FormField
            key={name}
            control={control}
            name={name}
            label={t(`addresses.${name}`)}
            className={stacked ? '' : 'flex-1'}
          />
        ))}
      </View>
      <FormField
        control={control}
        name="note"
        label={t('addresses.directions')}
        placeholder={t('addresses.directionsExample')}
      />
      <DoorContactWarning door={{ text, building, floor, flat, note }} />
    </>
  );
}
