import type { JobFeedback } from '@moto/contract/feedback';
import type { JobKind } from '@moto/contract/jobs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Art, Avatar, StatusChip, Text } from '@/component/common';
import { formatDateTime } from '@/utils/format';
import { useCramped } from '@/utils/useCramped';

/** Who and what the feedback is about. It is also the news that the job has ended. */
export function Question({ kind, job: { driver, code, endedAt } }: { kind: JobKind; job: JobFeedback }): ReactNode {
  const { t } = useTranslation();
  const cramped = useCramped();
  return (
    <View className="items-center gap-1">
      <View className="flex-row items-center gap-5">
        <Art name="party" size={44} style={{ transform: [{ scaleX: -1 }] }} />
        <View className="rounded-full bg-brand-wash p-2">
          <Avatar name={driver?.firstName} photoUrl={driver?.photoUrl} size={cramped ? 64 : 100} />
        </View>
        <Art name="party" size={44} />
      </View>
      <StatusChip tone="success" icon="checkmark" label={t(`feedback.ended.${kind}`)} />
      <Text role="heading" aria-level={2} variant="title" className="text-center">
        {t(`feedback.question.${kind}`)}
      </Text>
      <Text variant="small" className="text-center">
        {[driver?.firstName, `#${code}`, endedAt && formatDateTime(endedAt)].filter(Boolean).join(' · ')}
      </Text>
    </View>
  );
}
