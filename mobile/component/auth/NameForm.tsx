import { accountRoutes } from '@moto/contract/accounts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/component/common';
import { FormField, useSchemaForm } from '@/component/common/forms';
import { errorMessage } from '@/services/errors';
import { updateProfile } from '@/services/session';
import { useSaveName } from './queries';

interface Props {
  firstName?: string;
  submitLabel: string;
  dark?: boolean;
  onSaved?: () => void;
}

export function NameForm({ firstName = '', submitLabel, dark, onSaved }: Props): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit, setError } = useSchemaForm(accountRoutes['PATCH /me'].body, { firstName });
  const saving = useSaveName({
    inlineError: true,
    onSuccess: async (me) => {
      await updateProfile(me);
      onSaved?.();
    },
    onError: (error) => setError('firstName', { message: errorMessage(error) }),
  });
  const submit = handleSubmit((body) => saving.mutate({ body }));
  return (
    <>
      <FormField
        dark={dark}
        hideLabel={dark}
        autoFocus={!firstName}
        control={control}
        name="firstName"
        label={t('auth.firstName')}
        icon="person"
        autoComplete="given-name"
        autoCapitalize="words"
        onSubmitEditing={() => void submit()}
      />
      <Button label={submitLabel} busy={saving.isPending} onPress={submit} />
    </>
  );
}
