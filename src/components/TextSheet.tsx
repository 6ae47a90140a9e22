import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod/mini';
import { useWords } from '@/contexts/DisplayContext';
import { useAction } from '@/contexts/useAction';
import { Button } from './Button';
import { DiscardAnswers } from './DiscardQuestion';
import { Notice, ProblemNotice } from './Notice';
import { Sheet } from './Sheet';
import { TextField } from './TextField';

interface Props {
  title: string;
  label: string;
  initial: string;
  rules: z.ZodMiniString<string>;
  limit: number;
  multiline?: boolean;
  onSave(text: string): Promise<unknown>;
  onClose(): void;
}

/** Edits one piece of text. A failed save keeps it, and closing asks before losing it. */
export function TextSheet({
  title,
  initial,
  rules,
  onSave,
  onClose,
  ...field
}: Props): ReactElement {
  const { common } = useWords();
  const { attempt, busy, problem } = useAction();
  const [asking, setAsking] = useState(false);
  const {
    control,
    handleSubmit,
    formState: { isDirty }
  } = useForm({
    mode: 'onChange',
    resolver: zodResolver(z.object({ text: rules })),
    defaultValues: { text: initial }
  });
  const save = (): void =>
    void handleSubmit(({ text }) => attempt(() => onSave(text).then(onClose)))();
  const footer = asking ? (
    <>
      <Notice tone="caution" title={common.discard} />
      <DiscardAnswers onKeep={() => setAsking(false)} onDiscard={onClose} />
    </>
  ) : (
    <Button label={common.save} busy={busy} onPress={save} />
  );
  return (
    <Sheet title={title} footer={footer} onClose={isDirty ? () => setAsking(true) : onClose}>
      <TextField
        control={control}
        name="text"
        autoFocus
        onSubmitEditing={field.multiline ? undefined : save}
        {...field}
      />
      <ProblemNotice problem={problem} />
    </Sheet>
  );
}
