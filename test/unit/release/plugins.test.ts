import assert from 'node:assert/strict';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, before, test } from 'node:test';
import { ROOT, runExpo } from '../../../dev/expoCli';

// Introspection skips the plugins that write files, so these tests generate the native projects.

const project = mkdtempSync(join(tmpdir(), 'stillseal-prebuild-'));
const generated = path => readFileSync(join(project, path), 'utf8');

before(async () => {
  for (const name of ['package.json', 'app.config.ts', 'plugins', 'assets']) {
    cpSync(join(ROOT, name), join(project, name), { recursive: true });
  }
  symlinkSync(join(ROOT, 'node_modules'), join(project, 'node_modules'), 'junction');
  await runExpo(['prebuild', project, '--no-install']);
});

after(() => rmSync(project, { recursive: true }));

test('only development builds get the network back', () => {
  const internetIn = variant =>
    /INTERNET" tools:node="(\w+)"/.exec(
      generated(`android/app/src/${variant}/AndroidManifest.xml`)
    )?.[1];
  assert.deepEqual(['main', 'debug', 'debugOptimized'].map(internetIn), [
    'remove',
    'replace',
    'replace'
  ]);
});

test('neither the archive nor the settings go to a cloud backup or a new Android phone', () => {
  const rules = generated('android/app/src/main/res/xml/data_extraction_rules.xml');
  for (const route of ['cloud-backup', 'device-transfer']) {
    const [, section] = rules.split(route);
    for (const domain of ['file', 'database']) {
      assert.ok(section.includes(`<exclude domain="${domain}" path="." />`), `${route} ${domain}`);
    }
  }
});

test('the iOS share sheet names the app', () => {
  const plist = generated('ios/expo-sharing-extension/Info.plist');
  assert.match(plist, /CFBundleDisplayName<\/key>\s*<string>Stillseal</);
});
