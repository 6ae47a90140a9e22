import { createSettingsStore } from '@/archive/settingsStore';
import type { SourceKind } from '@/types/record';
import type { Files, PickedFile, Services } from '@/types/services';
import { createNodeCodec } from '../../../dev/node/codec';
import { hasher, random } from '../../../dev/node/crypto';
import { createMemoryArchive } from './memoryArchive';
import { createMemoryFiles, type MemoryFiles } from './memoryFiles';
import { createMemoryStorage } from './memoryStorage';

interface SentFile {
  name: string;
  bytes: Uint8Array;
  mimeType?: string;
}

/** What left the app, oldest first. */
interface Sent {
  shared: SentFile[];
  saved: SentFile[];
  printed: string[];
  copied: string[];
}

type FakeServices<Disk extends Files = MemoryFiles> = Services & { files: Disk; sent: Sent };

/** A file that the user chose, for a fake picker or inbox to give. */
export function fakePick(
  files: Files,
  name: string,
  bytes: Uint8Array,
  source: SourceKind = 'files'
): PickedFile {
  return { name, source, claim: path => files.write(path, bytes) };
}

/** Services whose pickers give nothing, whose saver is allowed, and whose "PDF" is the page. */
export function createFakeServices<Disk extends Files = MemoryFiles>(
  overrides: Partial<Services> & { files?: Disk } = {}
): FakeServices<Disk> {
  const files = overrides.files ?? (createMemoryFiles() as Files as Disk);
  const sent: Sent = { shared: [], saved: [], printed: [], copied: [] };
  const fileAt = async (path: string) => ({
    name: path.slice(path.lastIndexOf('/') + 1),
    bytes: await files.read(path)
  });

  return {
    sent,
    hasher,
    random,
    codec: createNodeCodec(files),
    archive: createMemoryArchive(files),
    settings: createSettingsStore(createMemoryStorage(), overrides.random ?? random),
    picker: { fromLibrary: async () => [], fromFiles: async () => [], zip: async () => null },
    inbox: { take: async () => [], watch: () => () => {} },
    saver: {
      async save(path) {
        sent.saved.push(await fileAt(path));
        return 'granted';
      }
    },
    sharer: {
      async share(path, mimeType) {
        sent.shared.push({ ...(await fileAt(path)), mimeType });
      }
    },
    printer: {
      async print(html, path) {
        sent.printed.push(html);
        await files.write(path, html);
      }
    },
    device: { model: 'Test Phone', osName: 'TestOS', osVersion: '1.0' },
    shell: {
      appVersion: '1.0.0',
      languages: () => ['en'],
      copyText: async text => void sent.copied.push(text),
      tapLightly() {},
      stayAwake: () => () => {},
      async openSystemSettings() {},
      reveal() {}
    },
    ...overrides,
    files
  };
}
