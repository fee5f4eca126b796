import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ErrorLine, LinkButton, Text } from '@/component/common';
import { useSecondsLeft } from '@/services/clock';
import { formatTime } from '@/utils/format';
import { useRequestPin } from './queries';

function Pin({ pin, expiresAt }: { pin: string; expiresAt: string }): ReactNode {
  const { t } = useTranslation();
  if (useSecondsLeft(expiresAt) === 0) return null;
  return (
    <View className="items-center gap-1 rounded-card bg-field p-4">
      <Text variant="label">{t('calls.pin')}</Text>
      <Text variant="display" selectable aria-live="polite">
        {`${pin.slice(0, 3)} ${pin.slice(3)}`}
      </Text>
      <Text variant="small" className="text-center">
        {t('calls.pinHow', { time: formatTime(expiresAt) })}
      </Text>
    </View>
  );
}

/** A call is routed by the caller's number, so any other phone needs a PIN. */
export function OtherPhonePin({ sessionId }: { sessionId: string }): ReactNode {
  const { t } = useTranslation();
  const request = useRequestPin({ inlineError: true });
  return (
    <>
      {request.data && <Pin {...request.data} />}
      <ErrorLine error={request.error} className="justify-center" />
      <LinkButton
        icon="keypad-outline"
        label={t(request.data ? 'calls.newPin' : 'calls.otherPhone')}
        disabled={request.isPending}
        onPress={() => request.mutate({ params: { id: sessionId } })}
      />
    </>
  );
}
