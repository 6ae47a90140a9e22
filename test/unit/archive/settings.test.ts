import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { createSettingsStore } from '@/archive/settingsStore';
import { settingsSchema } from '@/types/settings';
import { random } from '../../../dev/node/crypto';
import { createMemoryStorage } from '../../support/fakes/memoryStorage';

const DEFAULTS = {
  defaultOwner: '',
  defaultFormat: 'png',
  language: 'system',
  appearance: 'system'
};
const CHOSEN = {
  defaultOwner: 'Studio A',
  defaultFormat: 'jpeg',
  language: 'fr',
  appearance: 'dark'
};

async function used() {
  const storage = createMemoryStorage();
  const store = createSettingsStore(storage, random);
  const settings = await store.change(CHOSEN);
  return { storage, store, settings, relaunch: () => createSettingsStore(storage, random).load() };
}

test('the first launch makes one salt, even when asked twice at once', async () => {
  const storage = createMemoryStorage();
  const store = createSettingsStore(storage, random);
  const [{ installSalt, ...preferences }, again] = await Promise.all([store.load(), store.load()]);
  assert.match(installSalt, /^[0-9a-f]{32}$/);
  assert.deepEqual(preferences, DEFAULTS);
  assert.equal(again.installSalt, installSalt);
  assert.deepEqual(await createSettingsStore(storage, random).load(), again);
});

test('two quick changes both last', async () => {
  const { store, settings, relaunch } = await used();
  await Promise.all([
    store.change({ language: 'en' }),
    store.change({ defaultOwner: ' Ze\u0301 ' })
  ]);
  assert.deepEqual(await relaunch(), { ...settings, language: 'en', defaultOwner: 'Zé' });
});

test('one bad field costs neither the salt nor the other fields', async () => {
  const { storage, settings, relaunch } = await used();
  const field = fc.constantFrom('version', ...Object.keys(CHOSEN));
  const property = fc.asyncProperty(field, fc.jsonValue(), async (name, value) => {
    storage.items['stillseal.preferences'] = JSON.stringify({ ...CHOSEN, [name]: value });
    const loaded = settingsSchema.parse(await relaunch());
    assert.deepEqual({ ...loaded, [name]: null }, { ...settings, [name]: null });
  });
  await fc.assert(property, { seed: 1, numRuns: 200 });
});

test('garbled preferences keep the salt, and a garbled salt keeps the preferences', async () => {
  const one = await used();
  one.storage.items['stillseal.preferences'] = '{"version":1,"defa';
  assert.deepEqual(await one.relaunch(), { ...one.settings, ...DEFAULTS });

  const other = await used();
  other.storage.items['stillseal.installSalt'] = 'garbled';
  const { installSalt, ...preferences } = await other.relaunch();
  assert.match(installSalt, /^[0-9a-f]{32}$/);
  assert.deepEqual(preferences, CHOSEN);
});

test('a failed read is not taken for a first launch', async t => {
  const { storage, settings, relaunch } = await used();
  t.mock.method(storage, 'getItem', () => Promise.reject(new Error('locked')), { times: 2 });
  await assert.rejects(relaunch());
  assert.deepEqual(await relaunch(), settings);
});

test('a change that is refused or fails says why, and changes nothing', async t => {
  const { storage, store, settings } = await used();
  await assert.rejects(store.change({ defaultOwner: 'a'.repeat(65) }), { code: 'owner-too-long' });
  t.mock.method(storage, 'setItem', () => Promise.reject(new Error('full')));
  await assert.rejects(store.change({ language: 'en' }), { code: 'not-enough-storage' });
  assert.deepEqual(await store.load(), settings);
});
