import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm, LinkButton } from '@/component/common';
import { useLeaveRestaurant } from '../queries';

export function LeaveButton({ name }: { name: string }): ReactNode {
  const { t } = useTranslation();
  const leave = useLeaveRestaurant();
  async function askToLeave(): Promise<void> {
    const question = { title: t('members.leave.ask', { name }), body: t('members.leave.effect') };
    if (await confirm({ ...question, confirmLabel: t('members.leave.confirm'), danger: true })) leave.mutate({});
  }
  return <LinkButton color="danger" label={t('members.leave.title')} onPress={askToLeave} />;
}
