import { disk, system } from './nativeModules';
import { expect, test } from '@jest/globals';
import { files, manipulatorOutput } from '@/platform/files';
import { printer } from '@/platform/printer';
import { saver } from '@/platform/saver';
import { sharer } from '@/platform/sharer';

const ROOT = 'file:///app/documents/stillseal';

test('nothing is written until the private folder is out of backups', async () => {
  system.excludeFromBackup.mockImplementationOnce(() => {
    throw new Error('refused');
  });
  await expect(files.write('archive/a', 'one')).rejects.toThrow('refused');
  expect(disk.files.size).toBe(0);

  await files.write('archive/a', 'one');
  expect(system.excludeFromBackup.mock.calls).toEqual([[ROOT], [ROOT]]);
});

test('removing everything keeps the folder that carries the backup flag', async () => {
  await files.write('archive/records/a', 'one');
  await files.remove('');
  expect(await files.list('')).toEqual([]);
  expect(disk.folders).toContain(ROOT);
});

test('a move and a copy make their folders and replace their targets', async () => {
  await files.write('a', 'new');
  await files.write('b/c', 'old');
  await files.copy('a', 'b/c');
  await files.move('a', 'd/e/f');
  await files.move('d/e/f', 'b/c');
  expect([await files.readText('b/c'), await files.size('a')]).toEqual(['new', null]);
});

test('a missing path lists and removes quietly, and fails to read', async () => {
  await files.remove('absent');
  expect(await files.list('absent')).toEqual([]);
  await expect(files.read('absent')).rejects.toThrow();
  await expect(files.readRange('absent', 0, 1)).rejects.toThrow();
});

test('appended bytes read back by range', async () => {
  await files.append('work/a', Uint8Array.of(1, 2));
  await files.append('work/a', Uint8Array.of(3));
  expect([...(await files.readRange('work/a', 1, 9))]).toEqual([2, 3]);
});

test('a full disk fails a write and an append, and leaves no handle open', async () => {
  disk.free = 2;
  await expect(files.write('a', new Uint8Array(3))).rejects.toThrow();
  await expect(files.append('b', new Uint8Array(3))).rejects.toThrow();
  expect(disk.openHandles).toBe(0);
});

test('what the manipulator saved is gone once it is read', async () => {
  const bytes = await manipulatorOutput.take(
    disk.put('file:///app/cache/ImageManipulator/1', 'px')
  );
  expect([bytes.length, disk.files.size]).toEqual([2, 0]);
});

test('two reports print one after the other, and leave no copy in the cache', async () => {
  system.print.mockImplementation(async ({ html }) => ({
    uri: disk.put('file:///app/cache/Print/same.pdf', html)
  }));
  await Promise.all([printer.print('one', 'out/1.pdf'), printer.print('two', 'out/2.pdf')]);
  expect([...disk.files].map(String)).toEqual([`${ROOT}/out/1.pdf,one`, `${ROOT}/out/2.pdf,two`]);
});

test('saving asks only to add, and adds nothing when that is denied', async () => {
  system.requestPermission.mockResolvedValueOnce({ granted: false });
  expect([await saver.save('a.jpg'), await saver.save('b.jpg')]).toEqual(['denied', 'granted']);
  expect(system.requestPermission).toHaveBeenCalledWith(true);
  expect(system.save.mock.calls).toEqual([[`${ROOT}/b.jpg`]]);
});

test('the share sheet gets the file and its type', async () => {
  await sharer.share('out/1.pdf', 'application/pdf');
  expect(system.share).toHaveBeenCalledWith(`${ROOT}/out/1.pdf`, { mimeType: 'application/pdf' });
});
