import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { errorMessage } from '@/services/errors';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import type { Color } from './theme';

interface ErrorLineProps {
  /** A mutation's `error`: nothing shows while it is null. */
  error?: unknown;
  message?: string;
  dark?: boolean;
  className?: string;
}

export function ErrorLine({ error, message, dark, className = '' }: ErrorLineProps): ReactNode {
  if (!message && !error) return null;
  const color = dark ? 'night-danger' : 'danger';
  return (
    <View role="alert" aria-live="polite" className={`flex-row items-center gap-1.5 ${className}`}>
      <Icon name="alert-circle" size={16} color={color} />
      <Text variant="label" color={color} className="shrink">
        {message ?? errorMessage(error)}
      </Text>
    </View>
  );
}

const tones = {
  brand: ['bg-brand-wash', 'ink'],
  neutral: ['bg-field', 'ink'],
  danger: ['bg-danger-soft', 'danger-deep'],
  success: ['bg-success-soft', 'success'],
} satisfies Record<string, [box: string, text: Color]>;

interface BannerProps {
  title: string;
  body?: string;
  icon?: IconName;
  tone?: keyof typeof tones;
  /** Beside the text: one `LinkButton`. */
  trailing?: ReactNode;
  /** Under the text: buttons. */
  children?: ReactNode;
  className?: string;
}

export function Banner({
  title,
  body,
  icon,
  tone = 'brand',
  trailing,
  children,
  className = '',
}: BannerProps): ReactNode {
  const [box, color] = tones[tone];
  const { fontScale } = useWindowDimensions();
  return (
    <View role={tone === 'danger' ? 'alert' : 'status'} className={`rounded-2xl px-3.5 ${box} ${className}`}>
      <View className="flex-row items-center gap-2.5">
        {icon && <Icon name={icon} color={color} />}
        {/* What trails drops under the words rather than squeeze them. */}
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2.5">
          <View className="shrink grow py-3" style={{ flexBasis: 120 * fontScale }}>
            <Text variant="smallStrong" color={color}>
              {title}
            </Text>
            {body && <Text variant="small">{body}</Text>}
          </View>
          {trailing}
        </View>
      </View>
      {children && <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1 pb-3">{children}</View>}
    </View>
  );
}

/** A quiet centred line: "Your number stays hidden". */
export function Footnote({ text, icon, dark }: { text: string; icon?: IconName; dark?: boolean }): ReactNode {
  return (
    <View className="flex-row items-center justify-center gap-1.5">
      {icon && <Icon name={icon} size={15} color={dark ? 'brand' : 'ink'} />}
      <Text variant="caption" color={dark ? 'night-text' : 'body'} className={icon ? 'shrink' : 'shrink text-center'}>
        {text}
      </Text>
    </View>
  );
}
