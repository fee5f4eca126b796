import { restaurantInput, type RestaurantInput } from '@moto/contract/desk-restaurants';
import type { ReactNode } from 'react';
import { FormProvider, type DefaultValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, ErrorLine, SectionTitle } from '@/component/common';
import { FormField, useDiscardGuard, useSchemaForm } from '@/component/common/forms';
import type { ScreenProps } from '@/services/navigation';
import { showToast } from '@/services/toast';
import { phoneField, ToolScreen } from '../accounts/ToolScreen';
import { useAddRestaurant } from './queries';
import { RestaurantFields } from './RestaurantFields';

const blank: DefaultValues<RestaurantInput> = {
  name: '',
  radiusKm: 3,
  legalName: '',
  taxNumber: '',
  address: '',
  partnerName: '',
  partnerPhone: '',
};

export default function AddRestaurantScreen({ navigation }: ScreenProps<'AddRestaurant'>): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm<RestaurantInput, RestaurantInput>(restaurantInput, blank);
  const allowLeaving = useDiscardGuard(Object.keys(form.formState.dirtyFields).length > 0);
  const add = useAddRestaurant({
    inlineError: true,
    onSuccess: ({ id, name }) => {
      showToast({
        title: t('agent.restaurants.added', { name }),
        body: t('agent.restaurants.addedBody'),
        tone: 'success',
      });
      allowLeaving();
      navigation.popTo('DeskRestaurants', { id });
    },
  });
  const footer = (
    <>
      <ErrorLine error={add.error} />
      <Button
        label={t('agent.restaurants.form.add')}
        busy={add.isPending}
        onPress={form.handleSubmit((body) => add.mutate({ body }))}
      />
    </>
  );
  return (
    <ToolScreen
      title={t('agent.section.AddRestaurant')}
      art="cook"
      intro={t('agent.restaurants.form.intro')}
      footer={footer}
    >
      <FormProvider {...form}>
        <RestaurantFields />
      </FormProvider>
      <SectionTitle title={t('members.roles.owner')} />
      <FormField control={form.control} name="partnerName" label={t('agent.restaurants.form.ownerName')} />
      <FormField
        {...phoneField}
        control={form.control}
        name="partnerPhone"
        label={t('agent.restaurants.form.ownerPhone')}
      />
    </ToolScreen>
  );
}
