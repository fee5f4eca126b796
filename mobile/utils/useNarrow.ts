import { useWindowDimensions } from 'react-native';

const ROOMY_FROM = 190;

/** True where large text leaves so few letters to a line that a picture beside them would break words. */
export function useNarrow(roomyFrom = ROOMY_FROM): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < roomyFrom;
}
