import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod/mini';
import { Button } from '@/components/Button';
import { Notice, ProblemNotice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { TextField } from '@/components/TextField';
import { useChanging } from '@/contexts/ArchiveContext';
import { useWords } from '@/contexts/DisplayContext';
import { usePreferences } from '@/contexts/PreferencesContext';
import { useServices } from '@/contexts/ServicesContext';
import { useAction } from '@/contexts/useAction';
import { eraseAll } from '@/jobs/housekeeping';

const CONFIRMATION = 'DELETE';

export function EraseSheet({ onClose }: { onClose(): void }): ReactElement {
  const services = useServices();
  const changing = useChanging();
  const { reload } = usePreferences();
  const { settings, common } = useWords();
  const { attempt, busy, problem } = useAction();
  const [erased, setErased] = useState(false);
  const confirms = z.refine<string>(
    typed => typed.trim() === CONFIRMATION,
    settings.eraseMismatch(CONFIRMATION)
  );
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ typed: z.string().check(confirms) })),
    defaultValues: { typed: '' }
  });

  const erase = handleSubmit(() =>
    attempt(async () => {
      await changing(eraseAll(services)).finally(reload);
      services.shell.tapLightly();
      setErased(true);
    })
  );

  return erased ? (
    <Sheet
      title={settings.erase}
      onClose={onClose}
      footer={<Button label={common.done} onPress={onClose} />}
    >
      <Notice tone="good" title={settings.erased} />
    </Sheet>
  ) : (
    <Sheet
      title={settings.erase}
      advice={settings.eraseAdvice}
      onClose={onClose}
      footer={
        <>
          <TextField
            control={control}
            name="typed"
            label={settings.eraseField(CONFIRMATION)}
            autoCapitalize="characters"
            autoCorrect={false}
          />
          <Button
            kind="danger"
            icon="trash-outline"
            label={settings.eraseAction}
            busy={busy}
            onPress={() => void erase()}
          />
        </>
      }
    >
      <ProblemNotice problem={problem} />
    </Sheet>
  );
}
