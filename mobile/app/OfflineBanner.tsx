import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, PINNED_TEXT_SCALE, Text } from '@/component/common';
import { useOnline } from '@/services/network';

/** Pushes the app down rather than covering its header. */
export function OfflineBanner({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const online = useOnline();
  return (
    <View className="flex-1 bg-white">
      {!online && (
        <View
          role="alert"
          style={{ marginTop: insets.top }}
          className="flex-row items-center justify-center gap-2 bg-night-deep px-4 py-2"
        >
          <Icon name="cloud-offline" size={16} color="brand" />
          <Text variant="smallStrong" color="white" maxFontSizeMultiplier={PINNED_TEXT_SCALE} className="shrink">
            {t('common.offline')}
          </Text>
        </View>
      )}
      <SafeAreaInsetsContext value={online ? insets : { ...insets, top: 0 }}>{children}</SafeAreaInsetsContext>
    </View>
  );
}
