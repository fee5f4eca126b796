import { Asset } from 'expo-asset';
import { useEffect } from 'react';
import ring from '@/assets/ring.wav';
import { soundBlocked } from './state';

const bell = Object.assign(new Audio(Asset.fromModule(ring).uri), { loop: true });

/** Always asks to play, even to stop at once: a browser that wants a tap first is then found out before an order comes. */
function sound(ringing: boolean): void {
  bell.play().then(
    () => soundBlocked.set(false),
    (error: unknown) => soundBlocked.set(error instanceof DOMException && error.name === 'NotAllowedError'),
  );
  if (!ringing) bell.pause();
}

export function useBell(ringing: boolean): void {
  useEffect(() => {
    const unblock = (): void => {
      if (soundBlocked.get()) sound(ringing);
    };
    sound(ringing);
    document.addEventListener('click', unblock, true);
    return () => {
      document.removeEventListener('click', unblock, true);
      bell.pause();
    };
  }, [ringing]);
}
