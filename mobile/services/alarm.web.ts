import { useEffect } from 'react';
import type * as Phone from './alarm';

const NOTES_HZ = [880, 1175];
const NOTE_S = 0.18;

function chime(audio: AudioContext): void {
  for (const [index, frequency] of NOTES_HZ.entries()) {
    const note = new OscillatorNode(audio, { frequency });
    note.connect(new GainNode(audio, { gain: 0.15 })).connect(audio.destination);
    note.start(audio.currentTime + index * NOTE_S);
    note.stop(audio.currentTime + (index + 1) * NOTE_S);
  }
}

/** Few browsers vibrate, so the page chimes. None may make a sound before its first tap. */
function startChiming(): () => void {
  if (!navigator.userActivation.hasBeenActive) return () => undefined;
  const audio = new AudioContext();
  chime(audio);
  const timer = setInterval(() => chime(audio), 2500);
  return () => {
    clearInterval(timer);
    void audio.close();
  };
}

export const useAlarm: typeof Phone.useAlarm = (ringing) => {
  useEffect(() => (ringing ? startChiming() : undefined), [ringing]);
};
