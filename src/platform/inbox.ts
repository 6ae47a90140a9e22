import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { getPendingResultAsync } from 'expo-image-picker';
import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import type { SharePayload } from 'expo-sharing';
import { AppState, Linking, Platform } from 'react-native';
import { toProblem } from '@/types/problem';
import type { SourceKind } from '@/types/record';
import type { Inbox, PickedFile } from '@/types/services';
import { SHARED_IN } from './caches';
import { claimByCopying, claimByMoving, claimPicked } from './claim';
import { libraryPicks } from './picker';

/** Shared text can spell an address too, and a web address must never be opened. */
const isLocalFile = ({ shareType, value }: SharePayload): boolean =>
  shareType !== 'text' && shareType !== 'url' && /^(file|content):/.test(value);

/** A file that arrived but cannot be had. Claiming it tells the user so. */
function lostPick(name: string, source: SourceKind, error: unknown): PickedFile {
  return { name, source, claim: () => Promise.reject(toProblem(error, 'unreadable-file')) };
}

/** Clearing the payloads deletes the share extension's copies, so each moves out first. */
function rescue(copy: File): File {
  const target = new File(Paths.cache, SHARED_IN, randomUUID());
  target.parentDirectory.create({ idempotent: true });
  copy.moveSync(target);
  return target;
}

function sharedPick({ value }: SharePayload): PickedFile {
  try {
    const file = new File(value);
    const { name } = file;
    const claim = Platform.OS === 'ios' ? claimByMoving(rescue(file)) : claimByCopying(file);
    return { name, source: 'files', claim };
  } catch (error) {
    return lostPick(value.slice(value.lastIndexOf('/') + 1), 'files', error);
  }
}

/** Synchronous, so that no new share can arrive between the reading and the clearing. */
function takeShared(): PickedFile[] {
  const payloads = getSharedPayloads();
  const picks = payloads.filter(isLocalFile).map(sharedPick);
  if (payloads.length > 0) clearSharedPayloads();
  return picks;
}

async function takePending(): Promise<PickedFile[]> {
  try {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? libraryPicks(result, claimPicked) : [];
  } catch (error) {
    return [lostPick('', 'library', error)];
  }
}

export const inbox: Inbox = {
  take: async () => [...(await takePending()), ...takeShared()],

  watch(onArrival) {
    const subscriptions = [
      Linking.addEventListener('url', () => onArrival()),
      // A pending pick comes with no link, and iOS may refuse the share extension its link.
      AppState.addEventListener('change', state => {
        if (state === 'active') onArrival();
      })
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }
};
