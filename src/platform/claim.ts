import { File, Paths } from 'expo-file-system';
import { Problem } from '@/types/problem';
import type { PickedFile } from '@/types/services';
import { spare } from './caches';
import type { Claimer } from './picker';
import { targetAt } from './privateFolder';

/** For a copy that was made for this app. */
export function claimByMoving(source: File): PickedFile['claim'] {
  spare(source);
  return async path => source.move(targetAt(path), { overwrite: true });
}

/** For a file that belongs to the user or to another app: a move would delete it. */
export function claimByCopying(source: File): PickedFile['claim'] {
  return async path => {
    if (source.size > (Paths.availableDiskSpace ?? Infinity)) {
      throw new Problem('not-enough-storage');
    }
    const target = targetAt(path);
    await source.copy(target, { overwrite: true });
    // Android takes a provider that streams through a pipe for an empty file, and copies nothing.
    if (target.size === 0) target.write(await source.bytes());
  };
}

/** A picker gives `file:` for its own copy, and `content:` for an original on Android. */
export const claimPicked: Claimer = ({ uri }) =>
  (uri.startsWith('file:') ? claimByMoving : claimByCopying)(new File(uri));
