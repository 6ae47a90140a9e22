import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues
} from 'react-hook-form';
import { TextInput, View, type TextInputProps } from 'react-native';
import { themed, useScheme, useWords } from '@/contexts/DisplayContext';
import { radius, space } from '@/theme';
import { countCharacters } from '@/types/options';
import { isProblemCode } from '@/types/problem';
import { AppText } from './AppText';
import { useAnnouncement } from './useAnnouncement';

interface Props<Form extends FieldValues> extends TextInputProps {
  control: Control<Form>;
  name: FieldPathByValue<Form, string>;
  label: string;
  hint?: string;
  /** Shown as a count. Longer text is refused by the form's rules, never cut. */
  limit?: number;
}

export function TextField<Form extends FieldValues>({
  control,
  name,
  label,
  hint,
  limit,
  ...input
}: Props<Form>): ReactElement {
  const styles = useStyles();
  const { problems } = useWords();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState
  } = useController({ control, name });
  const text = String(value);
  const broken = fieldState.error?.message;
  const error = isProblemCode(broken)
    ? `${problems[broken].title}. ${problems[broken].advice}`
    : broken;
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      <View style={styles.heading}>
        <AppText kind="smallStrong">{label}</AppText>
        {limit ? (
          <AppText
            kind="label"
            ink={countCharacters(text) > limit ? 'danger' : 'muted'}
            style={styles.count}
          >
            {`${countCharacters(text)}/${limit}`}
          </AppText>
        ) : null}
      </View>
      <TextInput
        ref={ref}
        aria-label={label}
        accessibilityHint={error ?? hint}
        value={text}
        onChangeText={onChange}
        onBlur={onBlur}
        keyboardAppearance={useScheme()}
        style={[styles.input, input.multiline && styles.tall, !!error && styles.wrong]}
        {...input}
      />
      {(error ?? hint) ? (
        <AppText kind="small" ink={error ? 'danger' : 'muted'} role={error ? 'alert' : undefined}>
          {error ?? hint}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = themed(palette => ({
  field: { gap: space.sm },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm
  },
  count: { flexShrink: 0 },
  input: {
    minHeight: 50,
    padding: space.md,
    borderWidth: 1,
    borderRadius: radius.row,
    borderColor: palette.outline,
    fontSize: 16,
    color: palette.text,
    backgroundColor: palette.card
  },
  tall: { minHeight: 96, maxHeight: 150, textAlignVertical: 'top' },
  wrong: { borderColor: palette.danger }
}));
