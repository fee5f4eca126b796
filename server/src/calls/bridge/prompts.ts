import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { packageFile } from '../../platform/package-files';
import { SetupError } from '../../platform/setup-error';
import type { BridgeSettings } from './settings';

export const promptNames = [
  'no-session',
  'wrong-pin',
  'limit',
  'closed',
  'accept',
  'accept-centre',
  'queue',
  'call-back',
  'order-waiting',
  'test-call',
] as const;

const promptFiles = (languages: readonly string[]): string[] =>
  languages.flatMap((language) => promptNames.map((name) => `${language}/${name}.wav`));

/** Asterisk plays nothing but 16-bit mono PCM at 8 kHz from a .wav, and drops the call on anything else. */
function isTelephoneWav(wav: Buffer): boolean {
  const format = wav.indexOf('fmt ');
  if (wav.toString('latin1', 8, 12) !== 'WAVE' || format < 0 || wav.length < format + 24) return false;
  const [encoding, channels, rate, bits] = [8, 10, 12, 22].map((offset) => wav.readUInt16LE(format + offset));
  return encoding === 1 && channels === 1 && rate === 8000 && bits === 16;
}

function checkReplacements(folder: string): void {
  const known = promptFiles(['tr', 'en']);
  const files = readdirSync(folder, { recursive: true, encoding: 'utf8' }).filter((file) => /\.(wav|mp3)$/i.test(file));
  const mistakes = files.flatMap((file) => {
    if (!known.includes(file))
      return `${file} is no prompt. They are tr/NAME.wav and en/NAME.wav: ${promptNames.join(', ')}.`;
    if (isTelephoneWav(readFileSync(join(folder, file)))) return [];
    return `${file} is not 8 kHz, 16-bit mono. Convert it: sox IN -r 8000 -c 1 -b 16 OUT.wav`;
  });
  if (mistakes.length > 0) throw new SetupError(['In MOTO_CALL_PROMPTS:', ...mistakes].join('\n  '));
}

/** Each prompt in each language: the operator's recording where there is one, otherwise ours. */
export function readPrompts({ MOTO_CALL_LANGUAGES, MOTO_CALL_PROMPTS: own }: BridgeSettings): [string, Buffer][] {
  if (own) checkReplacements(own);
  return promptFiles(MOTO_CALL_LANGUAGES).map((file) => {
    const folder = own && existsSync(join(own, file)) ? own : packageFile('telephony/prompts');
    return [`prompts/${file}`, readFileSync(join(folder, file))];
  });
}
