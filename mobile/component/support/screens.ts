import { screen, type Feature } from '@/component/feature';

export type SupportScreens = {
  Support: undefined;
  NewTicket: { jobId?: string } | undefined;
};

export const support: Feature<SupportScreens> = {
  screens: {
    Support: screen('support', () => import('./SupportScreen')),
    NewTicket: screen('support/new', () => import('./NewTicketScreen')),
  },
  drawer: [{ screen: 'Support', icon: 'headset-outline', label: 'support.title' }],
};
