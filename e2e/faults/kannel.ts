import { spawn } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished } from 'vitest';
import { freePort } from '../../server/src/testing/free-port';

/** Debian's Kannel on loopback, with its fake carrier behind it. */
export async function startKannel(folder: string) {
  const [admin, boxes, carrier, sendsms] = [await freePort(), await freePort(), await freePort(), await freePort()];
  const config = join(folder, 'kannel.conf');
  writeFileSync(
    config,
    [
      `group = core\nadmin-port = ${admin}\nadmin-interface = 127.0.0.1\nadmin-password = admin
smsbox-port = ${boxes}\nsmsbox-interface = 127.0.0.1\nbox-deny-ip = "*.*.*.*"\nbox-allow-ip = 127.0.0.1`,
      `group = smsc\nsmsc = fake\nport = ${carrier}\nconnect-allow-ip = 127.0.0.1`,
      `group = smsbox\nbearerbox-host = 127.0.0.1\nsendsms-port = ${sendsms}\nsendsms-interface = 127.0.0.1`,
      'group = sendsms-user\nusername = moto\npassword = secret',
      'group = sms-service\nkeyword = default\ntext = none\nmax-messages = 0\n',
    ].join('\n\n'),
  );

  function start(program: string, ...args: string[]) {
    const child = spawn(program, args, { cwd: folder, env: { PATH: `${process.env.PATH}:/usr/sbin` } });
    onTestFinished(() => void child.kill('SIGKILL'));
    let output = '';
    for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk));
    return () => output;
  }
  const status = () =>
    fetch(`http://127.0.0.1:${admin}/status.txt?password=admin`).then((answer) => answer.text(), String);

  start('bearerbox', config);
  await expect.poll(status).toContain('Status: running');
  start('smsbox', config);
  const received = start(
    '/usr/lib/kannel/test/fakesmsc',
    '-H',
    '127.0.0.1',
    '-r',
    String(carrier),
    '-m',
    '0',
    '1 2 text none',
  );
  await expect.poll(status).toMatch(/smsbox:[^]*FAKE:\d+ \(online/);

  return {
    url: `http://127.0.0.1:${sendsms}/cgi-bin/sendsms?username=moto&password=secret&from=Moto`,
    /** The text of the message that the carrier got for that number. */
    async messageTo(number: string) {
      const find = () => received().split(`<Moto ${number} text `)[1]?.split('>')[0];
      await expect.poll(find).toBeDefined();
      return find();
    },
  };
}
