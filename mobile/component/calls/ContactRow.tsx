import type { Party } from '@moto/contract/jobs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ChatButton, type ContactableJob } from '@/component/chat/ChatButton';
import { CallButton } from './CallButton';
import type { CallLook } from './CallControl';
import { optionToCall } from './useJobCall';

interface Props extends Pick<CallLook, 'label' | 'tone' | 'small' | 'className'> {
  job: ContactableJob;
  to: Party;
  variant?: 'pill' | 'icon';
  onOpenChat?: () => void;
}

/** A Call button with the Message button beside it. */
export function ContactRow({ job, to, variant = 'pill', onOpenChat, className = '', ...look }: Props): ReactNode {
  if (!optionToCall(job, to)) return null;
  return (
    <View className={`flex-row items-center gap-2 ${className}`}>
      <CallButton {...look} job={job} to={to} variant={variant} className="shrink grow" />
      <ChatButton job={job} to={to} variant="icon" onOpen={onOpenChat} />
    </View>
  );
}
