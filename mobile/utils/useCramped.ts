import { useWindowDimensions } from 'react-native';

const ROOMY_FROM = 620;

/** True on a short screen or under large text, where pictures must give way to words. */
export function useCramped(roomyFrom = ROOMY_FROM): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < roomyFrom;
}
