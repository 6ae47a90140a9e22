import { createPicker } from '@/platform/picker';
import type { Claimer } from '@/platform/picker';
import type { Inbox, PickedFile, Picker } from '@/types/services';
import { isOn } from './device';
import { store } from './files';

const claimFile: Claimer = ({ uri, file }) => {
  URL.revokeObjectURL(uri);
  if (!file) throw new Error('The picker gave no file');
  return path => store(path, file);
};

/**
 * A browser types a file by its name, and some systems know no type for HEIC. The library picker
 * refuses a whole pick over one such file, so all pass as images and the app goes by their bytes.
 */
function passAsImages({ target }: Event): void {
  if (!(target instanceof HTMLInputElement) || !target.accept.includes('image/*')) return;
  const typed = new DataTransfer();
  for (const file of target.files ?? []) {
    typed.items.add(new File([file], file.name, { type: 'image/unknown' }));
  }
  target.files = typed.files;
}

export function createBrowserPicker(): Picker {
  addEventListener('change', passAsImages, { capture: true });
  const picker = createPicker(claimFile);
  return {
    ...picker,
    fromLibrary: async limit => (isOn('deny-read') ? 'denied' : picker.fromLibrary(limit))
  };
}

/** Dropping files anywhere on the page stands in for sharing them from another app. */
export function createDropInbox(): Inbox {
  const waiting: PickedFile[] = [];
  const watchers = new Set<() => void>();

  addEventListener('dragover', event => {
    if (event.dataTransfer?.types.includes('Files')) event.preventDefault();
  });
  addEventListener('drop', event => {
    if (!event.dataTransfer?.files.length) return;
    event.preventDefault();
    for (const file of event.dataTransfer.files) {
      waiting.push({ name: file.name, source: 'files', claim: path => store(path, file) });
    }
    watchers.forEach(onArrival => onArrival());
  });

  return {
    take: async () => waiting.splice(0),
    watch(onArrival) {
      watchers.add(onArrival);
      return () => watchers.delete(onArrival);
    }
  };
}
