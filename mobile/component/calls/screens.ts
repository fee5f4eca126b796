import { t } from 'i18next';
import { AppState } from 'react-native';
import type { Feature } from '@/component/feature';
import { callsUpdates } from './queries';
import { missedCallTitle } from './wording';

export type CallsScreens = object;

export const calls: Feature<CallsScreens> = {
  screens: {},
  updates: callsUpdates,
  notices: {
    // In front, the app shows it as a bar with a call-back button.
    'call.missed': (call) =>
      AppState.currentState === 'background' ? { title: missedCallTitle(call), body: t('calls.openToCallBack') } : null,
  },
};
