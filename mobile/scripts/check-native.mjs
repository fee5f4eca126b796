// Proves without any SDK that the app bundles for both phones and that its native projects can be generated.
import assert from 'node:assert/strict';
import { cpSync, mkdirSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { appFolder, bundleForPhones, expo } from './expo.mjs';

process.env.MOTO_SERVER_URL = 'http://moto.example';
process.env.MOTO_MAPS_KEY ??= 'maps-key';

const scratch = join(appFolder, '.cache/native');
rmSync(scratch, { recursive: true, force: true });

bundleForPhones(join(scratch, 'bundles'), '--no-minify');

// Prebuild rewrites package.json, so it works on a copy.
const project = join(scratch, 'project');
mkdirSync(project);
for (const name of ['package.json', 'app.config.ts', 'assets', 'i18n'])
  cpSync(join(appFolder, name), join(project, name), { recursive: true });
expo(['prebuild', '--no-install'], project);

function generated(ending) {
  const file = readdirSync(project, { recursive: true }).find((path) => path.replaceAll('\\', '/').endsWith(ending));
  return readFileSync(join(project, file), 'utf8');
}

assert.doesNotMatch(generated('.entitlements'), /aps-environment/, 'Notifications are local: no push entitlement');
assert.match(generated('/Info.plist'), /<string>location<\/string>/);
const manifest = generated('main/AndroidManifest.xml');
assert.match(manifest, /FOREGROUND_SERVICE_LOCATION/);
assert.match(manifest, /usesCleartextTraffic="true"/, 'A server without TLS can be reached');
assert.ok(manifest.includes(process.env.MOTO_MAPS_KEY));
assert.doesNotMatch(manifest, /RECORD_AUDIO"\/>/, 'Nothing records sound');

rmSync(scratch, { recursive: true });
