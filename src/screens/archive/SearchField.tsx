import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import { IconButton } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { themed, usePalette, useScheme, useWords } from '@/contexts/DisplayContext';
import { radius, space, TOUCH_TARGET } from '@/theme';

export function SearchField({
  value,
  onChange
}: {
  value: string;
  onChange(text: string): void;
}): ReactElement {
  const styles = useStyles();
  const { archive } = useWords();
  return (
    <View style={styles.field}>
      <TextInput
        role="searchbox"
        aria-label={archive.search}
        placeholder={archive.searchHint}
        placeholderTextColor={usePalette().muted}
        keyboardAppearance={useScheme()}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        value={value}
        onChangeText={onChange}
        style={[styles.input, !!value && styles.clearable]}
      />
      <View style={styles.lens}>
        <Icon name="search" size={20} />
      </View>
      {value ? (
        <View style={styles.clear}>
          <IconButton
            icon="close-circle"
            label={archive.clearSearch}
            onPress={() => onChange('')}
          />
        </View>
      ) : null}
    </View>
  );
}

const useStyles = themed(palette => ({
  field: { justifyContent: 'center' },
  input: {
    minHeight: 48,
    paddingLeft: TOUCH_TARGET,
    borderRadius: radius.row,
    fontSize: 16,
    color: palette.text,
    backgroundColor: palette.well
  },
  clearable: { paddingRight: TOUCH_TARGET },
  lens: { position: 'absolute', left: space.md, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 }
}));
