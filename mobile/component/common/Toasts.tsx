import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { IconDisc, type DiscTone, type IconName } from './Icon';
import { Text } from './Text';
import { floating, PINNED_TEXT_SCALE } from './theme';
import { Touchable } from './Touchable';

function toastWith(icon: IconName, tone: DiscTone): ToastConfig[string] {
  return function ToastCard({ text1, text2, onPress, isVisible }) {
    if (!isVisible) return null;
    return (
      <Touchable
        role="alert"
        onPress={onPress}
        className="w-[92%] max-w-[440px] flex-row items-center gap-3 rounded-card bg-night-deep p-3"
        style={floating}
      >
        <IconDisc icon={icon} tone={tone} size={36} />
        <View className="flex-1">
          <Text variant="smallStrong" color="white" maxFontSizeMultiplier={PINNED_TEXT_SCALE}>
            {text1}
          </Text>
          {text2 && (
            <Text variant="small" color="night-text" maxFontSizeMultiplier={PINNED_TEXT_SCALE}>
              {text2}
            </Text>
          )}
        </View>
      </Touchable>
    );
  };
}

const config = {
  info: toastWith('notifications', 'brand'),
  success: toastWith('checkmark', 'brand'),
  error: toastWith('alert', 'danger'),
};

/** Below the header, so that a notice never covers the way back. */
export function Toasts(): ReactNode {
  return <Toast config={config} topOffset={useSafeAreaInsets().top + 64} />;
}
