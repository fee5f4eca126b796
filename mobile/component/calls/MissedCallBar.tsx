import type { MissedCall } from '@moto/contract/calls';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CallReply } from '@/component/chat/CallReply';
import { Button, IconButton, PINNED_TEXT_SCALE, Text } from '@/component/common';
import { formatTime } from '@/utils/format';
import { dismissMissedCall } from './queries';
import type { Call } from './useCall';
import { missedCallTitle } from './wording';

export function MissedCallBar({ missed, call }: { missed: MissedCall; call: Call }): ReactNode {
  const { t } = useTranslation();
  const { id, job, from, at } = missed;
  const dismiss = (): void => dismissMissedCall(id);
  return (
    <View role="alert" className="items-center bg-night-deep">
      <View className="w-full max-w-[600px] px-4 pb-2.5 pt-1">
        <View className="flex-row items-center gap-2">
          <Text variant="smallStrong" color="white" maxFontSizeMultiplier={PINNED_TEXT_SCALE} className="flex-1">
            {[missedCallTitle(missed), job && `#${job.code}`, formatTime(at)].filter(Boolean).join(' · ')}
          </Text>
          <IconButton icon="close" tone="dark" label={t('calls.dismiss')} onPress={dismiss} />
        </View>
        <View className="flex-row gap-2">
          <Button small icon="call" label={t('calls.callBack')} busy={call.busy} onPress={call.start} />
          {job && from !== 'agent' && <CallReply jobId={job.id} to={from} reply="cannot_talk" onSent={dismiss} />}
        </View>
      </View>
    </View>
  );
}
