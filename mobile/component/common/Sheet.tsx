import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, ScrollView, StyleSheet, View } from 'react-native';
import { useWide } from '@/utils/useWide';
import { ConfirmHost } from './confirm';
import { Overlay } from './Overlay';
import { IconButton } from './RoundButtons';
import { Footer } from './Screen';
import { Text } from './Text';
import { useSheetSlide } from './useSheetSlide';

const styles = StyleSheet.create({ frame: { width: '100%', maxWidth: 560, maxHeight: '92%' }, tall: { flex: 1 } });

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Drawn edge to edge in place of the title, under the close button. */
  cover?: ReactNode;
  footer?: ReactNode;
  /** Keeps its full height, for content that changes as one types. */
  tall?: boolean;
  children: ReactNode;
}

/** A modal sheet, open while it is mounted. On a phone it slides up from the foot, and its head drags it down again. */
export function Sheet({ title, onClose, cover, footer, tall, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const wide = useWide();
  const slide = useSheetSlide(onClose);
  const close = wide ? onClose : slide.close;
  return (
    <Overlay name={title} onClose={close} className={wide ? 'justify-center' : 'justify-end'}>
      <Animated.View
        style={[styles.frame, tall && styles.tall, !wide && { transform: [{ translateY: slide.offset }] }]}
      >
        <View className={`shrink grow overflow-hidden bg-white ${wide ? 'rounded-sheet' : 'rounded-t-sheet'}`}>
          <View
            {...(!wide && slide.dragHandlers)}
            className={`web:touch-none web:select-none ${cover ? 'absolute inset-x-0 top-0 z-10 h-[60px]' : ''}`}
          >
            {!wide && <View className="absolute top-2 h-1 w-10 self-center rounded-full bg-line" />}
            {!cover && (
              <Text role="heading" variant="heading" className="pb-3 pl-5 pr-16 pt-6">
                {title}
              </Text>
            )}
          </View>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="grow">
            {cover}
            <View className={`grow gap-3 px-5 pb-4 ${cover ? 'pt-4' : 'pt-2'}`}>{children}</View>
          </ScrollView>
          <Footer>{footer}</Footer>
          <View className="absolute right-3.5 top-3.5 z-20">
            <IconButton icon="close" label={t('common.close')} tone={cover ? 'white' : 'mist'} onPress={close} />
          </View>
        </View>
      </Animated.View>
      <ConfirmHost />
    </Overlay>
  );
}
