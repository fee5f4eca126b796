import { useWindowDimensions } from 'react-native';

/** The class of a card in a sideways row: narrow enough that the next one shows, and wider for large text. */
export function useSlideWidth(): string {
  const { width, fontScale } = useWindowDimensions();
  return fontScale > 1.3 && width >= 380 ? 'w-[340px]' : 'w-[270px]';
}
