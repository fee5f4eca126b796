import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { z } from 'zod';
import { listed, listenAddress, oneOf, readEnvironment, required, wholeNumber } from '../../platform/environment';
import type { Environment } from '../../platform/environment';
import { SetupError } from '../../platform/setup-error';
import { callVariables, centreInPool } from '../settings';

/** What Asterisk's files and its dialplan both read as plain text. */
const plainPath = z
  .string()
  .transform((path) => resolve(path))
  .pipe(z.string().regex(/^[\p{L}\p{N}_/.@+ -]+$/u, 'must be a path of letters, digits, spaces and . _ - + @ alone.'));

const existingPath = plainPath.refine((path) => existsSync(path), 'names a file or folder that does not exist.');
const hostOrNetwork = z.union([z.cidrv4(), z.hostname()], {
  error: 'must list IPv4 addresses, networks such as 192.0.2.0/24, or host names.',
});
const routerUrl = z
  .string()
  .regex(/^https?:\/\/[\w.-]+(:\d+)?(\/[\w./-]*)?$/, 'must list addresses such as http://10.0.0.5:8500.')
  .transform((url) => url.replace(/\/+$/, ''));
const sipUser = z.string().regex(/^[+\w][\w.+-]*$/, 'may hold only letters, digits and . _ - +.');

const bridgeVariables = {
  ...callVariables,
  MOTO_ROUTER_URL: z.string().transform(listed).pipe(z.array(routerUrl).min(1, 'lists no address.')).optional(),
  MOTO_TRUNK_HOST: required("Give the carrier's SIP server, such as sip.example.net or 192.0.2.10:5060.")
    .transform((host) => host.replace(/^sips?:/i, ''))
    .pipe(z.string().regex(/^[a-z\d][a-z\d.-]*(:\d{1,5})?$/i, 'must be a host, with or without a :port.')),
  MOTO_TRUNK_SOURCES: z.string().transform(listed).pipe(z.array(hostOrNetwork).min(1, 'lists no address.')).optional(),
  MOTO_TRUNK_TRANSPORT: oneOf(['udp', 'tcp', 'tls']).default('udp'),
  MOTO_TRUNK_KIND: oneOf(['address', 'registration']).default('address'),
  MOTO_TRUNK_MEDIA: oneOf(['rtp', 'srtp']).default('rtp'),
  MOTO_TRUNK_FROM_USER: sipUser.optional(),
  MOTO_TRUNK_USERNAME: sipUser.optional(),
  MOTO_TRUNK_PASSWORD: z
    .string()
    .regex(/^\P{Cc}+$/u, 'must be one line of text.')
    .optional(),
  MOTO_SIP_LISTEN: listenAddress.optional(),
  MOTO_SIP_PUBLIC_ADDRESS: z.ipv4('must be an IPv4 address.').optional(),
  MOTO_SIP_KEEP_ALIVE_SECONDS: wholeNumber(1, 3600).optional(),
  MOTO_SIP_TLS_CERT: existingPath.optional(),
  MOTO_SIP_TLS_KEY: existingPath.optional(),
  MOTO_SIP_TLS_CA: existingPath.optional(),
  MOTO_RTP_PORTS: z
    .string()
    .transform((range) => range.split(/\s*[-–]\s*/).map(Number))
    .refine(
      ([first = 0, last = 0, ...rest]) => first >= 1024 && first < last && last < 65_536 && rest.length === 0,
      'must be a range of ports such as 10000-20000.',
    )
    .prefault('10000-20000'),
  MOTO_RING_SECONDS: wholeNumber(5, 120).default(30),
  MOTO_CALL_LANGUAGES: z
    .string()
    .transform(listed)
    .pipe(z.array(oneOf(['tr', 'en'])).min(1, 'lists no language.'))
    .prefault('tr,en'),
  MOTO_CALL_PROMPTS: existingPath.optional(),
};

export type BridgeSettings = z.output<z.ZodObject<typeof bridgeVariables>>;

/** The server's settings for calls, and the trunk's. */
export function readBridgeSettings(env: Environment): BridgeSettings {
  return readEnvironment(env, bridgeVariables, (values, isSet) => {
    const needed = (why: string, ...names: (keyof BridgeSettings)[]): string[] =>
      names.filter((name) => !isSet(name)).map((name) => `${name} is not set, and ${why} needs it.`);
    const signsIn =
      values.MOTO_TRUNK_KIND === 'registration' || isSet('MOTO_TRUNK_USERNAME') || isSet('MOTO_TRUNK_PASSWORD');
    return [
      centreInPool(values),
      ...(signsIn ? needed('signing in to the trunk', 'MOTO_TRUNK_USERNAME', 'MOTO_TRUNK_PASSWORD') : []),
      ...(values.MOTO_TRUNK_TRANSPORT === 'tls' ? needed('TLS', 'MOTO_SIP_TLS_CERT', 'MOTO_SIP_TLS_KEY') : []),
      values.MOTO_TRUNK_MEDIA === 'srtp' &&
        values.MOTO_TRUNK_TRANSPORT !== 'tls' &&
        'MOTO_TRUNK_MEDIA is srtp, whose keys travel in SIP. Set MOTO_TRUNK_TRANSPORT to tls.',
      ...(values.MOTO_ROUTER_LISTEN?.host === '0.0.0.0' ? needed('a router on 0.0.0.0', 'MOTO_ROUTER_URL') : []),
    ];
  });
}

/** The routers that Asterisk asks, in turn until one answers. */
export function routerUrls({ MOTO_ROUTER_URL, MOTO_ROUTER_LISTEN: { host, port } }: BridgeSettings): string[] {
  return MOTO_ROUTER_URL ?? [`http://${host}:${port}`];
}

/** The folder that deploy/moto-asterisk.service reads. */
const SERVICE_FOLDER = '/etc/moto/asterisk';

/** Started by hand as root, Asterisk would run as root, and hold the port against its own service. */
export function startCommand(folder: string): string {
  return folder === SERVICE_FOLDER ? 'systemctl restart moto-asterisk' : `asterisk -C ${join(folder, 'asterisk.conf')}`;
}

/** Where the bridge's files go. */
export function bridgeFolder(env: Environment, out?: string): string {
  const folder = plainPath.safeParse(out ?? (env.MOTO_ASTERISK_DIR?.trim() || SERVICE_FOLDER));
  if (!folder.success) throw new SetupError(`The folder for Asterisk ${folder.error.issues[0]?.message ?? ''}`);
  return folder.data;
}
