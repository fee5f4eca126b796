import { phoneInput } from '@moto/contract/desk';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, confirm } from '@/component/common';
import { FormField, useSchemaForm } from '@/component/common/forms';
import { errorMessage } from '@/services/errors';
import { useApiMutation } from '@/services/queries';
import { showToast } from '@/services/toast';
import { phoneField, ToolScreen } from './ToolScreen';

export default function AddAgentScreen(): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit, reset } = useSchemaForm(phoneInput, { phone: '' });
  const add = useApiMutation('POST /desk/agents', {
    inlineError: true,
    onSuccess: () => {
      reset();
      showToast({ title: t('agent.addAgent.done'), tone: 'success' });
    },
  });
  const label = t('agent.addAgent.submit');
  const submit = handleSubmit(async (body) => {
    const question = { title: t('agent.addAgent.ask', body), body: t('agent.addAgent.effect'), confirmLabel: label };
    if (await confirm(question)) add.mutate({ body });
  });
  return (
    <ToolScreen title={t('agent.section.AddAgent')} art="phone" intro={t('agent.addAgent.intro')}>
      <FormField
        {...phoneField}
        control={control}
        name="phone"
        label={t('agent.addAgent.phone')}
        error={add.error ? errorMessage(add.error) : undefined}
      />
      <Button label={label} busy={add.isPending} onPress={submit} />
    </ToolScreen>
  );
}
