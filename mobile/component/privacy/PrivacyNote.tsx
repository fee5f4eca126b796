import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Art, Card, Text } from '@/component/common';
import { useNarrow } from '@/utils/useNarrow';

/** A padlock beside a promise. */
export function PrivacyNote({ title, body, dark }: { title: string; body: string; dark?: boolean }): ReactNode {
  const narrow = useNarrow();
  return (
    <Card tone={dark ? 'night' : 'wash'} className="flex-row items-center gap-3">
      {!narrow && <Art name="lock" size={dark ? 56 : 44} />}
      <View className="flex-1 gap-0.5">
        <Text variant={dark ? 'heading' : 'strong'} color={dark ? 'white' : 'ink'}>
          {title}
        </Text>
        <Text variant="small" color={dark ? 'night-text' : 'body'}>
          {body}
        </Text>
      </View>
    </Card>
  );
}
