import { act, fireEvent, screen } from 'expo-router/testing-library';
import { redirectSystemPath } from '@/app/+native-intent';
import { Problem } from '@/types/problem';
import { sampleEntry, sampleId, storeEntries, unfinishedEntry } from '../support/fakes/entries';
import { createFakeServices } from '../support/fakes/services';
import { control, launch, openTab, see, tap, type } from './app';

async function withRecords(count: number) {
  const services = createFakeServices();
  await storeEntries(
    services,
    Array.from({ length: count }, (_, n) => sampleEntry(n + 1))
  );
  return services;
}

test('Home counts finished records, and launch fails the one that was cut short', async () => {
  const services = await withRecords(2);
  await storeEntries(services, [unfinishedEntry(3, 'processing')]);
  const app = await launch(services);
  await see('2 records');
  expect((await app.records()).map(({ status }) => status)).toEqual(['failed', 'done', 'done']);
});

test('the Archive draws only the first rows of many, and search reaches the last', async () => {
  await launch(await withRecords(300));
  await openTab('Archive');
  await see('300 records');
  expect((await see(/^IMG_/)).length).toBeLessThan(40);
  await type('Search the archive', 'img_0001');
  await see('IMG_0001.jpg');
  expect(screen.queryByText('IMG_0300.jpg')).toBeNull();
});

test('a screen reader deletes a record without swiping, after a confirmation', async () => {
  const app = await launch(await withRecords(1));
  await openTab('Archive');
  const haptic = jest.spyOn(app.shell, 'tapLightly');
  const row = await control(/^IMG_0001\.jpg/);
  await act(async () =>
    fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } })
  );
  await see('Delete this record?');
  expect(await app.records()).toHaveLength(1);
  await tap('Delete');
  await see('Your archive is empty');
  expect(haptic).toHaveBeenCalledTimes(1);
});

test('a note that cannot be saved stays in its field', async () => {
  const app = await launch(await withRecords(1));
  await tap('IMG_0001.jpg');
  jest.spyOn(app.archive, 'update').mockRejectedValueOnce(new Problem('not-enough-storage'));
  await tap('Edit note');
  await type('Note', 'For the brochure');
  await tap('Save');
  await see('Not enough storage');
  await tap('Save');
  await see('For the brochure');
  expect(await app.records()).toMatchObject([{ note: 'For the brochure' }]);
});

test('the first language of the phone that the app speaks is used, until another is chosen', async () => {
  const services = createFakeServices();
  services.shell.languages = () => ['de', 'fr', 'en'];
  const app = await launch(services);
  await openTab('Réglages');
  await see('Propriétaire par défaut');
  await tap('English', 'radio');
  await tap('About');
  await see('Version 1.0.0');
  expect(await app.settings.load()).toMatchObject({ language: 'en' });
});

test('a launch that fails says so, and can be tried again', async () => {
  const services = createFakeServices();
  const reported = jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(services.settings, 'load').mockRejectedValueOnce(new Problem('not-enough-storage'));
  await launch(services);
  await see('Not enough storage');
  reported.mockRestore();
  await tap('Try again');
  expect(await see('No protected images yet')).toHaveLength(1);
});

test('a link from another app cannot choose a screen', () => {
  const path = `stillseal://record/${sampleId(1)}`;
  expect([true, false].map(initial => redirectSystemPath({ path, initial }))).toEqual(['/', null]);
});
