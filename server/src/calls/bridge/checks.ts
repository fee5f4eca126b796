import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { askAsterisk } from './console';
import { bridgeFiles } from './files';
import { routerUrls, startCommand, type BridgeSettings } from './settings';

export interface Finding {
  subject: string;
  /** What is wrong and how to mend it, or undefined when all is well. */
  trouble: string | undefined;
}

const PATIENCE_MS = 10_000;

async function filesTrouble(files: Map<string, Buffer>, folder: string): Promise<string | undefined> {
  const stale: string[] = [];
  for (const [name, wanted] of files) {
    const written = await readFile(join(folder, name)).catch(() => undefined);
    if (!written?.equals(wanted)) stale.push(name);
  }
  if (stale.length === 0) return undefined;
  const which = stale.length === files.size ? 'All files' : stale.join(', ');
  return `${which} in ${folder}: missing, unreadable or not as the settings say. Run \`moto calls config\`.`;
}

async function routerTrouble(url: string, secret: string): Promise<string | undefined> {
  const body = new URLSearchParams({ secret });
  const answer = await fetch(`${url}/health`, { method: 'POST', body, signal: AbortSignal.timeout(PATIENCE_MS) }).then(
    (response) => response.text(),
    () => undefined,
  );
  if (answer === undefined) return `Nothing answers at ${url}. Is \`moto serve\` running?`;
  if (answer === 'refused') return 'The server runs with another MOTO_ROUTER_SECRET.';
  return answer === 'ok' ? undefined : `${url} is not the call router, or its database is down.`;
}

/** By what is loaded and not by the files, since a module can be loaded by hand. */
function modulesTrouble(listing: string, modulesConf: string): string | undefined {
  const wanted = [...modulesConf.matchAll(/^require = (\S+)/gm)].map(([, name = '']) => name);
  const running = [...listing.matchAll(/^(\S+\.so) .*\d +Running/gm)].map(([, name = '']) => name);
  const extra = running.filter((name) => !wanted.includes(name));
  const missing = wanted.filter((name) => !running.includes(name));
  if (extra.length > 0) return `These may pass a number on: ${extra.join(', ')}. Restart Asterisk on Moto's files.`;
  return missing.length > 0 ? `These are not running: ${missing.join(', ')}.` : undefined;
}

async function checkAsterisk(settings: BridgeSettings, folder: string, modulesConf: string): Promise<Finding[]> {
  const ask = (command: string): Promise<string> => askAsterisk(folder, command);
  const check = async (subject: string, command: string, well: RegExp, trouble: string): Promise<Finding> => ({
    subject,
    trouble: well.test(await ask(command)) ? undefined : trouble,
  });
  const reaches = (url: string, index: number): Promise<Finding> =>
    check(
      `Asterisk reaches the call router at ${url}`,
      `dialplan eval function CURL(\${CUT(ROUTERS,~,${index + 1})}/health,secret=\${SECRET})`,
      /^Result: ok$/m,
      'It runs with an older address or secret, or the server is down. Restart Asterisk.',
    );

  const start = `It is not on PATH, not running, or closed to this user. Start it: ${startCommand(folder)}`;
  const running = await check('Asterisk is running', 'core show version', /^Asterisk \d/m, start);
  if (running.trouble) return [running];
  const findings = [
    running,
    { subject: 'Only the listed modules are loaded', trouble: modulesTrouble(await ask('module show'), modulesConf) },
    await check(
      'Asterisk listens for SIP',
      'pjsip show transports',
      /Transport: +line /,
      'Its port is taken, or its TLS files cannot be read. See MOTO_SIP_LISTEN.',
    ),
    ...(await Promise.all(routerUrls(settings).map(reaches))),
    await check(
      'Asterisk watches for unanswered orders',
      'core show channels concise',
      /^Local\/s@idle/m,
      'No restaurant will be rung about one. Restart Asterisk.',
    ),
  ];
  if (settings.MOTO_TRUNK_KIND === 'address') return findings;
  const refused = 'The carrier has not accepted it. Check MOTO_TRUNK_HOST, the user name and the password.';
  return [...findings, await check('The trunk is registered', 'pjsip show registrations', / Registered/, refused)];
}

/** Looks at the bridge from its files to the trunk. It places no call. */
export async function checkBridge(settings: BridgeSettings, folder: string): Promise<Finding[]> {
  const files = bridgeFiles(settings, folder);
  const answers = async (url: string): Promise<Finding> => ({
    subject: `The call router answers at ${url}`,
    trouble: await routerTrouble(url, settings.MOTO_ROUTER_SECRET),
  });
  return [
    { subject: "Asterisk's files match the settings", trouble: await filesTrouble(files, folder) },
    ...(await Promise.all(routerUrls(settings).map(answers))),
    ...(await checkAsterisk(settings, folder, String(files.get('modules.conf')))),
  ];
}
