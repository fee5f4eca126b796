import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { sideKey } from '@/component/chat/wording';
import { Button, PINNED_TEXT_SCALE, Text } from '@/component/common';
import { goToWorkspace } from '@/services/navigation';
import { useCentreCaller } from './queries';

/** Who is on an agent's line. It stays above every screen until the call ends. */
export default function CallerBar(): ReactNode {
  const { t } = useTranslation();
  const caller = useCentreCaller();
  if (!caller) return null;
  const { firstName, job } = caller;
  const noJob = firstName ? t('calls.caller.noJob') : t('calls.caller.askForNumber');
  return (
    <View role="alert" className="items-center bg-night-deep">
      <View className="w-full max-w-[600px] flex-row items-center gap-3 px-4 py-2.5">
        <View className="flex-1">
          <Text variant="strong" color="white" numberOfLines={2} maxFontSizeMultiplier={PINNED_TEXT_SCALE}>
            {firstName ? t('calls.caller.named', { name: firstName }) : t('calls.caller.unknown')}
          </Text>
          <Text variant="small" color="white" maxFontSizeMultiplier={PINNED_TEXT_SCALE}>
            {job ? `${t(`chat.side.${sideKey(job.side, job.kind)}`)} · #${job.code}` : noJob}
          </Text>
        </View>
        {job && (
          <Button
            small
            label={t(`calls.caller.open.${job.kind}`)}
            onPress={() => goToWorkspace('StuckJobs', { id: job.id })}
          />
        )}
      </View>
    </View>
  );
}
