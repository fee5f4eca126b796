import { applicationRoutes } from '@moto/contract/applications';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Sheet } from '@/component/common';
import { FormField, useSchemaForm } from '@/component/common/forms';
import { errorMessage } from '@/services/errors';
import { useSavePlate } from './queries';

export function PlateSheet({ plate, onClose }: { plate: string | null; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit } = useSchemaForm(applicationRoutes['PUT /application/plate'].body, {
    plate: plate ?? '',
  });
  const change = useSavePlate({
    inlineError: true,
    onSuccess: onClose,
  });
  const save = handleSubmit((body) => change.mutate({ body }));
  return (
    <Sheet
      title={t('application.requirement.plate')}
      onClose={onClose}
      footer={<Button label={t('common.save')} busy={change.isPending} onPress={save} />}
    >
      <FormField
        autoFocus
        control={control}
        name="plate"
        label={t('application.plateLabel')}
        placeholder="34 ABC 123"
        hint={t('application.customersSee')}
        autoCapitalize="characters"
        autoCorrect={false}
        error={change.error ? errorMessage(change.error) : undefined}
        onSubmitEditing={() => void save()}
      />
    </Sheet>
  );
}
