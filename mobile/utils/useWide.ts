import { useWindowDimensions } from 'react-native';

const WIDE_FROM = 900;

/** True on a landscape tablet or a desktop. */
export function useWide(): boolean {
  return useWindowDimensions().width >= WIDE_FROM;
}
