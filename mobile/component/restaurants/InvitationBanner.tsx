import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, LinkButton } from '@/component/common';
import { goTo } from '@/services/navigation';
import { useInvitations } from './queries';

export function InvitationBanner(): ReactNode {
  const { t } = useTranslation();
  const first = useInvitations().data?.items[0];
  if (!first) return null;
  return (
    <Banner
      icon="mail"
      title={t('members.invitations.banner', { name: first.restaurant.name })}
      trailing={<LinkButton label={t('members.invitations.answer')} onPress={() => goTo('Invitations')} />}
    />
  );
}
