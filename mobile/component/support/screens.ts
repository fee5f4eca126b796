import { t } from 'i18next';
import { screen, type Feature } from '@/component/feature';
import { goTo, isShowing } from '@/services/navigation';
import { useApiQuery } from '@/services/queries';

export type SupportScreens = {
  Support: undefined;
  NewTicket: { jobId?: string } | undefined;
  Ticket: { id: string };
};

function useUnreadReplies(): number {
  return useApiQuery('GET /tickets/counts', {}).data?.unread ?? 0;
}

export const support: Feature<SupportScreens> = {
  screens: {
    Support: screen('support', () => import('./SupportScreen')),
    NewTicket: screen('support/new', () => import('./NewTicketScreen')),
    Ticket: screen('support/tickets/:id', () => import('./TicketScreen')),
  },
  drawer: [{ screen: 'Support', icon: 'headset-outline', label: 'support.title', useCount: useUnreadReplies }],
  refetch: { 'ticket.changed': ['GET /tickets', 'GET /tickets/counts', 'GET /tickets/:id'] },
  notices: {
    'ticket.changed': ({ id, status }) =>
      status === 'answered' && !isShowing('Ticket', id)
        ? { title: t('support.replied'), open: () => goTo('Ticket', { id }) }
        : null,
  },
};
