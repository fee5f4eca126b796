import { Image } from 'expo-image';
import { use, type ReactNode } from 'react';
import type { ImageStyle } from 'react-native';
import { artFiles } from '@/assets/art';
import { OnPictureShown } from './pictureShown';

export type ArtName = keyof typeof artFiles;

export interface ArtProps {
  name: ArtName;
  size: number;
  style?: ImageStyle;
}

/** One of the app's illustrations. Always decoration, so a screen reader skips it. */
export function Art({ name, size, style }: ArtProps): ReactNode {
  return (
    <Image
      source={artFiles[name]}
      accessibilityLabel=""
      aria-hidden
      onDisplay={use(OnPictureShown)}
      contentFit="contain"
      style={[{ width: size, height: size }, style]}
    />
  );
}
