import { createJsonArchive } from '@/archive/jsonArchive';
import { INDEX } from '@/archive/layout';
import { createSettingsStore } from '@/archive/settingsStore';
import { recover } from '@/jobs/housekeeping';
import type { ArchiveEntry } from '@/types/record';
import { random } from '../../../dev/node/crypto';
import { storeEntries } from './entries';
import type { Fault } from './faults';
import { createMemoryFiles } from './memoryFiles';
import { createMemoryStorage } from './memoryStorage';
import { createFakeServices } from './services';

export type Phone = ReturnType<typeof createPhone>;

/** What outlasts a launch: the disk and the settings. The app on it uses the real stores. */
function createPhone(disk = createMemoryFiles(), storage = createMemoryStorage()) {
  function start(fault?: Fault) {
    const files = fault?.wrap(disk) ?? disk;
    const settings = createSettingsStore(fault?.wrap(storage) ?? storage, random);
    return createFakeServices({ files, settings, archive: createJsonArchive(files) });
  }

  return {
    disk,
    storage,
    /** The app's services, before any recovery. */
    start,
    async relaunch() {
      const services = start();
      await recover(services, []);
      return services;
    },
    clone: () => createPhone(disk.clone(), createMemoryStorage({ ...storage.items })),
    /** What a launch lists, and every file but the index, whose order may differ. */
    async state() {
      const listing = await createJsonArchive(disk.clone()).list();
      const paths = disk.paths().filter(path => !path.startsWith(INDEX));
      const textOf = (path: string) =>
        Buffer.from(disk.contents.get(path) ?? []).toString('latin1');
      return { ...listing, files: Object.fromEntries(paths.map(path => [path, textOf(path)])) };
    }
  };
}

export async function phoneWith(...entries: ArchiveEntry[]) {
  const phone = createPhone();
  const services = phone.start();
  await services.settings.load();
  await storeEntries(services, entries);
  return phone;
}
