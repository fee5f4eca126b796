// Speaks texts.json into the WAV files beside it. It needs espeak-ng and sox.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

const here = (path) => fileURLToPath(new URL(path, import.meta.url));

for (const [language, texts] of Object.entries(JSON.parse(readFileSync(here('texts.json'), 'utf8')))) {
  mkdirSync(here(language), { recursive: true });
  for (const [name, text] of Object.entries(texts)) {
    const input = execFileSync('espeak-ng', ['-v', `${language}+f3`, '-s', '160', '--stdout', text]);
    const telephoneWav = ['-r', '8000', '-c', '1', '-b', '16', here(`${language}/${name}.wav`)];
    execFileSync('sox', ['-R', '-V1', '-t', 'wav', '-', ...telephoneWav, 'gain', '-n', '-6'], { input });
  }
}
