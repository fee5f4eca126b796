import { agentInput } from '@moto/contract/desk';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, confirm, Footnote, SectionTitle } from '@/component/common';
import { FormField, useSchemaForm } from '@/component/common/forms';
import { errorMessage } from '@/services/errors';
import { showToast } from '@/services/toast';
import { useMe } from '@/store/store';
import { phoneField } from '../accounts/ToolScreen';
import { DeskScreen } from '../DeskScreen';
import { useAddAgent } from '../queries';
import { AgentList } from './AgentList';

function AddAgent(): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit, reset } = useSchemaForm(agentInput, { firstName: '', phone: '' });
  const add = useAddAgent({
    inlineError: true,
    onSuccess: () => {
      reset();
      showToast({ title: t('agent.team.added'), tone: 'success' });
    },
  });
  const label = t('agent.team.submit');
  const submit = handleSubmit(async (body) => {
    const question = { title: t('agent.team.askAdd', body), body: t('agent.team.addEffect'), confirmLabel: label };
    if (await confirm(question)) add.mutate({ body });
  });
  return (
    <>
      <SectionTitle title={t('agent.team.add')} />
      <FormField control={control} name="firstName" autoComplete="off" label={t('agent.team.firstName')} />
      <FormField
        {...phoneField}
        control={control}
        name="phone"
        label={t('agent.team.phone')}
        hint={t('agent.team.phoneHint')}
        error={add.error ? errorMessage(add.error) : undefined}
        onSubmitEditing={() => void submit()}
      />
      <Button label={label} busy={add.isPending} onPress={submit} />
    </>
  );
}

export default function AgentsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <DeskScreen title={t('agent.section.Agents')}>
      <AgentList />
      {useMe().manager ? <AddAgent /> : <Footnote text={t('agent.team.managersOnly')} />}
    </DeskScreen>
  );
}
