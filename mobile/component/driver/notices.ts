import type { ServerEventData } from '@moto/contract/events';
import type { JobKind } from '@moto/contract/jobs';
import { t } from 'i18next';
import { AppState } from 'react-native';
import { goToWorkspace, isWatching } from '@/services/navigation';
import type { NoticeRules } from '@/services/push';
import type { Notice } from '@/services/toast';
import { formatMoney } from '@/utils/format';
import { handedBack } from './outbox';

const worthTelling = [
  'move_pin',
  'edit_door',
  'cancel',
  'unassign',
  'late_step',
  'ready',
  'undo_ready',
  'delay',
  'remove_line',
] as const;

function jobNotice(kind: JobKind, change: ServerEventData<'order.status' | 'ride.status'>): Notice | null {
  const { id, code, audience } = change;
  const action = worthTelling.find((each) => each === change.action);
  if (audience !== 'driver' || !action) return null;
  if (action === 'unassign' && handedBack.delete(id)) return null;
  // The screen itself then says so.
  if (isWatching('ActiveJob', id) && (action === 'cancel' || action === 'unassign')) return null;
  return { title: t(`driver.notice.${action}`, { code }), open: () => goToWorkspace('ActiveJob', { kind, id }) };
}

export const driverNotices: NoticeRules = {
  // In front, the offer itself is on the screen.
  'offer.new': ({ kind, earningsKurus }) =>
    AppState.currentState === 'background'
      ? { title: t('driver.offer.new'), body: `${t(`driver.kind.${kind}`)} · ${formatMoney(earningsKurus)}` }
      : null,
  'driver.changed': ({ missedOffers }) =>
    missedOffers
      ? {
          title: t('driver.missedOffers.title'),
          body: t('driver.missedOffers.body'),
          open: () => goToWorkspace('DriverHome'),
        }
      : null,
  'order.status': (change) => jobNotice('order', change),
  'ride.status': (change) => jobNotice('ride', change),
};
