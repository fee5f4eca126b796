import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { errorMessage, problemCode } from '@/services/errors';
import { goHome } from '@/services/navigation';
import { Button, type ButtonProps } from './Button';
import { ActivityIndicator, ContentLoader, Rect } from './loaders';
import { Art, type ArtName } from './Art';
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
  return (
    <View className="grow items-center justify-center gap-2 px-4 py-8">
      <View className="mb-2 h-32 w-32 items-center justify-center rounded-full bg-brand-wash">
        <Art name={art} size={80} />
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
    const action = { label: t('common.goHome'), onPress: () => goHome() };
    return <EmptyState art="search" title={t('problems.not_found')} action={action} />;
  }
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
  return (
    <View className="grow items-center justify-center gap-3 py-6">
      <View className="mb-3 rounded-full bg-brand-wash p-5">
        <View className="rounded-full bg-brand-soft p-7">
          <Art name={art} size={104} />
        </View>
      </View>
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
  const pitch = height + 12;
  return (
    <View role="progressbar" aria-label={t('common.loading')}>
      <ContentLoader
        width="100%"
        height={rows * pitch}
        backgroundColor={colors.field}
        foregroundColor={colors.hairline}
      >
        {Array.from({ length: rows }, (_, row) => (
          <Rect key={row} transform={`translate(0 ${row * pitch})`} width="100%" height={height} rx={20} />
        ))}
      </ContentLoader>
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
