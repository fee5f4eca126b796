import { doorDetails } from '@moto/contract/addresses';
import { withNumberInBuilding } from '@moto/contract/door-rules';
import type { CustomerOrder } from '@moto/contract/orders';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DoorFields } from '@/component/addresses/DoorFields';
import { addressTitle, doorSummary } from '@/component/addresses/wording';
import { Button, ErrorLine, LinkButton, ListRow, Sheet, Text } from '@/component/common';
import { confirmDiscard, useSchemaForm } from '@/component/common/forms';
import { showToast } from '@/services/toast';
import { useEditDoor } from '../queries';

/** Shows where the order is going, so that a wrong flat is noticed in time. */
export function DoorRow({ order: { address }, onEdit }: { order: CustomerOrder; onEdit: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      icon="home"
      iconTone="soft"
      title={addressTitle(address)}
      subtitle={doorSummary(address) || address.note}
      trailing={<LinkButton label={t('common.edit')} name={t('food.tracking.editDoor')} onPress={onEdit} />}
    />
  );
}

export function EditDoorSheet({ order, onClose }: { order: CustomerOrder; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { text, building, floor, flat, note } = withNumberInBuilding(order.address);
  const form = useSchemaForm(doorDetails, { building, floor, flat, note });
  const { isDirty } = form.formState;
  const editing = useEditDoor({
    inlineError: true,
    onSuccess: () => {
      onClose();
      showToast({ title: t('food.tracking.doorEdited'), tone: 'success' });
    },
  });
  const save = form.handleSubmit((body) => (isDirty ? editing.mutate({ params: { id: order.id }, body }) : onClose()));
  const close = async (): Promise<void> => {
    if (!isDirty || (await confirmDiscard())) onClose();
  };
  return (
    <Sheet
      title={t('food.tracking.editDoor')}
      onClose={() => void close()}
      footer={
        <>
          <ErrorLine error={editing.error} />
          <Button label={t('common.save')} busy={editing.isPending} onPress={save} />
        </>
      }
    >
      <Text color="body">{text}</Text>
      <FormProvider {...form}>
        <DoorFields addressLine={text} />
      </FormProvider>
    </Sheet>
  );
}
