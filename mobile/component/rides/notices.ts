import { t } from 'i18next';
import { AppState } from 'react-native';
import { goTo, isShowing } from '@/services/navigation';
import type { NoticeRules } from '@/services/push';

const worthTelling = ['assign', 'unassign', 'arrive', 'complete', 'cancel', 'give_up'];

export const rideNotices: NoticeRules = {
  'ride.status': ({ id, audience, action, status }) => {
    const watching = AppState.currentState !== 'background' && isShowing('RideTracking', id);
    if (audience !== 'customer' || watching || !worthTelling.includes(action)) return null;
    return { title: t(`rides.status.${status}`), open: () => goTo('RideTracking', { id }) };
  },
};
