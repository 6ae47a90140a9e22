import { applicationId } from 'expo-application';
import { Directory, Paths } from 'expo-file-system';
import type { File } from 'expo-file-system';
import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { Platform } from 'react-native';
import { entriesOf } from './privateFolder';

/** Where files from the iOS share extension wait to be claimed. */
export const SHARED_IN = 'SharedIn';

const CACHES = ['ImagePicker', 'DocumentPicker', 'ImageManipulator', 'Print', SHARED_IN];

/** The app claims a pick at once, so one that has waited this long was turned down. */
const SPARED_MS = 60_000;

/** By name, because iOS spells one folder both `/var/…` and `/private/var/…`. */
const sparedUntil = new Map<string, number>();

/** Keeps a sweep off a pick that is about to be claimed. */
export function spare(pick: File): void {
  sparedUntil.set(pick.name, Date.now() + SPARED_MS);
}

function cacheFolders(): Directory[] {
  const folders = CACHES.map(name => new Directory(Paths.cache, name));
  if (Platform.OS !== 'ios') return folders;
  const documentPickerInbox = `tmp/${applicationId}-Inbox`;
  return [...folders, new Directory(Paths.document.parentDirectory, documentPickerInbox)];
}

export async function sweepCaches(): Promise<void> {
  for (const entry of cacheFolders().flatMap(entriesOf)) {
    if ((sparedUntil.get(entry.name) ?? 0) < Date.now()) entry.delete();
  }
  // This deletes the share extension's copies, so not while a share is waiting to be taken.
  if (getSharedPayloads().length === 0) clearSharedPayloads();
}
