import { spawn } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Sound } from './media';
import { samplesOf, wavOf } from './prompts';
import type { LinkOptions } from './sip';

/** Debian's baresip as one subscriber, listening on `link.port`. It says `voice` all through a call, and answers by itself. */
export function startBaresip(link: LinkOptions, scratch: string, number: string, voice: Sound) {
  const { host, port, transport, certificate, srtp } = link;
  const folder = mkdtempSync(join(scratch, 'baresip-'));
  const write = (name: string, content: string | Buffer) => writeFileSync(join(folder, name), content);
  write('voice.wav', wavOf(samplesOf(voice, 120)));
  if (certificate) write('tls.pem', Buffer.concat([certificate.cert, certificate.key]));
  const account = [
    `"${number}" <sip:${number}@${host};transport=${transport}>`,
    'regint=0',
    'answermode=auto',
    'audio_codecs=PCMA',
  ];
  write('accounts', `${[...account, ...(srtp ? ['mediaenc=srtp-mand'] : [])].join(';')}\n`);
  const config = [
    // It takes the port above this one for TLS.
    `sip_listen ${host}:${transport === 'tls' ? port - 1 : port}`,
    ...(certificate ? ['sip_certificate tls.pem'] : []),
    `net_interface ${host}`,
    'audio_source aufile,voice.wav',
    'audio_player aubridge,nowhere',
    'module_path /usr/lib/baresip/modules',
    ...['stdio', 'g711', 'aufile', 'aubridge', 'sndfile', 'srtp'].map((name) => `module ${name}.so`),
    ...['account', 'menu'].map((name) => `module_app ${name}.so`),
  ];
  write('config', `${config.join('\n')}\n`);

  const child = spawn('baresip', ['-4', '-s', '-t', '180', '-f', folder], { cwd: folder });
  let log = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (bytes) => (log += bytes));
  return {
    /** All that it printed, with every SIP message that it sent or received. */
    log: () => log,
    type: (keys: string) => child.stdin.write(keys),
    hasHeard: (sound: Sound) =>
      readdirSync(folder).some(
        (name) => name.endsWith('-dec.wav') && readFileSync(join(folder, name)).includes(samplesOf(sound, 0.02)),
      ),
    stop: () => void child.kill('SIGKILL'),
  };
}
