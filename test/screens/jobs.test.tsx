import { act, fireEvent } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';
import { createFakeServices, fakePick } from '../support/fakes/services';
import { cameraFile, SCENE, SMALL_SCENE } from '../support/jobs/photos';
import { control, launch, see, tap, type } from './app';

test('Clean shows the location, runs once on a double tap, and shares a neutral file', async () => {
  const app = await launch();
  const haptic = jest.spyOn(app.shell, 'tapLightly');
  await app.pick('Clean metadata', await cameraFile(SMALL_SCENE));
  await see('12.3456° N, 7.8900° E');
  const clean = await control('Clean');
  await act(async () => [clean, clean].forEach(button => fireEvent.press(button)));
  await see('No metadata left');
  await tap('Save to Photos');
  await see('Saved to Photos');

  expect(await app.records()).toHaveLength(1);
  expect(app.sent.saved.map(({ name }) => name)).toEqual([
    expect.stringMatching(/^photo-[0-9a-f]{8}\.jpg$/)
  ]);
  expect(haptic).toHaveBeenCalledTimes(1);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Your clean copy is ready'
  );
});

test('Protect keeps the screen awake, and its output verifies and exports', async () => {
  const app = await launch();
  await app.pick('Protect', await cameraFile(SCENE));
  await type('Owner text', 'Studio A');
  const letSleep = jest.fn();
  const stayAwake = jest.spyOn(app.shell, 'stayAwake').mockReturnValue(letSleep);
  await tap('Run');
  await control('Progress', 'progressbar');
  expect([stayAwake.mock.calls.length, letSleep.mock.calls.length]).toEqual([1, 0]);
  await see('Your photo is protected');
  expect(letSleep).toHaveBeenCalledTimes(1);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Adding the watermark…');

  const [record] = await app.records();
  await tap('Back');
  await app.pick('Verify', await app.files.read(record.outputPath));
  await see('Exact match');
  await see(/not a legal certification service/);

  await tap(/IMG_0\.jpg/);
  await tap('Export report');
  await tap('Export PDF');
  await tap('Details', 'tab');
  await see('Exported reports');
  expect(app.sent.printed).toEqual([expect.stringContaining('Studio A')]);
});

test('a denied library offers Files, and a denied save offers Settings', async () => {
  const app = await launch(createFakeServices({ saver: { save: async () => 'denied' } }));
  const openSettings = jest.spyOn(app.shell, 'openSystemSettings');
  app.picker.fromLibrary = async () => 'denied';
  app.picker.fromFiles = async () => [
    fakePick(app.files, 'scan.jpg', await cameraFile(SMALL_SCENE))
  ];
  await tap('Clean metadata');
  await tap('Photo library');
  await see('Stillseal cannot open your photo library');
  await tap('Files');
  await tap('Clean');
  await tap('Save to Photos');
  await tap('Open Settings');

  expect(openSettings).toHaveBeenCalledTimes(1);
  expect(await app.records()).toMatchObject([{ status: 'done', sourceKind: 'files' }]);
});

test('photos shared before launch outlast the sweep, and Save all saves each once', async () => {
  const services = createFakeServices();
  const bytes = await cameraFile(SMALL_SCENE);
  const waiting = ['a.jpg', 'b.jpg'].map(name => fakePick(services.files, name, bytes));
  services.inbox.take = async () => waiting.splice(0);
  const app = await launch(services);
  await see('2 photos received');
  await tap('Clean metadata');
  await see('2 of 2 hold a location');
  await tap('Clean 2 photos');
  for (let taps = 0; taps < 2; taps++) {
    await tap('Save all');
    await see('2 photos saved to Photos');
  }
  expect(app.sent.saved).toHaveLength(2);
});
