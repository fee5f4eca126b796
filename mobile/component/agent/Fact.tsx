import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Text } from '@/component/common';

/** A label and its value on one line, or under large text on two. With no value, nothing. */
export function Fact({ label, value }: { label: string; value: string | null | undefined }): ReactNode {
  const { fontScale } = useWindowDimensions();
  if (!value) return null;
  return (
    <View accessible className="flex-row flex-wrap justify-between gap-x-4">
      <Text variant="small" className="shrink">
        {label}
      </Text>
      <Text variant="smallStrong" className="shrink grow text-right" style={{ flexBasis: 110 * fontScale }}>
        {value}
      </Text>
    </View>
  );
}
