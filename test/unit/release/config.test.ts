import assert from 'node:assert/strict';
import { readdirSync, readFileSync, existsSync } from 'node:fs';
import { join } from 'node:path';
import { before, test } from 'node:test';
import { MAX_PHOTOS } from '@/jobs/batch';
import { LANGUAGES } from '@/types/settings';
import { ROOT, runExpo } from '../../../dev/expoCli';

const GRANTED = ['READ_EXTERNAL_STORAGE', 'VIBRATE', 'WRITE_EXTERNAL_STORAGE'];

let config, manifest, infoPlist;

before(async () => {
  config = JSON.parse(await runExpo(['config', '--type', 'introspect', '--json']));
  ({ manifest } = config._internal.modResults.android.manifest);
  ({ infoPlist } = config._internal.modResults.ios);
});

const nameOf = ({ $ }) => $['android:name'].split('.').pop();
const isStruckOut = ({ $ }) => $['tools:node'] === 'remove';

function permissionsOfLibraries() {
  const modules = join(ROOT, 'node_modules');
  return readdirSync(modules)
    .map(name => join(modules, name, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .flatMap(file => [...readFileSync(file, 'utf8').matchAll(/android\.permission\.(\w+)/g)])
    .map(([, name]) => name);
}

test('Android asks only to vibrate, and for storage up to Android 12', () => {
  const asked = manifest['uses-permission'].filter(permission => !isStruckOut(permission));
  assert.deepEqual(asked.map(nameOf).sort(), GRANTED);
  for (const storage of asked.filter(permission => nameOf(permission) !== 'VIBRATE')) {
    assert.equal(storage.$['android:maxSdkVersion'], '32');
  }
});

test('no library can add the network, the camera or any other permission when manifests merge', () => {
  const struckOut = manifest['uses-permission'].filter(isStruckOut).map(nameOf);
  const fromLibraries = permissionsOfLibraries();
  assert.ok(fromLibraries.includes('INTERNET') && fromLibraries.includes('CAMERA'));
  const broad = ['IMAGES', 'VIDEO', 'AUDIO'].map(kind => `READ_MEDIA_${kind}`);
  for (const name of [...fromLibraries, ...broad, 'RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW']) {
    assert.ok(struckOut.includes(name) || GRANTED.includes(name), name);
  }
});

test('Android backs nothing up', () => {
  const [{ $: application }] = manifest.application;
  assert.equal(application['android:allowBackup'], 'false');
  assert.equal(application['android:dataExtractionRules'], '@xml/data_extraction_rules');
});

test('iOS asks only for photos, in each language, and opens its folder to no other app', () => {
  // A build phase of expo-dev-client takes its local network text out of a release.
  const keys = Object.keys(infoPlist).filter(key => /(?<!LocalNetwork)UsageDescription$/.test(key));
  assert.deepEqual(keys.sort(), [
    'NSPhotoLibraryAddUsageDescription',
    'NSPhotoLibraryUsageDescription'
  ]);
  for (const key of keys) {
    const texts = LANGUAGES.map(language => config.locales[language].ios[key]);
    assert.equal(infoPlist[key], texts[0]);
    assert.equal(new Set(texts.filter(Boolean)).size, LANGUAGES.length);
  }
  assert.equal(infoPlist.UIFileSharingEnabled, undefined);
});

test('the app never looks for an update', () => {
  assert.equal(config.updates.enabled, false);
  assert.ok(!existsSync(join(ROOT, 'node_modules/expo-updates')));
});

test('other apps can share one image or a whole batch', () => {
  const filters = manifest.application[0].activity[0]['intent-filter'];
  const forImages = filters.filter(({ data }) => data?.[0].$['android:mimeType'] === 'image/*');
  assert.deepEqual(
    forImages.map(({ action }) => nameOf(action[0])),
    ['SEND', 'SEND_MULTIPLE']
  );
  const [, { ios }] = config.plugins.find(([name]) => name === 'expo-sharing');
  assert.deepEqual(ios.activationRule, { supportsImageWithMaxCount: MAX_PHOTOS });
  assert.equal(infoPlist.ExpoShareIntoAppGroupId, ios.appGroupId);
});
