import type { Point } from '@moto/contract/common';
import { Linking, Platform } from 'react-native';

/** Hands a destination to the phone's navigation app: the coordinates, and nothing else of the job. */
export async function openDirections({ lat, lng }: Point): Promise<void> {
  const to = `${lat},${lng}`;
  await Linking.openURL(
    Platform.select({
      android: `geo:${to}?q=${to}`,
      ios: `https://maps.apple.com/?daddr=${to}&dirflg=d`,
      default: `https://www.google.com/maps/dir/?api=1&destination=${to}&travelmode=two-wheeler`,
    }),
  );
}
