// Synthesises the kitchen's bell into mobile/assets/ring.wav: three rising chimes, then a rest, made to loop.
import { Buffer } from 'node:buffer';
import { writeFileSync } from 'node:fs';

const RATE = 12_000;
const SECONDS = 2;
const chimes = [
  { at: 0.05, hertz: 1047 },
  { at: 0.27, hertz: 1319 },
  { at: 0.49, hertz: 1568 },
];

function chime(seconds, hertz) {
  if (seconds < 0) return 0;
  const phase = 2 * Math.PI * hertz * seconds;
  const loudness = Math.min(1, seconds / 0.004) * Math.exp(-4.5 * seconds);
  return loudness * (Math.sin(phase) + 0.35 * Math.sin(2.76 * phase));
}

const wave = Array.from({ length: RATE * SECONDS }, (_, index) =>
  chimes.reduce((sum, { at, hertz }) => sum + chime(index / RATE - at, hertz), 0),
);
const peak = Math.max(...wave.map(Math.abs));
const samples = Buffer.from(Int16Array.from(wave, (value) => (value / peak) * 32_000).buffer);

const words = (...values) => Buffer.from(Uint32Array.from(values).buffer);
const halves = (...values) => Buffer.from(Uint16Array.from(values).buffer);
const chunk = (name, ...parts) => Buffer.concat([Buffer.from(name), words(Buffer.concat(parts).length), ...parts]);
const monoPcm16 = chunk('fmt ', halves(1, 1), words(RATE, RATE * 2), halves(2, 16));

writeFileSync(
  new URL('../mobile/assets/ring.wav', import.meta.url),
  chunk('RIFF', Buffer.from('WAVE'), monoPcm16, chunk('data', samples)),
);
