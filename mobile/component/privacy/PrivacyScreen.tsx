import { MINUTE, policy } from '@moto/contract/policy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ListRow, Screen } from '@/component/common';
import { goTo } from '@/services/navigation';
import { useMe } from '@/store/store';
import { DataButtons } from './DataButtons';
import { LegalLinks } from './LegalLinks';
import { PrivacyNote } from './PrivacyNote';
import { ViewerCard } from './ViewerCard';

export default function PrivacyScreen(): ReactNode {
  const { t } = useTranslation();
  const { role } = useMe();
  const minutes = policy.calls.afterCompletionMs / MINUTE;
  return (
    <Screen title={t('privacy.title')}>
      <PrivacyNote dark title={t('privacy.hidden')} body={t('privacy.hiddenBody', { minutes })} />
      {role === 'driver' && <ViewerCard viewer="customer" />}
      <ViewerCard viewer="driver" />
      <ViewerCard viewer="restaurant" />
      <ViewerCard viewer="callCentre" />
      <Card bare className="gap-1 px-3.5 py-2">
        <ListRow icon="eye-outline" title={t('privacy.looks.title')} onPress={() => goTo('Looks')} />
        <ListRow icon="ban-outline" title={t('feedback.blocks.title')} onPress={() => goTo('Blocks')} />
      </Card>
      <DataButtons />
      <LegalLinks />
    </Screen>
  );
}
