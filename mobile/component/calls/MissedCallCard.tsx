import type { MissedCall } from '@moto/contract/calls';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, floating, IconButton, Text } from '@/component/common';
import { formatTime } from '@/utils/format';
import { missedCallTitle } from './wording';

interface Props {
  missed: MissedCall;
  onCallBack: () => void;
  onDismiss: () => void;
}

/** Floats over whatever screen is in front, and blocks none of it: a driver may be mid-job. */
export function MissedCallCard({ missed, onCallBack, onDismiss }: Props): ReactNode {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  return (
    <View className="absolute inset-x-0 items-center" style={{ top: top + 64, pointerEvents: 'box-none' }}>
      <View
        role="alert"
        className="w-[92%] max-w-[440px] flex-row items-center gap-2 rounded-card bg-night-deep p-3 pl-4"
        style={floating}
      >
        <View className="flex-1 flex-row flex-wrap items-center gap-2">
          <View className="shrink grow" style={{ flexBasis: 120 * fontScale }}>
            <Text variant="smallStrong" color="white">
              {missedCallTitle(missed)}
            </Text>
            <Text variant="small" color="night-text">
              {[missed.job && `#${missed.job.code}`, formatTime(missed.at)].filter(Boolean).join(' · ')}
            </Text>
          </View>
          <Button small icon="call" label={t('calls.callBack')} onPress={onCallBack} />
        </View>
        <IconButton icon="close" tone="dark" label={t('calls.dismiss')} onPress={onDismiss} />
      </View>
    </View>
  );
}
