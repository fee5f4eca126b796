import { legalKind } from '@moto/contract/legal';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, LinkButton } from '@/component/common';
import { useLegalVersions } from '@/component/privacy/queries';
import { goToWorkspace } from '@/services/navigation';

export function LegalNotice(): ReactNode {
  const { t } = useTranslation();
  const versions = useLegalVersions();
  const unfilled = legalKind.options.filter((kind) => versions?.[kind] === 0);
  if (unfilled.length === 0) return null;
  return (
    <Banner
      icon="document-text-outline"
      title={t('legal.unfilled')}
      body={unfilled.map((kind) => t(`legal.kinds.${kind}`)).join(', ')}
      trailing={<LinkButton label={t('legal.fill')} onPress={() => goToWorkspace('LegalTexts')} />}
    />
  );
}
