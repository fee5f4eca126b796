import type { DeskMessage } from '@moto/contract/chat';
import type { DeskJob } from '@moto/contract/desk';
import type { Party } from '@moto/contract/jobs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Bubble } from '@/component/chat/MessageLog';
import { messageText, sideKey } from '@/component/chat/wording';
import { EmptyState, Footnote, QueryView, Sheet, Skeleton, StatusChip } from '@/component/common';
import { formatDateTime } from '@/utils/format';
import { useJobMessages } from '../queries';

/** Every thread of a job in one list, with the customer's messages on the right. */
export function MessagesSheet({ job, onClose }: { job: DeskJob; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const messages = useJobMessages(job.id);

  function bubble(message: DeskMessage): ReactNode {
    const { id, from, to, at, formerDriver, withheld } = message;
    const nameOf = (side: Party): string =>
      t(side === 'driver' && formerDriver ? 'chat.desk.formerDriver' : `chat.side.${sideKey(side, job.kind)}`);
    return (
      <Bubble
        key={id}
        own={from === 'customer'}
        caption={`${nameOf(from)} → ${nameOf(to)} · ${formatDateTime(at)}`}
        text={messageText(message)}
      >
        {withheld && <StatusChip tone="danger" label={t('chat.desk.withheld')} />}
      </Bubble>
    );
  }

  return (
    <Sheet title={t('chat.title')} onClose={onClose}>
      <QueryView query={messages} skeleton={<Skeleton rows={2} height={52} />}>
        {({ items }) => (items.length > 0 ? items.map(bubble) : <EmptyState art="chat" title={t('chat.desk.none')} />)}
      </QueryView>
      {!messages.error && <Footnote icon="eye-outline" text={t('agent.lookRecorded')} />}
    </Sheet>
  );
}
