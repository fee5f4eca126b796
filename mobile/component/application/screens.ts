import { t } from 'i18next';
import { screen, type Feature } from '@/component/feature';
import { goTo, isWatching } from '@/services/navigation';
import { applicationUpdates } from './queries';

export type ApplicationScreens = {
  Application: undefined;
};

export const application: Feature<ApplicationScreens> = {
  screens: {
    Application: screen('apply', () => import('./ApplicationScreen')),
  },
  updates: applicationUpdates,
  notices: {
    'application.changed': () =>
      isWatching('Application') ? null : { title: t('application.news'), open: () => goTo('Application') },
  },
};
