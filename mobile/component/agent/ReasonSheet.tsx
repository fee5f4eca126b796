import { reasonInput } from '@moto/contract/sanctions';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ErrorLine, Sheet, Text } from '@/component/common';
import { confirmDiscard, FormField, useSchemaForm } from '@/component/common/forms';

interface Props {
  title: string;
  /** What confirming will do. */
  effect: string;
  confirmLabel: string;
  /** For words that someone other than the next agent reads. */
  field?: { label: string; hint: string };
  /** The sheet closes when this succeeds, and shows the error when it fails. */
  onConfirm: (reason: string) => Promise<unknown>;
  onClose: () => void;
}

/** Asks for the reason behind a grave step. */
export function ReasonSheet({ title, effect, confirmLabel, field, onConfirm, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit, getValues, formState } = useSchemaForm(reasonInput, { reason: '' });
  const [error, setError] = useState<unknown>();
  const submit = handleSubmit(({ reason }) => onConfirm(reason).then(onClose, setError));
  const close = async (): Promise<void> => {
    if (!getValues('reason').trim() || (await confirmDiscard())) onClose();
  };
  return (
    <Sheet
      title={title}
      onClose={() => void close()}
      footer={
        <>
          <ErrorLine error={error} />
          <Button variant="danger" label={confirmLabel} busy={formState.isSubmitting} onPress={submit} />
        </>
      }
    >
      <Text color="body">{effect}</Text>
      <FormField
        multiline
        control={control}
        name="reason"
        label={t('agent.standing.reason')}
        hint={t('agent.standing.agentsRead')}
        {...field}
      />
    </Sheet>
  );
}
