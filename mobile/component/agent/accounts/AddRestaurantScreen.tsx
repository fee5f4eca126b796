import { restaurantInput, type RestaurantInput } from '@moto/contract/desk';
import type { Place } from '@moto/contract/geo';
import { category, MAX_RADIUS_KM } from '@moto/contract/restaurants';
import { useState, type ReactNode } from 'react';
import { useWatch, type DefaultValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PlacePicker } from '@/component/addresses/PlacePicker';
import { Button, Card, ErrorLine, Icon, ListRow, Stepper } from '@/component/common';
import { FormField, useDiscardGuard, useSchemaForm } from '@/component/common/forms';
import { ChipField } from '@/component/support/ChipField';
import { showToast } from '@/services/toast';
import { useAddRestaurant } from '../queries';
import { phoneField, ToolScreen } from './ToolScreen';

const blank: DefaultValues<RestaurantInput> = { name: '', partnerPhone: '', radiusKm: 3 };

export default function AddRestaurantScreen(): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit, reset, setValue, formState } = useSchemaForm<RestaurantInput, RestaurantInput>(
    restaurantInput,
    blank,
  );
  const [kind, radiusKm] = useWatch({ control, name: ['category', 'radiusKm'] });
  const [place, setPlace] = useState<Place>();
  const [picking, setPicking] = useState(false);
  useDiscardGuard(Boolean(formState.dirtyFields.name ?? formState.dirtyFields.partnerPhone));
  const add = useAddRestaurant({
    inlineError: true,
    onSuccess: ({ name }) => {
      reset();
      setPlace(undefined);
      showToast({
        title: t('agent.addRestaurant.done', { name }),
        body: t('agent.addRestaurant.doneBody'),
        tone: 'success',
      });
    },
  });
  const pick = (picked: Place): void => {
    setValue('lat', picked.lat, { shouldValidate: true });
    setValue('lng', picked.lng, { shouldValidate: true });
    setPlace(picked);
    setPicking(false);
  };

  return (
    <ToolScreen
      title={t('agent.section.AddRestaurant')}
      art="cook"
      intro={t('agent.addRestaurant.intro')}
      footer={
        <>
          <ErrorLine error={add.error} />
          <Button
            label={t('agent.addRestaurant.submit')}
            busy={add.isPending}
            onPress={handleSubmit((body) => add.mutate({ body }))}
          />
        </>
      }
    >
      <FormField control={control} name="name" label={t('agent.addRestaurant.name')} />
      <FormField {...phoneField} control={control} name="partnerPhone" label={t('agent.addRestaurant.phone')} />
      <Card tone={formState.errors.lat ? 'trouble' : 'quiet'} onPress={() => setPicking(true)}>
        <ListRow
          icon="location-outline"
          label={t('agent.addRestaurant.address')}
          title={place?.text ?? t('agent.addRestaurant.chooseAddress')}
          trailing={<Icon name="chevron-forward" size={18} color="hint" />}
        />
      </Card>
      <ErrorLine message={formState.errors.lat?.message} className="px-1.5" />
      <Card>
        <ListRow
          icon="radio-outline"
          title={t('agent.addRestaurant.radius')}
          trailing={
            <Stepper
              name={t('agent.addRestaurant.radius')}
              value={radiusKm}
              max={MAX_RADIUS_KM}
              onChange={(km) => setValue('radiusKm', km)}
            />
          }
        />
      </Card>
      <ChipField
        label={t('agent.addRestaurant.category')}
        options={category.options}
        wordFor={(each) => t(`food.categories.${each}`)}
        value={kind}
        onChange={(each) => setValue('category', each, { shouldValidate: true })}
        error={formState.errors.category && t('support.chooseOne')}
      />
      {picking && (
        <PlacePicker
          title={t('agent.addRestaurant.address')}
          near={place}
          onPick={pick}
          onClose={() => setPicking(false)}
        />
      )}
    </ToolScreen>
  );
}
