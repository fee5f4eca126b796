import { t } from 'i18next';
import { AppState } from 'react-native';
import { lazyPart, type Feature } from '@/component/feature';
import { missedCallTitle } from './wording';

export type CallsScreens = object;

export const calls: Feature<CallsScreens> = {
  screens: {},
  refetch: { 'call.missed': ['GET /calls/missed'], 'call.returned': ['GET /calls/missed'] },
  notices: {
    // In front, the app shows it as a card with a call-back button.
    'call.missed': (call) =>
      AppState.currentState === 'background' ? { title: missedCallTitle(call), body: t('calls.openToCallBack') } : null,
  },
  Resident: lazyPart(() => import('./MissedCalls')),
};
