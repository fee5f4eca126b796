import type { ReactNode } from 'react';
import { View } from 'react-native';
import { artFiles } from '@/assets/art';
import type { ArtProps } from './Art';

/** expo-image measures each picture as it mounts, which makes the browser lay the page out again. */
export function Art({ name, size, style }: ArtProps): ReactNode {
  const picture = (
    <img
      src={String(artFiles[name])}
      alt=""
      fetchPriority="low"
      className="art"
      style={{ width: size, height: size }}
    />
  );
  return style ? <View style={style}>{picture}</View> : picture;
}
