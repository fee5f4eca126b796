import { menuLimits } from '@moto/contract/menu-editing';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ErrorLine, Field, Sheet } from '@/component/common';
import { ContactWarning } from '@/component/privacy/ContactWarning';
import { useRenameSection } from '../queries';
import { sectionWords } from '../wording';

export function RenameSheet({ section, onClose }: { section: string; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const [to, setTo] = useState(section);
  const rename = useRenameSection({
    inlineError: true,
    onSuccess: onClose,
  });
  const save = (
    <Button
      label={t('common.save')}
      disabled={!to.trim()}
      busy={rename.isPending}
      onPress={() => rename.mutate({ body: { from: section, to } })}
    />
  );
  return (
    <Sheet title={t('partner.menu.rename', { name: sectionWords(section) })} onClose={onClose} footer={save}>
      <Field
        label={t('partner.dish.section')}
        hint={t('partner.menu.mergeHint')}
        value={to}
        onChangeText={setTo}
        maxLength={menuLimits.nameLength}
      />
      <ContactWarning reader="public" text={to} />
      <ErrorLine error={rename.error} />
    </Sheet>
  );
}
