import type { CallOption, JobKind, Party } from '@moto/contract/jobs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionDisc, Button, CountBadge, IconButton, type ButtonProps } from '@/component/common';
import { useNotBlocked } from '@/component/feedback/queries';
import { useNow } from '@/services/clock';
import { goTo } from '@/services/navigation';
import { useMe } from '@/store/store';
import { countUnread, useChat, useUnreadThreads } from './queries';
import { sideKey } from './wording';

/** What the Call and Message buttons need of any view of a job. */
export interface ContactableJob {
  id: string;
  kind: JobKind;
  endedAt: string | null;
  calls: CallOption[];
  callsUsedUp?: CallOption[];
}

interface Props extends Pick<ButtonProps, 'small' | 'className'> {
  job: ContactableJob;
  /** A customer's button can leave it out, and then leads to both their threads. */
  to?: Party;
  /** `disc` is the captioned yellow disc, `icon` the bare one. */
  variant?: 'disc' | 'icon' | 'pill';
  /** Runs before the chat opens, to close a sheet. */
  onOpen?: () => void;
}

/** Stands beside a Call button, for as long as that call is allowed, and shows how many messages are unread. */
export function ChatButton({ job, to, variant = 'disc', onOpen, ...look }: Props): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const threads = useUnreadThreads();
  const sides = [...job.calls, ...(job.callsUsedUp ?? [])]
    .filter((option) => (!to || option.to === to) && Date.parse(option.until) > now)
    .map((option) => option.to);
  const side = sides.find((each) => countUnread(threads, job.id, each) > 0) ?? sides[0];
  const notBlocked = useNotBlocked(job.id, side === 'driver' && job.endedAt !== null);
  // Someone on the move may open the chat in a dead zone, so it is fetched ahead.
  const onTheMove = useMe().role !== 'partner' && !job.endedAt;
  useChat(job.id, { enabled: onTheMove && side !== undefined });
  if (!side || !notBlocked) return null;

  const unread = countUnread(threads, job.id, to);
  const label = t(variant === 'disc' ? 'chat.message' : `chat.messageTo.${sideKey(side, job.kind)}`);
  const name = unread > 0 ? t('chat.unreadName', { label, unread }) : label;
  const onPress = (): void => {
    onOpen?.();
    goTo('Chat', { id: job.id, to: side });
  };
  const shared = { icon: 'chatbubble-ellipses', onPress } as const;
  if (variant === 'pill')
    return <Button {...shared} {...look} variant="outline" label={label} name={name} count={unread || undefined} />;
  return (
    <View className="items-center">
      {variant === 'disc' ? (
        <ActionDisc {...shared} label={label} name={name} />
      ) : (
        <IconButton {...shared} tone="brand" label={name} />
      )}
      {unread > 0 && (
        <View aria-hidden pointerEvents="none" className="absolute -top-1 left-1/2 ml-1.5">
          <CountBadge count={unread} size={20} />
        </View>
      )}
    </View>
  );
}
