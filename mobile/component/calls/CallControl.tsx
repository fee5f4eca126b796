import type { ReactNode } from 'react';
import { ActionDisc, Button, IconButton, type ButtonProps } from '@/component/common';
import type { Call } from './useCall';

export interface CallLook {
  /** `disc` is the captioned yellow disc, `icon` the bare one. */
  variant?: 'disc' | 'icon' | 'pill';
  label?: string;
  /** For a pill. */
  tone?: ButtonProps['variant'];
  small?: boolean;
  className?: string;
}

export function CallControl(props: CallLook & { call: Call; label: string }): ReactNode {
  const { call, label, variant = 'pill', tone, small, className } = props;
  const shared = { icon: 'call', label, onPress: call.start } as const;
  if (variant === 'disc') return <ActionDisc {...shared} disabled={call.busy} />;
  if (variant === 'icon') return <IconButton {...shared} tone="brand" disabled={call.busy} />;
  return <Button {...shared} variant={tone} small={small} busy={call.busy} className={className} />;
}
