import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import type { ErrorBoundaryProps } from 'expo-router';
import { useCallback, useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { ProblemPage } from '@/components/States';
import { ArchiveProvider } from '@/contexts/ArchiveContext';
import { DisplayProvider, themed, useWords } from '@/contexts/DisplayContext';
import { collectInbox, JobProvider } from '@/contexts/JobContext';
import { PreferencesProvider } from '@/contexts/PreferencesContext';
import { useServices } from '@/contexts/ServicesContext';
import { useLoaded } from '@/contexts/useLoaded';
import { recover } from '@/jobs/housekeeping';
import { toProblem } from '@/types/problem';
import RootStack from './RootStack';

/** Keeps the splash screen up until the archive is recovered and the settings are known. */
export default function Launch(): ReactElement | null {
  const services = useServices();
  const [iconsLoaded, iconsFailed] = useFonts(Ionicons.font);
  const { value: loaded, problem } = useLoaded(
    useCallback(async () => {
      // Recovery sweeps the caches, so a file that waits in one is claimed first.
      const waiting = await collectInbox(services);
      await recover(services, waiting?.intakes ?? []);
      return {
        waiting,
        settings: await services.settings.load(),
        listing: await services.archive.list()
      };
    }, [services])
  );
  const ready = iconsLoaded || iconsFailed ? loaded : undefined;

  useEffect(() => {
    if (ready) services.shell.reveal();
  }, [ready, services]);

  if (problem) throw problem;
  return ready ? (
    <PreferencesProvider initial={ready.settings}>
      <ArchiveProvider initial={ready.listing}>
        <JobProvider>
          <RootStack waiting={ready.waiting} />
        </JobProvider>
      </ArchiveProvider>
    </PreferencesProvider>
  ) : null;
}

/** Stands in for the whole app when it could not start or draw. Trying again launches it anew. */
export function ErrorBoundary(props: ErrorBoundaryProps): ReactElement {
  const { shell } = useServices();
  useEffect(() => shell.reveal(), [shell]);
  return (
    <DisplayProvider>
      <Failure {...props} />
    </DisplayProvider>
  );
}

function Failure({ error, retry }: ErrorBoundaryProps): ReactElement {
  return (
    <View style={useStyles().page}>
      <ProblemPage problem={toProblem(error)}>
        <Button label={useWords().common.retry} onPress={() => void retry()} />
      </ProblemPage>
    </View>
  );
}

const useStyles = themed(palette => ({ page: { flex: 1, backgroundColor: palette.page } }));
