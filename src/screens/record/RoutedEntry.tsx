import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';
import { HomeButton, ProblemPage, Spinner } from '@/components/States';
import { useEntry } from '@/contexts/ArchiveContext';
import type { ArchiveEntry } from '@/types/record';

/** Loads the record that the route names, and shows `page` for it. */
export function RoutedEntry({
  page: EntryPage
}: {
  page: ComponentType<{ entry: ArchiveEntry }>;
}): ReactElement {
  const { value, problem } = useEntry(useLocalSearchParams<{ id: string }>().id);
  if (value) return <EntryPage entry={value} />;
  return problem ? (
    <ProblemPage problem={problem}>
      <HomeButton />
    </ProblemPage>
  ) : (
    <Spinner />
  );
}
