import { t } from 'i18next';
import { screen, type Feature } from '@/component/feature';
import { goTo, isWatching } from '@/services/navigation';
import { supportUpdates, useUnreadReplies } from './queries';

export type SupportScreens = {
  Support: undefined;
  NewTicket: { jobId?: string } | undefined;
  Ticket: { id: string };
  Complaint: { id: string };
};

export const support: Feature<SupportScreens> = {
  screens: {
    Support: screen('support', () => import('./SupportScreen')),
    NewTicket: screen('support/new', () => import('./NewTicketScreen')),
    Complaint: screen('orders/:id/report', () => import('./ComplaintScreen')),
    Ticket: screen('support/tickets/:id', () => import('./TicketScreen')),
  },
  drawer: [{ screen: 'Support', icon: 'headset-outline', label: 'support.title', useCount: useUnreadReplies }],
  updates: supportUpdates,
  notices: {
    'ticket.changed': ({ id, status }) =>
      status === 'answered' && !isWatching('Ticket', id)
        ? { title: t('support.replied'), open: () => goTo('Ticket', { id }) }
        : null,
  },
};
