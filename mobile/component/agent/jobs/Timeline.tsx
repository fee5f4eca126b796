import type { DeskJob } from '@moto/contract/desk';
import { alertReason } from '@moto/contract/jobs';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, SectionTitle, Text } from '@/component/common';
import { formatTime } from '@/utils/format';

/** A step that a newer server has added shows under its own name. */
function stepName(action: string): string {
  const reason = alertReason.options.find((each) => action === `attention:${each}`);
  if (reason) return t(`agent.attention.${reason}`);
  const names: Record<string, string> = t('agent.jobs.step', { returnObjects: true });
  return names[action.replace(':', '_')] ?? action;
}

export function Timeline({ entries }: { entries: DeskJob['timeline'] }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card className="gap-2">
      <SectionTitle title={t('agent.jobs.timeline')} />
      <View role="list" className="gap-2">
        {entries.map(({ action, by, at }, index) => (
          <View key={index} role="listitem" className="flex-row items-baseline gap-3">
            <Text variant="label">{formatTime(at)}</Text>
            <View className="flex-1 flex-row flex-wrap items-baseline justify-between gap-x-3">
              <Text variant="small" color="ink" className="shrink">
                {stepName(action)}
              </Text>
              <Text variant="caption">{t(`agent.role.${by}`)}</Text>
            </View>
          </View>
        ))}
      </View>
    </Card>
  );
}
