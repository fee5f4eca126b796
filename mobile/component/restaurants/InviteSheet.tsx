import { invitationInput, memberRole, type InvitationInput } from '@moto/contract/members';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, ErrorLine, Sheet, Text } from '@/component/common';
import { FormField, useSchemaForm } from '@/component/common/forms';
import { ChipField } from '@/component/support/ChipField';

/** No number is ever shown again, so without a name the list could not tell people apart. */
const invitationForm = invitationInput.extend({ name: invitationInput.shape.name.min(1) });

interface Props {
  /** The invitation hands the whole restaurant to a new owner. */
  transfers?: boolean;
  sending: { isPending: boolean; error: unknown };
  onSend: (invitation: InvitationInput) => void;
  onClose: () => void;
}

export function InviteSheet({ transfers, sending, onSend, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit } = useSchemaForm<InvitationInput, InvitationInput>(invitationForm, {
    name: '',
    phone: '',
    role: transfers ? 'owner' : 'staff',
  });
  const role = useController({ control, name: 'role' }).field;
  const footer = (
    <>
      <ErrorLine error={sending.error} />
      <Button
        label={t('members.invite.send')}
        busy={sending.isPending}
        onPress={handleSubmit((body) => onSend(body))}
      />
    </>
  );
  return (
    <Sheet title={t(transfers ? 'members.transfer.title' : 'members.invite.title')} onClose={onClose} footer={footer}>
      <Text color="body">{t(transfers ? 'members.transfer.body' : 'members.invite.body')}</Text>
      <FormField control={control} name="name" label={t('members.invite.name')} />
      <FormField control={control} name="phone" label={t('members.invite.phone')} inputMode="tel" autoComplete="off" />
      {!transfers && (
        <>
          <ChipField
            label={t('members.invite.role')}
            options={memberRole.options}
            wordFor={(each) => t(`members.roles.${each}`)}
            value={role.value}
            onChange={role.onChange}
          />
          <Text variant="small" className="px-1.5">
            {t(`members.rights.${role.value}`)}
          </Text>
        </>
      )}
    </Sheet>
  );
}
