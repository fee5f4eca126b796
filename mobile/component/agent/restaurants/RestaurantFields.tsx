import type { RestaurantDetails } from '@moto/contract/desk-restaurants';
import type { Place } from '@moto/contract/geo';
import { MAX_RADIUS_KM } from '@moto/contract/restaurants';
import { useState, type ReactNode } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PlacePicker } from '@/component/addresses/PlacePicker';
import { Card, ErrorLine, Icon, ListRow, QueryView, SectionTitle, Stepper } from '@/component/common';
import { FormField } from '@/component/common/forms';
import { useCategories } from '@/component/restaurants/queries';
import { useCategoryName } from '@/component/restaurants/useCategoryName';
import { ChipField } from '@/component/support/ChipField';

const asEdit = { shouldValidate: true, shouldDirty: true };

/** What adding and editing a restaurant share. It goes inside a `FormProvider`. `area` names where it is now. */
export function RestaurantFields({ area }: { area?: string }): ReactNode {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<RestaurantDetails>();
  const { errors } = useFormState({ control });
  const [category, radiusKm, lat, lng] = useWatch({ control, name: ['category', 'radiusKm', 'lat', 'lng'] });
  const [placeText = area, setPlaceText] = useState<string>();
  const [picking, setPicking] = useState(false);
  const categoryName = useCategoryName();
  const pick = (place: Place): void => {
    setValue('lat', place.lat, asEdit);
    setValue('lng', place.lng, asEdit);
    setPlaceText(place.text);
    setPicking(false);
  };
  return (
    <>
      <FormField control={control} name="name" label={t('agent.restaurants.form.name')} />
      <Card tone={errors.lat ? 'trouble' : 'quiet'} onPress={() => setPicking(true)}>
        <ListRow
          icon="location-outline"
          label={t('agent.restaurants.form.place')}
          title={placeText ?? t('agent.restaurants.form.choosePlace')}
          trailing={<Icon name="chevron-forward" size={18} color="hint" />}
        />
      </Card>
      <ErrorLine message={errors.lat?.message} className="px-1.5" />
      <Card>
        <ListRow
          icon="radio-outline"
          title={t('agent.restaurants.form.radius')}
          trailing={
            <Stepper
              name={t('agent.restaurants.form.radius')}
              value={radiusKm}
              max={MAX_RADIUS_KM}
              onChange={(km) => setValue('radiusKm', Math.min(km, MAX_RADIUS_KM), asEdit)}
            />
          }
        />
      </Card>
      <QueryView query={useCategories()}>
        {({ items }) => (
          <ChipField
            label={t('agent.restaurants.form.category')}
            options={items.map(({ id }) => id)}
            wordFor={categoryName}
            value={category}
            onChange={(id) => setValue('category', id, asEdit)}
            error={errors.category && t('support.chooseOne')}
          />
        )}
      </QueryView>
      <SectionTitle title={t('members.legal.title')} />
      <FormField control={control} name="legalName" label={t('members.legal.legalName')} />
      <FormField
        control={control}
        name="taxNumber"
        label={t('members.legal.taxNumber')}
        hint={t('members.legal.taxNumberHint')}
        inputMode="numeric"
      />
      <FormField control={control} name="address" label={t('members.legal.address')} multiline />
      {picking && (
        <PlacePicker
          title={t('agent.restaurants.form.place')}
          near={placeText === undefined ? undefined : { lat, lng }}
          onPick={pick}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
