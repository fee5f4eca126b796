import type { ReactNode, SyntheticEvent } from 'react';
import { View } from 'react-native';
import { artFiles } from '@/assets/art';
import type { ArtProps } from './Art';

/** A picture first drawn offline would stay a broken-image box. */
function awaitConnection({ currentTarget: picture }: SyntheticEvent<HTMLImageElement>): void {
  picture.style.visibility = 'hidden';
  picture.onload = () => (picture.style.visibility = '');
  addEventListener('online', () => picture.setAttribute('src', picture.src), { once: true });
}

/** expo-image measures each picture as it mounts, which makes the browser lay the page out again. */
export function Art({ name, size, style }: ArtProps): ReactNode {
  const picture = (
    <img
      src={String(artFiles[name])}
      alt=""
      fetchPriority="low"
      className="art"
      onError={awaitConnection}
      style={{ width: size, height: size }}
    />
  );
  return style ? <View style={style}>{picture}</View> : picture;
}
