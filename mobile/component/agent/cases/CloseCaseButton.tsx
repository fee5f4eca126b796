import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/component/common';
import { useDraft } from '@/component/support/useDraft';
import { useCloseCase, useReplyToCase } from '../queries';

/** A typed reply is sent first. The server refuses to close over a message beyond the `seenMessages` that were shown. */
export function CloseCaseButton({ id, seenMessages }: { id: string; seenMessages: number }): ReactNode {
  const { t } = useTranslation();
  const [draft, setDraft] = useDraft(id);
  const reply = useReplyToCase();
  const close = useCloseCase();
  const text = draft.trim();

  async function replyAndClose(): Promise<void> {
    if (text) {
      await reply.mutateAsync({ params: { id }, body: { text } });
      setDraft('');
    }
    close.mutate({ params: { id }, body: { seenMessages } });
  }

  return (
    <Button
      small
      variant="dark"
      icon="checkmark"
      label={t(text ? 'agent.cases.replyAndClose' : 'agent.cases.close')}
      busy={reply.isPending || close.isPending}
      // The mutation has already shown why a reply failed.
      onPress={() => replyAndClose().catch(() => undefined)}
    />
  );
}
