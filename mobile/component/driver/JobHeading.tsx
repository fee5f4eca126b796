import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CallButton } from '@/component/calls/CallButton';
import { ActionDisc, Text } from '@/component/common';
import { openDirections } from '@/services/driverDirections';
import { showToast } from '@/services/toast';
import { stagesOf, targetOf, type JobAtStage } from './stages';

function StageBar({ job, stage }: JobAtStage): ReactNode {
  const { t } = useTranslation();
  const stages = stagesOf(job);
  const step = stages.indexOf(stage) + 1;
  return (
    <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
      <Text variant="smallStrong" aria-live="polite" className="shrink">
        {t('common.step', { step, steps: stages.length, name: t(`driver.stage.${stage}`) })}
      </Text>
      <View aria-hidden className="grow basis-12 flex-row gap-1">
        {stages.map((each, index) => (
          <View key={each} className={`h-1.5 flex-1 rounded-full ${index < step ? 'bg-brand' : 'bg-hairline'}`} />
        ))}
      </View>
    </View>
  );
}

/** Call and Navigate stand at the top, where no long address can push them out of sight. */
export function JobHeading({ job, stage }: JobAtStage): ReactNode {
  const { t } = useTranslation();
  const target = targetOf(job, stage);
  const navigate = (): Promise<void> | null =>
    target && openDirections(target).catch(() => showToast({ tone: 'error', title: t('driver.job.noNavigationApp') }));
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-y-2">
        <View>
          <Text variant="label">{t(`driver.job.code.${job.kind}`)}</Text>
          <Text variant="display" maxFontSizeMultiplier={1.4}>
            #{job.code}
          </Text>
        </View>
        <View className="shrink grow flex-row justify-around">
          {stage === 'toRestaurant' ? (
            <CallButton key="restaurant" job={job} to="restaurant" label={t('driver.job.restaurant')} />
          ) : (
            <CallButton key="customer" job={job} to="customer" />
          )}
          <ActionDisc icon="navigate" label={t('driver.job.navigate')} onPress={navigate} />
        </View>
      </View>
      <StageBar job={job} stage={stage} />
    </View>
  );
}
