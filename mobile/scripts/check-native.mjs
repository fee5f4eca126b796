// Proves without any SDK that the app bundles for both phones and that its native projects can be generated.
import assert from 'node:assert/strict';
import { cpSync, mkdirSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import './check-classes.mjs';
import './check-platform-files.mjs';
import { appFolder, bundleForPhones, expo } from './expo.mjs';

process.env.MOTO_SERVER_URL = 'http://moto.example';
process.env.MOTO_MAPS_KEY ??= 'maps-key';
process.env.MOTO_BUILD_NUMBER = '42';

const scratch = join(appFolder, '.cache/native');
rmSync(scratch, { recursive: true, force: true });

bundleForPhones(join(scratch, 'bundles'), '--no-minify');

/** The source of the modules that the entry runs at once. Every other module runs only when it is first used. */
function runAtStartUp(bundle) {
  const modules = new Map(
    bundle
      .split('\n__d(')
      .slice(1)
      .map((source) => {
        const [, id, imports] = /\},(\d+),([[{].*)\);$/m.exec(source);
        return [id, { source, imports }];
      }),
  );
  const entry = modules.get([...bundle.matchAll(/^__r\((\d+)\)/gm)].at(-1)[1]);
  return [...entry.source.matchAll(/^ {2}require\(_dependencyMap\[(\d+)\]\);/gm)]
    .map(([, index]) => modules.get(String(JSON.parse(entry.imports)[index])).source)
    .join('\n');
}

for (const platform of ['ios', 'android']) {
  const folder = join(scratch, 'bundles/_expo/static/js', platform);
  const bundle = readFileSync(join(folder, readdirSync(folder)[0]), 'utf8');
  assert.ok(runAtStartUp(bundle).includes('defineTask'), 'The system may start the app for its background task alone');
}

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
const plist = generated('/Info.plist').replace(/>\s+</g, '><');
assert.match(plist, /UIApplicationSceneManifest/, 'Built with the iOS 27 SDK, an app without scenes stops at launch');
assert.match(generated('/AppDelegate.swift'), /ExpoReactNativeFactoryProvider/, 'The scene starts React Native');
assert.match(plist, /UIBackgroundModes<\/key><array><string>location<\/string><\/array>/, 'Only location runs behind');
assert.doesNotMatch(plist, /Allow \$\(PRODUCT_NAME\)/, 'Every permission is asked for in our own words');
assert.match(plist, /CFBundleVersion<\/key><string>42</);
assert.match(generated('android/app/build.gradle'), /versionCode 42\b/);
const manifest = generated('main/AndroidManifest.xml');
assert.match(manifest, /FOREGROUND_SERVICE_LOCATION/);
assert.match(manifest, /usesCleartextTraffic="true"/, 'A server without TLS can be reached');
assert.ok(manifest.includes(process.env.MOTO_MAPS_KEY));
assert.doesNotMatch(manifest, /RECORD_AUDIO"\/>/, 'Nothing records sound');

rmSync(scratch, { recursive: true });
