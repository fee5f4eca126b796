import { focusManager } from '@tanstack/react-query';
import { setAudioModeAsync, useAudioPlayer } from 'expo-audio';
import { useEffect } from 'react';
import { Vibration } from 'react-native';
import ring from '@/assets/ring.wav';

const BUZZ_MS = [0, 600, 1400];

/** Rings and vibrates, also on silent. */
export function useAlarm(ringing: boolean): void {
  const player = useAudioPlayer(ring);
  useEffect(() => {
    Object.assign(player, { loop: true });
    void setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' });
  }, [player]);

  // Unmounting releases the player, which silences it, and calling it after that would throw.
  useEffect(() => {
    const sound = (): void => (ringing ? player.play() : player.pause());
    sound();
    // On return, expo-audio resumes whatever played when the app left, even if it was paused since.
    return focusManager.subscribe((inFront) => inFront && sound());
  }, [player, ringing]);

  useEffect(() => {
    if (!ringing) return;
    Vibration.vibrate(BUZZ_MS, true);
    return () => Vibration.cancel();
  }, [ringing]);
}
