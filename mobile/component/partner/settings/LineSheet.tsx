import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Field, LinkButton, Sheet, Text } from '@/component/common';
import { errorMessage } from '@/services/errors';
import { useRemovePhoneLine, useSavePhoneLine } from '../queries';

/** The number is only ever written: no answer holds it, so the field always starts empty. */
export function LineSheet({ hasLine, onClose }: { hasLine: boolean; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const [phone, setPhone] = useState('');
  const save = useSavePhoneLine({ inlineError: true, onSuccess: onClose });
  const remove = useRemovePhoneLine({ onSuccess: onClose });
  const footer = (
    <Button
      label={t('common.save')}
      disabled={!phone.trim()}
      busy={save.isPending}
      onPress={() => save.mutate({ body: { phone } })}
    />
  );
  const refusal =
    save.error && (save.error.code === 'phone_not_mobile' ? t('partner.line.notAllowed') : errorMessage(save.error));
  return (
    <Sheet title={t('partner.line.title')} onClose={onClose} footer={footer}>
      <Text color="body">{t('partner.line.body')}</Text>
      <Field
        label={t('partner.line.number')}
        icon="call"
        inputMode="tel"
        value={phone}
        onChangeText={setPhone}
        error={refusal ?? undefined}
      />
      {hasLine && <LinkButton label={t('partner.line.remove')} onPress={() => remove.mutate({})} />}
    </Sheet>
  );
}
