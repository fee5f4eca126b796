import { t } from 'i18next';
import { screen, type Feature } from '@/component/feature';
import { goTo, isWatching } from '@/services/navigation';

export type ApplicationScreens = {
  Application: undefined;
};

export const application: Feature<ApplicationScreens> = {
  screens: {
    Application: screen('apply', () => import('./ApplicationScreen')),
  },
  refetch: { 'application.changed': ['GET /application'] },
  notices: {
    'application.changed': () =>
      isWatching('Application') ? null : { title: t('application.news'), open: () => goTo('Application') },
  },
};
