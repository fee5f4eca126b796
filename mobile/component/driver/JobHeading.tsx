import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CallButton } from '@/component/calls/CallButton';
import { ChatButton } from '@/component/chat/ChatButton';
import { ActionDisc, IconButton, PINNED_TEXT_SCALE, Text } from '@/component/common';
import { openDirections } from '@/services/driverDirections';
import { showToast } from '@/services/toast';
import { useCramped } from '@/utils/useCramped';
import { stagesOf, targetOf, type JobAtStage } from './stages';

function StageBar({ job, stage }: JobAtStage): ReactNode {
  const { t } = useTranslation();
  const stages = stagesOf(job);
  const step = stages.indexOf(stage) + 1;
  return (
    <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
      <Text variant="smallStrong" aria-live="polite" maxFontSizeMultiplier={PINNED_TEXT_SCALE} className="shrink">
        {t('common.step', { step, steps: stages.length, name: t(`driver.stage.${stage}`) })}
      </Text>
      <View aria-hidden className="grow basis-20 flex-row gap-1">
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
  const cramped = useCramped();
  const target = targetOf(job, stage);
  const to = stage === 'toRestaurant' ? 'restaurant' : 'customer';
  const navigate = {
    icon: 'navigate',
    label: t('driver.job.navigate'),
    onPress: () =>
      target &&
      openDirections(target).catch(() => showToast({ tone: 'error', title: t('driver.job.noNavigationApp') })),
  } as const;

  // The code is then the screen's title.
  if (cramped) {
    return (
      <View className="flex-row items-center gap-2.5">
        <View className="flex-1">
          <StageBar job={job} stage={stage} />
        </View>
        <CallButton key={to} job={job} to={to} variant="icon" />
        <ChatButton job={job} to="customer" variant="icon" />
        <IconButton tone="brand" {...navigate} />
      </View>
    );
  }
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-y-2">
        <View>
          <Text variant="label">{t(`driver.job.code.${job.kind}`)}</Text>
          <Text variant="display">#{job.code}</Text>
        </View>
        <View className="shrink grow flex-row justify-around">
          <CallButton key={to} job={job} to={to} label={to === 'restaurant' ? t('driver.job.restaurant') : undefined} />
          <ChatButton job={job} to="customer" />
          <ActionDisc {...navigate} />
        </View>
      </View>
      <StageBar job={job} stage={stage} />
    </View>
  );
}
