import { useWindowDimensions } from 'react-native';

const ROOMY_HEIGHT = 700;

/** True on a short screen, or with large text: pictures and maps then give way to the words. */
export function useCramped(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < ROOMY_HEIGHT;
}
