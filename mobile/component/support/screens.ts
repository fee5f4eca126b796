import type { Route } from '@moto/contract/routes';
import { t } from 'i18next';
import { screen, type Feature } from '@/component/feature';
import { goTo, isWatching } from '@/services/navigation';
import { useApiQuery } from '@/services/queries';

export type SupportScreens = {
  Support: undefined;
  NewTicket: { jobId?: string } | undefined;
  Ticket: { id: string };
};

export const ticketViews: Route[] = ['GET /tickets', 'GET /tickets/counts', 'GET /tickets/:id'];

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
  refetch: { 'ticket.changed': ticketViews },
  notices: {
    'ticket.changed': ({ id, status }) =>
      status === 'answered' && !isWatching('Ticket', id)
        ? { title: t('support.replied'), open: () => goTo('Ticket', { id }) }
        : null,
  },
};
