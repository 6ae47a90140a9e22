import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { ActionRow, RowGroup } from '@/components/Rows';
import { Sheet } from '@/components/Sheet';
import { useWords } from '@/contexts/DisplayContext';
import { COLUMN, space } from '@/theme';
import licences from '../../../assets/licences.json';

export default function Licences(): ReactElement {
  const [opened, setOpened] = useState<(typeof licences.packages)[number]>();
  return (
    <>
      <FlatList
        data={licences.packages}
        keyExtractor={({ name, version }) => `${name}@${version}`}
        contentContainerStyle={styles.list}
        ListHeaderComponent={<AppText style={styles.intro}>{useWords().licences.intro}</AppText>}
        renderItem={({ item }) => (
          <RowGroup>
            <ActionRow
              leadsOn
              icon="cube-outline"
              label={item.name}
              hint={`${item.version} · ${item.licence}`}
              onPress={() => setOpened(item)}
            />
          </RowGroup>
        )}
      />
      {opened && (
        <Sheet title={opened.name} onClose={() => setOpened(undefined)}>
          <AppText kind="small" selectable>
            {licences.texts[opened.text]}
          </AppText>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { ...COLUMN, gap: space.sm, padding: space.lg },
  intro: { marginBottom: space.sm }
});
