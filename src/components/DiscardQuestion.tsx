import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';
import { useWords } from '@/contexts/DisplayContext';
import { Button, ButtonRow } from './Button';
import { Sheet } from './Sheet';

export function DiscardAnswers({
  onKeep,
  onDiscard
}: {
  onKeep(): void;
  onDiscard(): void;
}): ReactElement {
  const { common } = useWords();
  return (
    <ButtonRow>
      <Button grow kind="tinted" label={common.keepEditing} onPress={onKeep} />
      <Button grow kind="danger" label={common.discardAction} onPress={onDiscard} />
    </ButtonRow>
  );
}

/** Asks before Back takes away a screen that holds typed text. */
export function DiscardQuestion({ typed }: { typed: boolean }): ReactElement | null {
  const { common } = useWords();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(typed, ({ data }) => setLeaving(data.action));
  if (!leaving) return null;
  const stay = (): void => setLeaving(undefined);
  return (
    <Sheet title={common.discard} advice={common.discardAdvice} onClose={stay}>
      <DiscardAnswers onKeep={stay} onDiscard={() => navigation.dispatch(leaving)} />
    </Sheet>
  );
}
