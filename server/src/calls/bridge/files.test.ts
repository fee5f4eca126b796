import { cpSync, mkdirSync, mkdtempSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { packageFile } from '../../platform/package-files';
import { SetupError } from '../../platform/setup-error';
import { readCallSettings } from '../settings';
import { writeBridgeFiles } from './files';
import { bridgeFolder, readBridgeSettings } from './settings';

const env = {
  MOTO_CALL_POOL: '+908500000001,+908500000002',
  MOTO_CALL_CENTRE: '+908500000000',
  MOTO_ROUTER_SECRET: 'a'.repeat(64),
  MOTO_TRUNK_HOST: 'sip.example.net',
};

function scratch() {
  const folder = mkdtempSync(join(tmpdir(), 'moto-bridge-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  return folder;
}

function complaint(work: () => unknown) {
  try {
    work();
  } catch (error) {
    if (error instanceof SetupError) return error.message;
    throw error;
  }
  throw new Error('Nothing was refused');
}

const named = (message: string) => message.match(/^MOTO_\w+/gm);

test('settings typed loosely read like clean ones, and the router stays on loopback', () => {
  const typed = {
    MOTO_CALL_POOL: ' 0850 000 00 01; 90 (850) 000-00-02,\n\u202a+90 850 000 00 01\u202c, ',
    MOTO_CALL_CENTRE: '8500000000\r',
    MOTO_ROUTER_LISTEN: '',
    MOTO_TRUNK_NUMBER_FORMAT: 'Plus',
  };
  expect(readCallSettings({ ...env, ...typed })).toEqual(readCallSettings(env));
  expect(readCallSettings(env).router.listen.host).toBe('127.0.0.1');
});

test('one error names every mistake, and no secret', () => {
  expect(named(complaint(() => readCallSettings({})))).toEqual([
    'MOTO_CALL_POOL',
    'MOTO_CALL_CENTRE',
    'MOTO_ROUTER_SECRET',
  ]);
  const mistakes = {
    MOTO_CALL_CENTRE: '0850 000 00 02',
    MOTO_CALLS_PER_HOUR: 'many',
    MOTO_ROUTER_SECRET: 'hunter2',
    MOTO_ROUTER_LISTEN: '8500',
    MOTO_ROUTER_URL: 'http://x/${SHELL(id)}',
    MOTO_TRUNK_HOST: 'sip.example.net\n[evil]',
    MOTO_TRUNK_SOURCES: '192.0.2.0/24, every one',
    MOTO_TRUNK_PASSWORD: 'hunter2\ncontext = incoming',
    MOTO_RTP_PORTS: '20000-10000',
    MOTO_CALL_LANGUAGES: 'de',
  };
  const message = complaint(() => readBridgeSettings({ ...env, ...mistakes, MOTO_TRUNK_TRANSPORT: 'TLS' }));
  const lacking = ['MOTO_TRUNK_USERNAME', 'MOTO_SIP_TLS_CERT', 'MOTO_SIP_TLS_KEY'];
  expect(named(message)?.sort()).toEqual([...Object.keys(mistakes), ...lacking].sort());
  expect(message).not.toContain('hunter2');
  expect(complaint(() => readCallSettings({ ...env, MOTO_CALL_POOL: '0850 000 00' }))).toContain('"0850 000 00"');
  expect(complaint(() => readBridgeSettings({ ...env, MOTO_TRUNK_MEDIA: 'SRTP' }))).toContain('TRANSPORT to tls');
  expect(complaint(() => bridgeFolder({}, '/etc/a,b'))).toContain('letters, digits');
});

test('the files are private, complete, and never written over someone else’s', () => {
  const folder = scratch();
  const settings = readBridgeSettings({ ...env, MOTO_SIP_PUBLIC_ADDRESS: '192.0.2.7' });
  writeBridgeFiles(settings, folder);
  writeBridgeFiles(settings, folder);
  const pjsip = readFileSync(join(folder, 'pjsip.conf'), 'utf8');
  expect(pjsip).toMatch(/external_media_address = 192\.0\.2\.7.*match = sip\.example\.net/s);
  expect(pjsip).not.toMatch(/\{\{|undefined|outbound_auth|cert_file/);
  expect(statSync(join(folder, 'extensions.conf')).mode & 0o007).toBe(0);

  writeFileSync(join(folder, 'rtp.conf'), '[general]');
  expect(complaint(() => writeBridgeFiles(settings, folder))).toContain('rtp.conf was not written by Moto');
  expect(readFileSync(join(folder, 'rtp.conf'), 'utf8')).toBe('[general]');
});

test('a recording replaces one prompt, and one that Asterisk cannot play is named', () => {
  const [own, folder] = [scratch(), scratch()];
  const shipped = (name: string) => readFileSync(packageFile(`telephony/prompts/${name}.wav`));
  const write = () => writeBridgeFiles(readBridgeSettings({ ...env, MOTO_CALL_PROMPTS: own }), folder);
  mkdirSync(join(own, 'tr'));
  cpSync(packageFile('telephony/prompts/en/closed.wav'), join(own, 'tr/accept.wav'));
  write();
  expect(readFileSync(join(folder, 'prompts/tr/accept.wav')).equals(shipped('en/closed'))).toBe(true);
  expect(readFileSync(join(folder, 'prompts/en/accept.wav')).equals(shipped('en/accept'))).toBe(true);

  const studio = shipped('tr/limit');
  studio.writeUInt32LE(44_100, 24);
  writeFileSync(join(own, 'tr/limit.wav'), studio);
  writeFileSync(join(own, 'tr/closd.wav'), shipped('tr/closed'));
  expect(complaint(write)).toMatch(/tr\/closd\.wav is no prompt.*tr\/limit\.wav is not 8 kHz/s);
});
