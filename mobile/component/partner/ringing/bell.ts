import { setAudioModeAsync, useAudioPlayer } from 'expo-audio';
import { useEffect } from 'react';
import { Vibration } from 'react-native';
import ring from '@/assets/ring.wav';

const BUZZ_MS = [0, 600, 1400];

export function useBell(ringing: boolean): void {
  const player = useAudioPlayer(ring);
  useEffect(() => {
    Object.assign(player, { loop: true });
    void setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' });
  }, [player]);
  // Unmounting releases the player, which silences it, and calling it after that would throw.
  useEffect(() => {
    if (!ringing) return player.pause();
    player.play();
    Vibration.vibrate(BUZZ_MS, true);
    return () => Vibration.cancel();
  }, [player, ringing]);
}
