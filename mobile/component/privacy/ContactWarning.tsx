import { hasContactDetails } from '@moto/contract/text-filter';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/component/common';

/** Goes under every field that another user will read, and shows only while the text holds contact details. */
export function ContactWarning({ text }: { text: string }): ReactNode {
  const { t } = useTranslation();
  if (!hasContactDetails(text)) return null;
  return <Banner icon="shield-checkmark" title={t('privacy.contact.title')} body={t('privacy.contact.body')} />;
}
