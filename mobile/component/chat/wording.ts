import type { MessageContent } from '@moto/contract/chat';
import type { JobKind, Party } from '@moto/contract/jobs';
import { t } from 'i18next';

/** An order's driver is called its courier. */
export function sideKey<Side extends Party | 'agent'>(side: Side, kind: JobKind | undefined): Side | 'courier' {
  return side === 'driver' && kind === 'order' ? 'courier' : side;
}

/** A message in the reader's own language, unless it was typed. */
export function messageText({ text, reply, substitute }: MessageContent): string {
  if (substitute) return t('chat.substitute.text', substitute);
  return reply ? t(`chat.replies.${reply}`) : (text ?? '');
}
