import type { LegalText } from '@moto/contract/legal';
import { t } from 'i18next';
import { formatDate } from '@/utils/format';

export function versionLine({ version, publishedAt }: LegalText): string {
  return publishedAt ? t('legal.version', { version, date: formatDate(publishedAt) }) : t('legal.outline');
}
