import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { View } from 'react-native';

export interface GlyphProps {
  name: keyof typeof Ionicons.glyphMap;
  size: number;
  color: string;
}

void Ionicons.loadFont();

export function Glyph({ name, size, color }: GlyphProps): ReactNode {
  return (
    <View aria-hidden className="items-center justify-center" style={{ width: size, height: size }}>
      <Ionicons name={name} size={size} color={color} selectable={false} />
    </View>
  );
}
