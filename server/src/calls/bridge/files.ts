import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { packageFile } from '../../platform/package-files';
import { SetupError } from '../../platform/setup-error';
import { promptNames, readPrompts } from './prompts';
import { routerUrls, type BridgeSettings } from './settings';

const HEADER = '; Written by `moto calls config`. Change the settings and run it again, rather than editing this.\n\n';
const PLACEHOLDER = /\{\{([\w-]+)\}\}/g;
/** Asterisk logs an error for each of these that is absent. Their defaults suit us, and leave the features off. */
const BLANK_FILES = ['acl.conf', 'cel.conf', 'features.conf', 'stasis.conf', 'udptl.conf'];

type Values = Record<string, string | number | undefined>;

/** Many NATs forget a silent UDP mapping after 30 seconds. A trunk by registration is often behind one unannounced. */
function keepAliveSeconds(settings: BridgeSettings): number | undefined {
  const mayBeBehindNat = Boolean(settings.MOTO_SIP_PUBLIC_ADDRESS) || settings.MOTO_TRUNK_KIND === 'registration';
  return settings.MOTO_SIP_KEEP_ALIVE_SECONDS ?? (mayBeBehindNat ? 25 : undefined);
}

function trunkValues(settings: BridgeSettings): Values {
  const { MOTO_TRUNK_HOST: trunk, MOTO_TRUNK_TRANSPORT: transport, MOTO_TRUNK_USERNAME: username } = settings;
  const [trunkDomain = ''] = trunk.split(':');
  const listen = settings.MOTO_SIP_LISTEN ?? { host: '0.0.0.0', port: transport === 'tls' ? 5061 : 5060 };
  const overTls = (value: string | undefined): string | undefined => (transport === 'tls' ? value : undefined);
  const encrypts = settings.MOTO_TRUNK_MEDIA === 'srtp';
  return {
    transport,
    trunkDomain,
    trunkUri: `sip:${trunk};transport=${transport}`,
    sources: (settings.MOTO_TRUNK_SOURCES ?? [trunkDomain]).join(','),
    listen: `${listen.host}:${listen.port}`,
    publicAddress: settings.MOTO_SIP_PUBLIC_ADDRESS,
    keepAliveSeconds: keepAliveSeconds(settings),
    mediaEncryption: encrypts ? 'sdes' : undefined,
    srtpModule: encrypts ? 'res_srtp.so' : undefined,
    fromUser: settings.MOTO_TRUNK_FROM_USER,
    credentials: username && 'credentials',
    username,
    password: settings.MOTO_TRUNK_PASSWORD,
    tlsMethod: overTls('tlsv1_2'),
    tlsVerify: overTls('yes'),
    tlsCertificate: overTls(settings.MOTO_SIP_TLS_CERT),
    tlsKey: overTls(settings.MOTO_SIP_TLS_KEY),
    tlsAuthorities: overTls(settings.MOTO_SIP_TLS_CA ?? '/etc/ssl/certs/ca-certificates.crt'),
    firstRtpPort: settings.MOTO_RTP_PORTS[0],
    lastRtpPort: settings.MOTO_RTP_PORTS[1],
  };
}

function dialplanValues(settings: BridgeSettings, folder: string): Values {
  const inEachLanguage = (name: string): string =>
    settings.MOTO_CALL_LANGUAGES.map((language) => join(folder, 'prompts', language, name)).join('&');
  return {
    routerUrls: routerUrls(settings).join('~'),
    routerSecret: settings.MOTO_ROUTER_SECRET,
    ringSeconds: settings.MOTO_RING_SECONDS,
    // A carrier sends a registered trunk's calls to its account, and names the dialled number only in To.
    dialled:
      settings.MOTO_TRUNK_KIND === 'registration' ? '${PJSIP_PARSE_URI(${CHANNEL(pjsip,local_uri)},user)}' : '${EXTEN}',
    ...Object.fromEntries(promptNames.map((name) => [name, inEachLanguage(name)])),
  };
}

/** Fills in each `{{name}}`, and leaves out a line whose value is not set. A bare `;` would start a comment. */
function fill(template: string, values: Values): string {
  return template
    .split('\n')
    .filter((line) => [...line.matchAll(PLACEHOLDER)].every(([, name = '']) => values[name] !== undefined))
    .join('\n')
    .replace(PLACEHOLDER, (_, name: string) => String(values[name]).replaceAll(';', '\\;'));
}

/** Every file that Asterisk needs, by its path under `folder`. */
export function bridgeFiles(settings: BridgeSettings, folder: string): Map<string, Buffer> {
  const templates = packageFile('telephony/asterisk');
  const values = { folder, ...trunkValues(settings), ...dialplanValues(settings, folder) };
  const pjsipParts = [
    ...(settings.MOTO_TRUNK_USERNAME ? ['pjsip-credentials.part'] : []),
    ...(settings.MOTO_TRUNK_KIND === 'registration' ? ['pjsip-registration.part'] : []),
    ...(keepAliveSeconds(settings) ? ['pjsip-keep-alive.part'] : []),
  ];
  const configuration = readdirSync(templates)
    .filter((name) => name.endsWith('.conf'))
    .map((name): [string, Buffer] => {
      const parts = name === 'pjsip.conf' ? [name, ...pjsipParts] : [name];
      const template = parts.map((part) => readFileSync(join(templates, part), 'utf8')).join('\n');
      return [name, Buffer.from(HEADER + fill(template, values))];
    });
  const blanks = BLANK_FILES.map((name): [string, Buffer] => [name, Buffer.from(HEADER)]);
  return new Map([...configuration, ...blanks, ...readPrompts(settings)]);
}

export function writeBridgeFiles(settings: BridgeSettings, folder: string): void {
  const files = [...bridgeFiles(settings, folder)].map(([name, bytes]) => ({ path: join(folder, name), bytes }));
  const foreign = files.find(
    ({ path }) => path.endsWith('.conf') && existsSync(path) && !readFileSync(path, 'utf8').startsWith(HEADER),
  );
  if (foreign) throw new SetupError(`${foreign.path} was not written by Moto. Choose an empty folder.`);
  try {
    for (const { path, bytes } of files) {
      mkdirSync(dirname(path), { recursive: true });
      // They hold the router's secret and the trunk's password.
      writeFileSync(path, bytes, { mode: 0o640 });
    }
  } catch (error) {
    throw new SetupError(`Cannot write to ${folder}: ${String(error)}`);
  }
}
