import { limits } from '@moto/contract/limits';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '@/component/common';
import { ContactWarning } from '@/component/privacy/ContactWarning';

interface Props {
  about: 'dish' | 'order';
  value: string;
  onChange: (note: string) => void;
}

export function KitchenNote({ about, value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Field
        hideLabel
        icon="create-outline"
        label={t(`food.note.${about}`)}
        value={value}
        onChangeText={onChange}
        maxLength={limits.noteLength}
        hint={value.length === limits.noteLength ? t('common.tooLong', { most: limits.noteLength }) : undefined}
      />
      <ContactWarning text={value} />
    </>
  );
}
