import { t } from 'i18next';
import { confirm } from '@/component/common';
import { unsentWork } from '@/services/signOut';

/** Asks only when something would be lost, and names it. */
export async function confirmLosingUnsentWork(): Promise<boolean> {
  const unsent = unsentWork.get();
  if (unsent.length === 0) return true;
  return confirm({
    title: t('auth.unsent'),
    body: [...unsent, '', t('auth.unsentBody')].join('\n'),
    confirmLabel: t('auth.signOutAnyway'),
    cancelLabel: t('auth.staySignedIn'),
    danger: true,
  });
}
