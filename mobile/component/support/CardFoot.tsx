import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/component/common';
import { formatAgo } from '@/utils/format';

/** The last line of a ticket's or a job's card: what it is about, and how long ago. */
export function CardFoot({ text, at }: { text: string; at: string }): ReactNode {
  return (
    <View className="flex-row flex-wrap justify-between gap-x-2">
      <Text variant="caption" className="shrink">
        {text}
      </Text>
      <Text variant="caption">{formatAgo(at)}</Text>
    </View>
  );
}
