import { APP_GROUP, disk, system } from './nativeModules';
import { expect, jest, test } from '@jest/globals';
import { Platform } from 'react-native';
import { claimPicked } from '@/platform/claim';
import { files } from '@/platform/files';
import { inbox } from '@/platform/inbox';
import { createPicker } from '@/platform/picker';

const picker = createPicker(claimPicked);
const isIos = Platform.OS === 'ios';
const CACHE = 'file:///app/cache';
const DOCUMENTS = isIos ? 'file:///app/tmp/app.stillseal-Inbox' : 'content://documents';
const SHARES = isIos ? APP_GROUP : 'content://gallery';

function willPick(uri: string) {
  const assets = [{ uri: disk.put(uri, 'photo'), name: 'a.jpg', fileName: 'a.jpg' }];
  system.pick.mockResolvedValue({ canceled: false, assets });
  return uri;
}

function share(uri: string) {
  system.shared.push({ shareType: 'image', value: disk.put(uri, 'photo') });
}

async function claimed(pick) {
  await pick.claim('work/1/original');
  return files.readText('work/1/original');
}

test('the library is asked for the original bytes, and its copy is moved', async () => {
  const uri = willPick(`${CACHE}/ImagePicker/1.jpg`);
  const [pick] = await picker.fromLibrary(100);
  expect(system.pick.mock.calls[0][0]).toMatchObject({
    quality: 1,
    allowsEditing: false,
    preferredAssetRepresentationMode: 'current',
    allowsMultipleSelection: true,
    selectionLimit: 100
  });
  expect(await claimed(pick)).toBe('photo');
  expect(disk.files.has(uri)).toBe(false);
});

test('a denial, a cancel and a failed download each have their own answer', async () => {
  system.requestPermission.mockResolvedValueOnce({ granted: false });
  expect(await picker.fromLibrary(1)).toBe('denied');
  expect(system.pick).not.toHaveBeenCalled();

  system.pick.mockResolvedValue({ canceled: true, assets: null });
  expect([await picker.fromLibrary(1), await picker.zip()]).toEqual([[], null]);

  system.pick.mockRejectedValue(new Error('Cannot load representation'));
  await expect(picker.fromLibrary(1)).rejects.toMatchObject({ code: 'unreadable-file' });
});

test('a document leaves no second copy on iOS, and stays where it was on Android', async () => {
  const uri = willPick(`${DOCUMENTS}/2.jpg`);
  const [pick] = await picker.fromFiles(1);
  expect(system.pick.mock.calls[0][0]).toMatchObject({ copyToCacheDirectory: false });
  expect(await claimed(pick)).toBe('photo');
  expect(disk.files.has(uri)).toBe(!isIos);
});

test('a file that its provider streams does not arrive empty', async () => {
  willPick('content://pipe/3');
  expect(await claimed((await picker.fromFiles(1))[0])).toBe('photo');
});

test('a zip larger than the free space is refused before it is copied', async () => {
  willPick('content://documents/4.zip');
  const zip = await picker.zip();
  disk.free = 4;
  await expect(claimed(zip)).rejects.toMatchObject({ code: 'not-enough-storage' });
  expect(await files.list('')).toEqual([]);

  disk.free = null;
  expect(await claimed(zip)).toBe('photo');
});

test('a sweep takes the libraries’ copies, and a pick only once it has been turned down', async () => {
  for (const folder of ['ImagePicker', 'DocumentPicker', 'ImageManipulator', 'Print', 'SharedIn']) {
    disk.put(`${CACHE}/${folder}/old`, 'copy');
  }
  if (isIos) [DOCUMENTS, APP_GROUP].forEach(folder => disk.put(`${folder}/old`, 'copy'));
  const font = disk.put(`${CACHE}/font.ttf`, 'not ours');
  const fresh = willPick(`${CACHE}/ImagePicker/5.jpg`);
  await picker.fromLibrary(1);
  await files.sweepCaches();
  expect([...disk.files.keys()]).toEqual([font, fresh]);

  const later = jest.spyOn(Date, 'now').mockReturnValue(new Date().getTime() + 120_000);
  await files.sweepCaches();
  later.mockRestore();
  expect([...disk.files.keys()]).toEqual([font]);
});

test('shared photos come once, by name, and outlast a sweep before and after', async () => {
  share(`${SHARES}/1/%C3%A9t%C3%A9.jpg`);
  share(`${SHARES}/2/%C3%A9t%C3%A9.jpg`);
  await files.sweepCaches();
  const picks = await inbox.take();
  await files.sweepCaches();
  expect(picks.map(pick => pick.name)).toEqual(['été.jpg', 'été.jpg']);
  for (const pick of picks) expect(await claimed(pick)).toBe('photo');
  expect(await inbox.take()).toEqual([]);
});

test('shared text and web addresses are never opened', async () => {
  system.shared = [
    { shareType: 'url', value: 'https://example.com/a.jpg' },
    { shareType: 'image', value: 'https://example.com/a.jpg' },
    { shareType: 'text', value: disk.put('file:///elsewhere/a.jpg', 'photo') }
  ];
  expect(await inbox.take()).toEqual([]);
});

test('one shared file that has gone does not cost the others', async () => {
  system.shared.push({ shareType: 'image', value: `${SHARES}/gone.jpg` });
  share(`${SHARES}/here.jpg`);
  const [gone, here] = await inbox.take();
  await expect(claimed(gone)).rejects.toThrow();
  expect(await claimed(here)).toBe('photo');
});

if (!isIos) {
  test('a file that another app shares by its path is left where it is', async () => {
    share('file:///sdcard/DCIM/a.jpg');
    expect(await claimed((await inbox.take())[0])).toBe('photo');
    expect(disk.files.has('file:///sdcard/DCIM/a.jpg')).toBe(true);
  });

  test('a pick made before Android ended the app arrives in the inbox', async () => {
    const assets = [{ uri: disk.put(`${CACHE}/ImagePicker/6.jpg`, 'photo') }];
    system.pendingPick.mockResolvedValueOnce({ canceled: false, assets });
    const [pick] = await inbox.take();
    expect([pick.name, pick.source, await claimed(pick)]).toEqual(['6.jpg', 'library', 'photo']);
  });
}
