import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { promptNames } from '../../server/src/calls/bridge/prompts';
import type { Sound } from './media';

type Prompt = (typeof promptNames)[number];
const languages = ['tr', 'en'] as const;

export const soundOf = (prompt: Prompt, language: (typeof languages)[number] = 'tr'): Sound =>
  0xa0 + promptNames.indexOf(prompt) * 2 + languages.indexOf(language);

/** G.711's A-law, for its loud positive half. */
function levelOf(sound: Sound) {
  const bits = sound ^ 0x55;
  return (((bits & 15) << 4) + 0x108) << (((bits >> 4) & 7) - 1);
}

export const samplesOf = (sound: Sound, seconds: number) =>
  Buffer.from(new Int16Array(8000 * seconds).fill(levelOf(sound)).buffer);

export function wavOf(samples: Buffer) {
  const rate = 8000;
  const header = Buffer.from('RIFF....WAVEfmt ....................data....', 'latin1');
  const fields = {
    4: 36 + samples.length,
    16: 16,
    20: 0x1_0001,
    24: rate,
    28: rate * 2,
    32: 0x10_0002,
    40: samples.length,
  };
  for (const [offset, value] of Object.entries(fields)) header.writeUInt32LE(value, Number(offset));
  return Buffer.concat([header, samples]);
}

/** An operator's own recordings: short, and each one steady level, so that a test can tell which was played. */
export function recordPrompts(folder: string) {
  for (const language of languages) {
    mkdirSync(join(folder, language), { recursive: true });
    for (const prompt of promptNames) {
      writeFileSync(join(folder, language, `${prompt}.wav`), wavOf(samplesOf(soundOf(prompt, language), 0.5)));
    }
  }
  return folder;
}
