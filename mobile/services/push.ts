import type { ServerEvent, ServerEventData, ServerFrame } from '@moto/contract/events';
import { allowNotifications } from './notifications';
import { serverFrames } from './socket';
import type { Notice } from './toast';

export interface PushChannel {
  register: () => Promise<void>;
  onMessage: (listener: (notice: Notice) => void) => () => void;
}

/** What to tell the user about an event. Null says nothing. */
export type NoticeRules = { [Name in ServerEvent]?: (data: ServerEventData<Name>) => Notice | null };

function noticeFor(rules: NoticeRules, { event, data }: ServerFrame): Notice | null | undefined {
  return (rules[event] as ((data: unknown) => Notice | null) | undefined)?.(data);
}

/** The channel that needs no vendor: socket events become notices. */
export function socketPushChannel(rules: NoticeRules[]): PushChannel {
  return {
    register: allowNotifications,
    onMessage: (listener) =>
      serverFrames.subscribe((frame) => {
        for (const each of rules) {
          const notice = noticeFor(each, frame);
          if (notice) listener(notice);
        }
      }),
  };
}
