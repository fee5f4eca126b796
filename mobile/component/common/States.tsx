import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { errorMessage, problemCode } from '@/services/errors';
import { goToStart } from '@/services/navigation';
import { useCramped } from '@/utils/useCramped';
import { Button, type ButtonProps } from './Button';
import { ActivityIndicator, Shimmer } from './loaders';
import { Art, type ArtName } from './Art';
import { PopIn } from './PopIn';
import { Text } from './Text';
import { colors } from './theme';

export interface EmptyProps {
  art: ArtName;
  title: string;
  body?: string;
  action?: ButtonProps;
}

/** A picture, a sentence, and what to do next. */
export function EmptyState({ art, title, body, action }: EmptyProps): ReactNode {
  const cramped = useCramped();
  return (
    <View className={`grow items-center justify-center gap-2 px-4 ${cramped ? 'py-3' : 'py-8'}`}>
      <View className={`rounded-full bg-brand-wash ${cramped ? 'p-3' : 'mb-2 p-6'}`}>
        <Art name={art} size={cramped ? 44 : 80} />
      </View>
      <Text role="heading" aria-level={2} variant="heading" className="text-center">
        {title}
      </Text>
      {body && (
        <Text color="body" className="max-w-[340px] text-center">
          {body}
        </Text>
      )}
      {action && <Button className="mt-3 min-w-[200px]" {...action} />}
    </View>
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => unknown }): ReactNode {
  const { t } = useTranslation();
  const code = problemCode(error);
  // A pasted link that is mangled, or leads to someone else's order, will never load.
  if (code === 'not_found' || code === 'invalid_request') {
    const action = { label: t('common.goHome'), onPress: goToStart };
    return <EmptyState art="search" title={t('problems.not_found')} action={action} />;
  }
  if (code === 'no_cause_to_look') return <EmptyState art="lock" title={errorMessage(error)} />;
  const offline = code === 'network';
  return (
    <EmptyState
      art={offline ? 'offline' : 'warning'}
      title={t(offline ? 'common.offlineTitle' : 'common.errorTitle')}
      body={errorMessage(error)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}

/** One picture, one bold line, and room for a pill: delivered, ride finished, application sent. */
export function SuccessView({
  art = 'party',
  title,
  body,
  children,
}: Omit<EmptyProps, 'art' | 'action'> & { art?: ArtName; children?: ReactNode }): ReactNode {
  const cramped = useCramped();
  return (
    <View className="grow items-center justify-center gap-3 py-6">
      <PopIn>
        <View className={`rounded-full bg-brand-wash ${cramped ? 'p-2' : 'mb-3 p-5'}`}>
          <View className={`rounded-full bg-brand-soft ${cramped ? 'p-3' : 'p-7'}`}>
            <Art name={art} size={cramped ? 56 : 104} />
          </View>
        </View>
      </PopIn>
      <Text role="heading" variant="title" className="text-center">
        {title}
      </Text>
      {body && (
        <Text color="body" className="max-w-[340px] text-center">
          {body}
        </Text>
      )}
      {children && <View className="mt-3 gap-3 self-stretch">{children}</View>}
    </View>
  );
}

/** Grey cards where the real ones will be. */
export function Skeleton({ rows = 3, height = 84 }: { rows?: number; height?: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="progressbar" aria-label={t('common.loading')}>
      <Shimmer rows={rows} height={height} />
    </View>
  );
}

export function Spinner(): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="grow items-center justify-center p-4">
      <ActivityIndicator color={colors.ink} aria-label={t('common.loading')} />
    </View>
  );
}
