import { t } from 'i18next';
import { goTo, isWatching } from '@/services/navigation';
import type { NoticeRules } from '@/services/push';

const worthTelling = ['assign', 'unassign', 'arrive', 'complete', 'cancel', 'give_up'];

export const rideNotices: NoticeRules = {
  'ride.status': ({ id, audience, action, status }) => {
    if (audience !== 'customer' || isWatching('RideTracking', id) || !worthTelling.includes(action)) return null;
    return { title: t(`rides.status.${status}`), open: () => goTo('RideTracking', { id }) };
  },
};
