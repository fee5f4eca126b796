import { SECOND } from '@moto/contract/policy';
import { useEffect, useState } from 'react';

let offsetMs = 0;

export function setServerTime(now: string): void {
  offsetMs = Date.parse(now) - Date.now();
}

/** How long ago a moment of the device's own clock was. The server takes ages, since that clock may be off. */
export function ageOf(deviceTime: number): number {
  return Math.max(0, Math.round(Date.now() - deviceTime));
}

export function toServerTime(deviceTime: number): number {
  return deviceTime + offsetMs;
}

/** The server's time. Deadlines are the server's, and a phone's clock may be minutes off. */
export function serverNow(): number {
  return toServerTime(Date.now());
}

/** The server's time, redrawing the caller at each tick. */
export function useNow(everyMs = SECOND): number {
  const [now, setNow] = useState(serverNow);
  useEffect(() => {
    const timer = setInterval(() => setNow(serverNow()), everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
  return now;
}

export function useSecondsLeft(deadline: string): number {
  return Math.max(0, Math.ceil((Date.parse(deadline) - useNow()) / SECOND));
}
