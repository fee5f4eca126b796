import type { FoodArt, Picture } from '@moto/contract/art';
import { Image, type ImageProps } from 'expo-image';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { authorisedImage } from '@/services/api';
import { Art, type ArtName } from './Art';
import { colors, type Color } from './theme';

interface ServerImageProps extends Pick<ImageProps, 'contentFit' | 'cachePolicy' | 'style' | 'onError'> {
  path: string;
  label?: string;
}

/** A picture from our server, fetched with the token. It fills its parent, and is kept off the disk unless asked. */
export function ServerImage({ path, label = '', ...rest }: ServerImageProps): ReactNode {
  const source = useMemo(() => authorisedImage(path), [path]);
  return (
    <Image source={source} accessibilityLabel={label} cachePolicy="memory" style={StyleSheet.absoluteFill} {...rest} />
  );
}

const grounds: Color[] = ['peach', 'mint', 'brand-soft', 'rose', 'sky'];

/** The same dish always gets the same pastel. */
function groundOf(art: ArtName): string {
  let sum = 0;
  for (const letter of art) sum += letter.charCodeAt(0);
  return colors[grounds[sum % grounds.length] ?? 'peach'];
}

interface DishProps {
  /** A menu item or a restaurant will do. */
  picture: { art: ArtName; photoUrl?: string | null };
  size?: number;
  faded?: boolean;
}

export function DishPicture({ picture: { art, photoUrl }, size = 76, faded }: DishProps): ReactNode {
  return (
    <View
      className={`items-center justify-center overflow-hidden ${faded ? 'opacity-40' : ''}`}
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.24,
        backgroundColor: faded ? colors.field : groundOf(art),
      }}
    >
      <Art name={art} size={size * 0.72} />
      {photoUrl && <ServerImage path={photoUrl} cachePolicy="memory-disk" />}
    </View>
  );
}

interface CoverProps {
  picture: Picture;
  /** Up to four more, set on both sides of the main one. */
  around?: FoodArt[];
  height: number;
  /** `end` leaves the top left free for a chip. */
  align?: 'center' | 'end';
  children?: ReactNode;
}

/** The wide picture of a restaurant or a dish. Children are drawn over it. */
export function Cover({ picture, around = [], height, align = 'center', children }: CoverProps): ReactNode {
  const unit = Math.min(height, 150);
  const side = (index: number, share: number): ReactNode =>
    around[index] && <Art name={around[index]} size={unit * share} style={{ zIndex: 1 }} />;
  return (
    <View className="justify-end overflow-hidden" style={{ height, backgroundColor: groundOf(picture.art) }}>
      <View className={`flex-row items-end gap-1.5 pb-2.5 ${align === 'end' ? 'justify-end pr-4' : 'justify-center'}`}>
        {align === 'center' && side(2, 0.28)}
        {side(0, 0.46)}
        <View className="items-center">
          <View
            className="absolute rounded-full bg-white/40"
            style={{ width: unit * 1.5, height: unit * 1.5, top: -unit * 0.14 }}
          />
          <Art name={picture.art} size={unit * 0.8} />
        </View>
        {side(1, 0.46)}
        {align === 'center' && side(3, 0.28)}
      </View>
      {picture.photoUrl && <ServerImage path={picture.photoUrl} cachePolicy="memory-disk" />}
      {children}
    </View>
  );
}
