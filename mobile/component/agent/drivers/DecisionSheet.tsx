import { decisionInput, type DeskApplication } from '@moto/contract/desk-drivers';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { requirementNames } from '@/component/application/documents';
import { Banner, Sheet } from '@/component/common';
import { FormField, useSchemaForm } from '@/component/common/forms';
import { ContactWarning } from '@/component/privacy/ContactWarning';
import { useDecideApplication } from '../queries';
import { Verdicts } from './Verdicts';

const notesForm = decisionInput.pick({ notes: true });

export function DecisionSheet({
  file: { id, missing },
  onClose,
}: {
  file: DeskApplication;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit } = useSchemaForm(notesForm, { notes: '' });
  const typedNotes = useWatch({ control, name: 'notes' }) ?? '';
  const decide = useDecideApplication({
    inlineError: true,
    onSuccess: onClose,
  });
  const give = (approves: boolean): Promise<void> =>
    handleSubmit(({ notes }) =>
      decide.mutate({ params: { id }, body: { notes, decision: approves ? 'approved' : 'rejected' } }),
    )();
  return (
    <Sheet
      title={t('agent.drivers.decision')}
      onClose={onClose}
      footer={<Verdicts mutation={decide} mayApprove={missing.length === 0} onGive={give} />}
    >
      {missing.length > 0 && (
        <Banner icon="information-circle" title={t('agent.drivers.approvalNeeds')} body={requirementNames(missing)} />
      )}
      <FormField
        multiline
        control={control}
        name="notes"
        label={t('agent.drivers.notes')}
        hint={t('agent.drivers.notesHint')}
      />
      <ContactWarning text={typedNotes} />
    </Sheet>
  );
}
