import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useWide } from '@/utils/useWide';
import { ConfirmHost } from './confirm';
import { Overlay } from './Overlay';
import { IconButton } from './RoundButtons';
import { Footer } from './Screen';
import { Text } from './Text';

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

/** A modal sheet from the foot of the screen, open while it is mounted. */
export function Sheet({ title, onClose, cover, footer, tall, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const wide = useWide();
  return (
    <Overlay name={title} onClose={onClose} className={wide ? 'justify-center' : 'justify-end'}>
      <View
        className={`max-h-[92%] w-full max-w-[560px] overflow-hidden bg-white ${wide ? 'rounded-sheet' : 'rounded-t-sheet'} ${
          tall ? 'flex-1' : ''
        }`}
      >
        {!cover && (
          <Text role="heading" variant="heading" className="pb-3 pl-5 pr-16 pt-6">
            {title}
          </Text>
        )}
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="grow">
          {cover}
          <View className={`grow gap-3 px-5 pb-4 ${cover ? 'pt-4' : 'pt-2'}`}>{children}</View>
        </ScrollView>
        <Footer>{footer}</Footer>
        <View className="absolute right-3.5 top-3.5">
          <IconButton icon="close" label={t('common.close')} tone={cover ? 'white' : 'mist'} onPress={onClose} />
        </View>
      </View>
      <ConfirmHost />
    </Overlay>
  );
}
