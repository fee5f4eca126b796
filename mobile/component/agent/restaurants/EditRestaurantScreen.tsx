import {
  restaurantDetails,
  type DeskRestaurant,
  type RestaurantChanges,
  type RestaurantDetails,
} from '@moto/contract/desk-restaurants';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, ErrorLine, QueryView } from '@/component/common';
import { useDiscardGuard, useSchemaForm } from '@/component/common/forms';
import type { ScreenProps } from '@/services/navigation';
import { DeskScreen } from '../DeskScreen';
import { useChangeRestaurant, useDeskRestaurant } from './queries';
import { RestaurantFields } from './RestaurantFields';

function Editor({ restaurant, onSaved }: { restaurant: DeskRestaurant; onSaved: () => void }): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm<RestaurantDetails, RestaurantDetails>(restaurantDetails, restaurant);
  const { isDirty, dirtyFields } = form.formState;
  const allowLeaving = useDiscardGuard(isDirty);
  const change = useChangeRestaurant({
    inlineError: true,
    onSuccess: () => {
      allowLeaving();
      onSaved();
    },
  });
  // A field that was left alone is not sent, or it would undo what someone else has changed meanwhile.
  const save = form.handleSubmit(({ lat, lng, ...fields }) => {
    const edited: RestaurantChanges = Object.fromEntries(
      Object.entries(fields).filter(([name]) => name in dirtyFields),
    );
    const moved = 'lat' in dirtyFields || 'lng' in dirtyFields;
    change.mutate({ params: { id: restaurant.id }, body: { ...edited, ...(moved && { lat, lng }) } });
  });
  const footer = (
    <>
      <ErrorLine error={change.error} />
      <Button label={t('common.save')} busy={change.isPending} onPress={save} />
    </>
  );
  return (
    <DeskScreen title={t('agent.restaurants.edit')} footer={footer}>
      <FormProvider {...form}>
        <RestaurantFields area={restaurant.area} />
      </FormProvider>
    </DeskScreen>
  );
}

export default function EditRestaurantScreen({
  route: { params },
  navigation,
}: ScreenProps<'EditRestaurant'>): ReactNode {
  const { t } = useTranslation();
  const restaurant = useDeskRestaurant(params.id);
  if (restaurant.data)
    return (
      <Editor
        key={params.id}
        restaurant={restaurant.data}
        onSaved={() => navigation.popTo('DeskRestaurants', params)}
      />
    );
  return (
    <DeskScreen title={t('agent.restaurants.edit')}>
      <QueryView query={restaurant}>{() => null}</QueryView>
    </DeskScreen>
  );
}
