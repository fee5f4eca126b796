import { useRef, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Skeleton, Text } from '@/component/common';

export const threadSkeleton = (
  <View className="p-5">
    <Skeleton />
  </View>
);

/** Stays scrolled to the newest message, also when the keyboard takes some of its room. */
export function MessageLog({ children }: { children: ReactNode }): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const showNewest = (): void => scroller.current?.scrollToEnd({ animated: false });
  return (
    <ScrollView
      ref={scroller}
      role="log"
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={showNewest}
      onLayout={showNewest}
      className="flex-1"
      contentContainerClassName="grow gap-3 px-5 py-3"
    >
      {children}
    </ScrollView>
  );
}

interface BubbleProps {
  /** The reader's own messages stand on the right. */
  own: boolean;
  caption: string;
  text: string;
  /** Under the message. */
  children?: ReactNode;
}

export function Bubble({ own, caption, text, children }: BubbleProps): ReactNode {
  return (
    <View className={`max-w-[85%] gap-1 ${own ? 'items-end self-end' : 'items-start self-start'}`}>
      <Text variant="caption" className="px-1.5">
        {caption}
      </Text>
      <View
        className={`max-w-full rounded-card px-4 py-2.5 ${own ? 'rounded-br-md bg-brand-soft' : 'rounded-bl-md bg-field'}`}
      >
        <Text selectable>{text}</Text>
      </View>
      {children}
    </View>
  );
}
