import { accountRoutes } from '@moto/contract/accounts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/component/common';
import { FormField, useSchemaForm } from '@/component/common/forms';
import { errorMessage } from '@/services/errors';
import { useApiMutation } from '@/services/queries';
import { setCached } from '@/services/queryClient';
import { updateProfile } from '@/services/session';

interface Props {
  firstName?: string;
  submitLabel: string;
  dark?: boolean;
  onSaved?: () => void;
}

export function NameForm({ firstName = '', submitLabel, dark, onSaved }: Props): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit, setError } = useSchemaForm(accountRoutes['PATCH /me'].body, { firstName });
  const saving = useApiMutation('PATCH /me', {
    inlineError: true,
    onSuccess: async (me) => {
      setCached('GET /me', {}, me);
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
