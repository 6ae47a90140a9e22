import { createContext, useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { Problem } from '@/types/problem';
import type { ArchiveEntry } from '@/types/record';
import type { ArchiveListing } from '@/types/services';
import { useServices } from './ServicesContext';
import { useLoaded, type Loaded } from './useLoaded';
import { useProvided } from './useProvided';

type Changing = <T>(work: Promise<T>) => Promise<T>;

/** A new object after every change, also one that leaves the listing as it was. */
const SnapshotContext = createContext<{ listing: ArchiveListing } | null>(null);
const ChangingContext = createContext<Changing | null>(null);

interface Props {
  initial: ArchiveListing;
  children: ReactNode;
}

export function ArchiveProvider({ initial, children }: Props): ReactElement {
  const { archive } = useServices();
  const [snapshot, setSnapshot] = useState({ listing: initial });
  const changing = useCallback<Changing>(
    work => work.finally(async () => setSnapshot({ listing: await archive.list() })),
    [archive]
  );
  return (
    <ChangingContext value={changing}>
      <SnapshotContext value={snapshot}>{children}</SnapshotContext>
    </ChangingContext>
  );
}

export const useListing = (): ArchiveListing => useProvided(SnapshotContext).listing;

/** Wraps work that writes to the archive, so that every screen shows the outcome, failed or not. */
export const useChanging = (): Changing => useProvided(ChangingContext);

export function useEntry(id: string): Loaded<ArchiveEntry> {
  const { archive } = useServices();
  const changing = useChanging();
  const snapshot = useProvided(SnapshotContext);
  return useLoaded(
    useCallback(async () => {
      try {
        const entry = await archive.get(id);
        if (!entry) throw new Problem('record-missing');
        return entry;
      } catch (error) {
        // Reading is how the store finds out that a listed record is damaged or gone.
        if ((await archive.list()) !== snapshot.listing) await changing(Promise.resolve());
        throw error;
      }
    }, [archive, changing, id, snapshot])
  );
}
