import { useWindowDimensions } from 'react-native';

const LARGE_FROM = 1.4;

/** True where text has grown too much to stand beside other things: stack them, or drop the picture. */
export function useLargeText(): boolean {
  return useWindowDimensions().fontScale > LARGE_FROM;
}
