import { addressInput, type DoorDetails } from '@moto/contract/addresses';
import type { ReactNode } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/component/common';
import { FormField } from '@/component/common/forms';
import { DoorContactWarning } from '@/component/privacy/ContactWarning';
import { useLargeText } from '@/utils/useLargeText';
import { doorParts, usualLabels } from './wording';

/** What the customer types. The pin gives the rest, so no move of the pin can overwrite these. */
export const typedFields = addressInput.pick({ label: true, building: true, floor: true, flat: true, note: true });

/** Goes inside a `FormProvider`. */
export function LabelField(): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<{ label: string }>();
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

/** Goes inside a `FormProvider`. The filter reads the fields together with the address line. */
export function DoorFields({ addressLine }: { addressLine: string }): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<DoorDetails>();
  const stacked = useLargeText();
  const [building, floor, flat, note] = useWatch({ control, name: ['building', 'floor', 'flat', 'note'] });
  return (
    <>
      <View className={`gap-2.5 ${stacked ? '' : 'flex-row'}`}>
        {doorParts.map((name) => (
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
      <DoorContactWarning door={{ text: addressLine, building, floor, flat, note }} />
    </>
  );
}
