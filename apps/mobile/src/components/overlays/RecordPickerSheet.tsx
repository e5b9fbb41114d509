import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { QueryKey } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../constants/theme';
import { usePagedQuery, type Page } from '../../hooks/usePagedQuery';
import { ListFooter, ListPlaceholder } from '../lists/ListStates';
import { MemoisedRow } from '../lists/MemoisedRow';
import { Button } from '../primitives/Button';
import { SearchField } from '../primitives/SearchField';
import { OptionRow } from './OptionRow';
import { SheetHeader, SheetModal } from './SheetModal';

/** What a form keeps of a chosen record: the id to send, and the name to show. */
export interface PickedRecord {
  id: string;
  name: string;
}

/** Describes a searchable list endpoint to the pickers. */
export interface RecordSource<Item> {
  getQueryKey: (params: { search?: string }) => QueryKey;
  list: (params: { search?: string; cursor?: string }, signal?: AbortSignal) => Promise<Page<Item>>;
  toOption: (item: Item) => PickedRecord & { description?: string | null };
  hasAvatars?: boolean;
  /** Says where the records are added, while there are none. */
  emptyMessage?: string;
}

interface RecordPickerSheetProps<Item> {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  source: RecordSource<Item>;
  selectedIds?: readonly string[];
  excludedIds?: readonly string[];
  /** Keeps the sheet open after a choice. `onPick` is then called to select and to deselect. */
  isMultiple?: boolean;
  onPick: (record: PickedRecord, item: Item) => void;
}

function RecordList<Item>(props: RecordPickerSheetProps<Item>) {
  const { title, source, selectedIds = [], excludedIds = [], isMultiple, onPick, onClose } = props;
  const insets = useSafeAreaInsets();
  const [search, setSearch] = useState('');
  const params = { search: search || undefined };
  const query = usePagedQuery(source.getQueryKey(params), (cursor, signal) =>
    source.list({ ...params, cursor }, signal),
  );

  function renderOption({ item }: { item: Item }) {
    const { id, name, description } = source.toOption(item);
    return (
      <MemoisedRow>
        <OptionRow
          role={isMultiple ? 'checkbox' : 'radio'}
          label={name}
          description={description}
          hasAvatar={source.hasAvatars}
          isSelected={selectedIds.includes(id)}
          onPress={() => {
            if (!isMultiple) {
              onClose();
            }
            onPick({ id, name }, item);
          }}
        />
      </MemoisedRow>
    );
  }

  return (
    <View role="dialog" aria-label={title} aria-modal style={[styles.sheet, { paddingBottom: insets.bottom }]}>
      <SheetHeader title={title} onClose={onClose} />
      <View style={styles.padded}>
        <SearchField label="Search" onSearch={setSearch} />
      </View>
      <BottomSheetFlatList
        data={query.items.filter((item) => !excludedIds.includes(source.toOption(item).id))}
        keyExtractor={(item: Item) => source.toOption(item).id}
        renderItem={renderOption}
        onEndReached={query.loadNextPage}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ListFooterComponent={query.items.length > 0 ? <ListFooter query={query} /> : null}
        ListEmptyComponent={
          <View style={styles.padded}>
            <ListPlaceholder
              query={query}
              isFiltered={search !== ''}
              empty={{
                icon: 'tray',
                title: 'Nothing to choose yet',
                message: source.emptyMessage ?? 'Choices appear here once they are added.',
              }}
            />
          </View>
        }
      />
      {isMultiple && (
        <View style={styles.footer}>
          <Button
            variant="solid"
            label={selectedIds.length > 0 ? `Done · ${selectedIds.length}` : 'Done'}
            onPress={onClose}
          />
        </View>
      )}
    </View>
  );
}

/** Picks from a list that the server searches and pages. Nothing is requested until it opens. */
export function RecordPickerSheet<Item>(props: RecordPickerSheetProps<Item>) {
  return (
    <SheetModal isOpen={props.isOpen} onClose={props.onClose} isTall>
      <RecordList {...props} />
    </SheetModal>
  );
}

const styles = StyleSheet.create({
  sheet: { flex: 1 },
  padded: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  footer: { padding: spacing.gutter },
});
