import { numberMove } from '@moto/contract/privacy';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Sheet, Text } from '@/component/common';
import { FormField, useSchemaForm } from '@/component/common/forms';
import { errorMessage } from '@/services/errors';
import { formatDateTime } from '@/utils/format';
import { phoneField } from '../accounts/ToolScreen';
import { useMoveNumber, useStopMove } from './queries';

interface Props {
  /** The number that found the account. */
  phone: string;
  onChanged: () => void;
}

function MoveSheet({ phone, onChanged, onClose }: Props & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit } = useSchemaForm(numberMove, { phone, newPhone: '' });
  const moving = useMoveNumber({
    inlineError: true,
    onSuccess: () => {
      onChanged();
      onClose();
    },
  });
  const submit = handleSubmit((body) => moving.mutate({ body }));
  return (
    <Sheet
      title={t('account.move.title')}
      onClose={onClose}
      footer={<Button label={t('account.move.submit')} busy={moving.isPending} onPress={submit} />}
    >
      <Text color="body">{t('account.move.intro')}</Text>
      <FormField
        {...phoneField}
        control={control}
        name="newPhone"
        label={t('account.number.new')}
        error={moving.error ? errorMessage(moving.error) : undefined}
      />
    </Sheet>
  );
}

export function NumberMove({ phone, movesAt, onChanged }: Props & { movesAt: string | null }): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const stopping = useStopMove({ onSuccess: onChanged });
  if (movesAt) {
    return (
      <>
        <Banner icon="time" title={t('account.move.waiting', { time: formatDateTime(movesAt) })} />
        <Button
          variant="outline"
          label={t('account.move.stop')}
          busy={stopping.isPending}
          onPress={() => stopping.mutate({ body: { phone } })}
        />
      </>
    );
  }
  return (
    <>
      <Button variant="outline" icon="swap-horizontal" label={t('account.move.title')} onPress={() => setOpen(true)} />
      {open && <MoveSheet phone={phone} onChanged={onChanged} onClose={() => setOpen(false)} />}
    </>
  );
}
