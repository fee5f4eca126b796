import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/component/common';

/** A label and its value on one line. With no value, nothing. */
export function Fact({ label, value }: { label: string; value: string | null | undefined }): ReactNode {
  if (!value) return null;
  return (
    <View accessible className="flex-row justify-between gap-4">
      <Text variant="small">{label}</Text>
      <Text variant="smallStrong" className="flex-1 text-right">
        {value}
      </Text>
    </View>
  );
}
