import { useWindowDimensions } from 'react-native';

/** The class of a card in a sideways row: narrow enough that the next one shows, and wider for large text. */
export function useSlideWidth(): string {
  return useWindowDimensions().fontScale > 1.3 ? 'w-[340px]' : 'w-[270px]';
}
