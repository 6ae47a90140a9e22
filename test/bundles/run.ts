import assert from 'node:assert/strict';
import { before, test } from 'node:test';
import licences from '../../assets/licences.json';
import { exportBundles } from './export';
import type { Bundle } from './export';

const SHIPPED_FOLDERS = /^(index\.ts$|src\/|modules\/|assets\/)/;
/** Modules that Metro makes up itself. */
const GENERATED = /^(\0|__prelude__$|require-)/;

const packageOf = (source: string) => /.*node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(source)?.[1];

let bundles: Bundle[];

before(async () => {
  bundles = await exportBundles();
});

test('each phone bundle compiles, with the app and its adapters in it', t => {
  for (const { platform, kind, bytes, sources } of bundles) {
    t.diagnostic(
      `${platform}: ${(bytes / 1e6).toFixed(2)} MB of ${kind}, ${sources.length} modules`
    );
    for (const expected of ['index.ts', 'src/app/_layout.tsx', 'src/platform/files.ts']) {
      assert.ok(sources.includes(expected), `${platform} lacks ${expected}`);
    }
  }
});

test('no module comes from dev/, test/ or any other folder that does not ship', () => {
  const own = bundles
    .flatMap(({ sources }) => sources)
    .filter(source => !packageOf(source) && !GENERATED.test(source));
  assert.deepEqual(
    own.filter(source => !SHIPPED_FOLDERS.test(source)),
    []
  );
});

test('every package in a bundle is on the licences screen', () => {
  const listed = new Set(licences.packages.map(({ name }) => name));
  const bundled = new Set(bundles.flatMap(({ sources }) => sources.map(packageOf)));
  assert.deepEqual(
    [...bundled].filter(name => name && !listed.has(name)),
    []
  );
});
