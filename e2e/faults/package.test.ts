import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { satisfies } from 'semver';
import { expect, onTestFinished, test } from 'vitest';
import { town } from '../../server/src/demo/town';
import { packageFile } from '../../server/src/platform/package-files';
import { offerTo } from '../../server/src/testing/journeys';
import { acceptedDemoOrder, sampleUser } from '../support/demo-order';
import { runMoto, scratchFolder, startMoto } from '../support/moto';

const npm = (cwd: string, ...args: string[]) => execFileSync('npm', args, { cwd, encoding: 'utf8', stdio: 'pipe' });

const sources: Record<string, (folder: string) => string> = {
  "npm pack's file": (folder) => {
    npm(packageFile('.'), 'pack', '--ignore-scripts', '--pack-destination', folder);
    return `./${readdirSync(folder).find((name) => name.endsWith('.tgz'))}`;
  },
  // It installs the build tools and builds the web app afresh, which takes minutes.
  ...(process.env.FAULTS === 'long' && { 'a git URL': () => `git+file://${packageFile('.')}` }),
};

test('every package in the lock file supports the Node that the README names', () => {
  const read = (name: string) => readFileSync(packageFile(name), 'utf8');
  const [, node] = /Node (\d+\.\d+\.\d+)/.exec(read('README.md'))!;
  const packages = Object.entries<any>(JSON.parse(read('package-lock.json')).packages);
  expect(packages.filter(([, { engines }]) => !satisfies(node, engines?.node ?? '*')).map(([name]) => name)).toEqual(
    [],
  );
});

test.each(Object.keys(sources))(
  'installed from %s outside the checkout, the demo delivers an order',
  async (source) => {
    const cwd = scratchFolder();
    onTestFinished(() => rmSync(cwd, { recursive: true }));
    writeFileSync(join(cwd, 'package.json'), '{}');
    npm(cwd, 'install', '--prefer-offline', '--no-audit', '--engine-strict', sources[source](cwd));
    const installed = readdirSync(join(cwd, 'node_modules'));
    for (const tool of ['expo', 'typescript', 'tsdown', 'esbuild', 'drizzle-kit', 'react'])
      expect(installed).not.toContain(tool);

    const options = { cwd, bin: join(cwd, 'node_modules/.bin/moto') };
    const demo = await startMoto(['demo', '--port', '0', '--no-bots'], options);
    const page = await (await fetch(demo.url)).text();
    const script = await fetch(demo.url + /<script [^>]*src="([^"]+)"/.exec(page)![1]);
    expect(script.headers.get('content-type')).toContain('javascript');
    expect(runMoto(['demo', '--port', '0'], options)).toMatchObject({
      status: 1,
      output: expect.stringContaining('Another Moto process'),
    });

    const courier = await sampleUser(demo.url, 'driver');
    await courier.call('POST /driver/online', { body: { online: true, ...town.spot } });
    const { params, customer } = await acceptedDemoOrder(demo.url);
    await expect.poll(() => offerTo(courier)).not.toBeNull();
    await courier.call('POST /driver/offers/:id/accept', { params: { id: (await offerTo(courier))!.id } });
    await courier.call('POST /orders/:id/pickup', { params });
    await courier.call('POST /orders/:id/deliver', { params });
    await expect
      .poll(() => customer.call('GET /orders/:id', { params }))
      .toMatchObject({ status: 'delivered', paymentStatus: 'paid' });
    expect(await demo.stop()).toBe(0);
  },
);
