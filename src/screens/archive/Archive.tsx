import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { searchRecords } from '@/archive/search';
import { AppText } from '@/components/AppText';
import { Notice } from '@/components/Notice';
import { Choice } from '@/components/Pills';
import { EmptyState } from '@/components/States';
import { useListing } from '@/contexts/ArchiveContext';
import { useWords } from '@/contexts/DisplayContext';
import { COLUMN, space } from '@/theme';
import type { ImageRecord } from '@/types/record';
import { ImportButton } from '../job/Import';
import { DeleteSheet } from '../record/DeleteSheet';
import { SearchField } from './SearchField';
import { SwipeRow } from './SwipeRow';

export default function Archive(): ReactElement {
  const { archive, home } = useWords();
  const { top } = useSafeAreaInsets();
  const { records, unreadable } = useListing();
  const [typed, setTyped] = useState('');
  const [filter, setFilter] = useState<keyof typeof archive.filters>('all');
  const [deleting, setDeleting] = useState<ImageRecord>();
  const query = useDeferredValue(typed);
  const found = useMemo(() => searchRecords(records, query, filter), [filter, query, records]);

  const header = (
    <View style={styles.header}>
      <View style={styles.heading}>
        <AppText kind="title" role="heading">
          {archive.screen}
        </AppText>
        <AppText kind="small" ink="muted" role="status">
          {home.records(found.length)}
        </AppText>
      </View>
      {unreadable.length > 0 && (
        <Notice
          tone="caution"
          title={archive.unreadable(unreadable.length)}
          advice={archive.unreadableAdvice}
        />
      )}
      {records.length > 0 && (
        <>
          <SearchField value={typed} onChange={setTyped} />
          <Choice
            kind="chips"
            label={archive.filter}
            options={archive.filters}
            value={filter}
            onChange={setFilter}
          />
        </>
      )}
    </View>
  );
  const empty = records.length ? (
    <EmptyState icon="search-outline" title={archive.noMatch} advice={archive.noMatchAdvice} />
  ) : (
    <EmptyState icon="archive-outline" title={archive.empty} advice={home.emptyAdvice}>
      <ImportButton job="protect" label={home.protect} />
    </EmptyState>
  );

  return (
    <View style={[styles.page, { paddingTop: top }]}>
      <FlatList
        data={found}
        keyExtractor={record => record.id}
        renderItem={({ item }) => <SwipeRow record={item} onDelete={setDeleting} />}
        ListHeaderComponent={header}
        ListEmptyComponent={empty}
        initialNumToRender={8}
        windowSize={5}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
      />
      {deleting && <DeleteSheet record={deleting} onClose={() => setDeleting(undefined)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  list: { ...COLUMN, flexGrow: 1, padding: space.lg },
  header: { gap: space.md, marginTop: space.sm, marginBottom: space.lg },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.md
  }
});
