import { Vibration } from 'react-native';

/** Calls for the driver's attention until the returned function is called. */
export function startAlarm(): () => void {
  Vibration.vibrate([0, 500, 300, 500, 1200], true);
  return () => Vibration.cancel();
}
