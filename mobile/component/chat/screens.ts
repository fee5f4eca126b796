import { t } from 'i18next';
import { AppState } from 'react-native';
import { screen, type Feature } from '@/component/feature';
import { goTo, isWatching } from '@/services/navigation';
import { chatUpdates } from './queries';
import { messageText, sideKey } from './wording';

export type ChatScreens = {
  /** `id` is the job's, and `to` the side to write to. */
  Chat: { id: string; to?: string };
};

export const chat: Feature<ChatScreens> = {
  screens: { Chat: screen('chat/:id', () => import('./ChatScreen')) },
  updates: chatUpdates,
  notices: {
    'chat.message': ({ job, message }) => {
      if (isWatching('Chat', job.id)) return null;
      // The phone keeps a notification after the job, and what a customer types may hold the door.
      const keepOut = AppState.currentState === 'background' && message.from === 'customer' && message.text;
      return {
        title: `${t(`chat.from.${sideKey(message.from, job.kind)}`)} · #${job.code}`,
        body: keepOut ? t('chat.openToRead') : messageText(message),
        open: () => goTo('Chat', { id: job.id, to: message.from }),
      };
    },
  },
};
