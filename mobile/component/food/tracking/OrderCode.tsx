import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Art, Button, Icon, Text, Touchable } from '@/component/common';
import { ModalLayer } from '@/component/common/Overlay';

function FullScreenCode({ code, onClose }: { code: string; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const fontSize = Math.min(width / (code.length + 0.4), height / 3);
  return (
    <ModalLayer name={t('food.tracking.code')} onBack={onClose}>
      <View className="flex-1 items-center bg-brand px-5" style={{ paddingTop: top, paddingBottom: bottom + 20 }}>
        <View className="flex-1 items-center justify-center gap-3">
          <Art name="scooter" size={120} />
          <Text
            role="heading"
            variant="display"
            allowFontScaling={false}
            style={{ fontSize, lineHeight: fontSize * 1.2 }}
          >
            #{code}
          </Text>
          <Text variant="heading" className="text-center">
            {t('food.tracking.holdUp')}
          </Text>
        </View>
        <View className="w-full max-w-[420px]">
          <Button variant="dark" label={t('common.close')} onPress={onClose} />
        </View>
      </View>
    </ModalLayer>
  );
}

/** The code that stands in for the customer's name. A tap fills the screen with it, to hold up for the courier. */
export function OrderCode({ code }: { code: string }): ReactNode {
  const { t } = useTranslation();
  const [large, setLarge] = useState(false);
  return (
    <>
      <Touchable
        role="button"
        aria-label={t('food.tracking.showCode', { code })}
        onPress={() => setLarge(true)}
        className="items-center rounded-2xl bg-brand-soft px-3 py-2 active:opacity-60"
      >
        <View className="flex-row items-center gap-1">
          <Text variant="caption">{t('food.tracking.code')}</Text>
          <Icon name="expand" size={12} color="body" />
        </View>
        <Text variant="heading">#{code}</Text>
      </Touchable>
      {large && <FullScreenCode code={code} onClose={() => setLarge(false)} />}
    </>
  );
}
