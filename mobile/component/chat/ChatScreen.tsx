import type { Chat } from '@moto/contract/chat';
import { party, type Party } from '@moto/contract/jobs';
import { policy } from '@moto/contract/policy';
import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useState, useSyncExternalStore, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CountTabs, QueryView, Screen } from '@/component/common';
import { useDiscardGuard } from '@/component/common/forms';
import type { ScreenProps } from '@/services/navigation';
import { ChatThread } from './ChatThread';
import { threadSkeleton } from './MessageLog';
import { countUnread, useChat, useMarkMessagesRead, useUnreadThreads } from './queries';
import { sideKey } from './wording';

/** The sides that the viewer can write to, or has messages with. */
function otherSides({ viewer, open, items }: Chat): Party[] {
  const met = new Set([...open.map(({ to }) => to), ...items.flatMap(({ from, to }) => [from, to])]);
  return party.options.filter((side) => side !== viewer && met.has(side));
}

const onAppFocus = (listener: () => void): (() => void) => focusManager.subscribe(listener);

/** A message counts as read only while its thread is in front of the user. */
function useMarkAsRead(id: string | undefined): void {
  const { mutate } = useMarkMessagesRead({ inlineError: true });
  const appInFront = useSyncExternalStore(onAppFocus, () => focusManager.isFocused());
  const seen = useIsFocused() && appInFront;
  useEffect(() => {
    if (id && seen) mutate({ params: { id } });
  }, [id, seen, mutate]);
}

export default function ChatScreen({ route, navigation }: ScreenProps<'Chat'>): ReactNode {
  const { t } = useTranslation();
  const { id } = route.params;
  const query = useChat(id, { refetchInterval: policy.jobs.refetchMs });
  // A driver whom the job has left must not go on seeing the last answer.
  const chat = query.error?.status === 404 ? undefined : query.data;
  const unread = useUnreadThreads();
  const sides = chat ? otherSides(chat) : [];
  const to = party.safeParse(route.params.to).data ?? sides[0] ?? (chat?.viewer === 'customer' ? 'driver' : 'customer');
  const nameOf = (side: Party): string => t(`chat.side.${sideKey(side, chat?.job.kind)}`);

  // A notice can bring another job's thread to this same screen, so each thread has its own draft.
  const [drafts, setDrafts] = useState<Record<string, string>>({});
  const thread = `${id} ${to}`;
  const draft = drafts[thread] ?? '';
  useDiscardGuard(draft.trim() !== '' && Boolean(chat?.open.some((each) => each.to === to)));
  useMarkAsRead(countUnread(unread, id, to) > 0 ? chat?.items.findLast(({ from }) => from === to)?.id : undefined);

  return (
    <Screen title={chat ? `${nameOf(to)} · #${chat.job.code}` : t('chat.title')} scroll={false}>
      {sides.length > 1 && (
        <CountTabs
          tabs={sides.map((key) => ({ key, label: nameOf(key), count: countUnread(unread, id, key) || undefined }))}
          value={to}
          onChange={(side) => navigation.setParams({ to: side })}
          className="mx-5"
        />
      )}
      <QueryView query={{ ...query, data: chat }} skeleton={threadSkeleton}>
        {(data) => (
          <ChatThread
            key={thread}
            chat={data}
            to={to}
            draft={draft}
            onDraft={(text) => setDrafts({ ...drafts, [thread]: text })}
          />
        )}
      </QueryView>
    </Screen>
  );
}
