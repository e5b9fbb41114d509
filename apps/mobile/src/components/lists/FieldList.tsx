import { use, useImperativeHandle, useRef, type ReactElement, type ReactNode, type Ref } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { spacing } from '../../constants/theme';
import { KeyboardOffsetContext } from '../layout/KeyboardOffsetContext';
import { GroupedRow } from './GroupedRow';
import { NoResultsState } from './ListStates';
import { MemoisedRow } from './MemoisedRow';

/** In screen heights, the visible one included. */
const WINDOW_SIZE = 5;

export interface FieldListHandle {
  scrollToTop: () => void;
  scrollToFirstRow: () => void;
}

interface FieldListProps<Item> {
  items: readonly Item[];
  renderItem: (item: Item) => ReactElement;
  /** The form's other fields, which scroll with the list. */
  header: ReactNode;
  ref?: Ref<FieldListHandle>;
}

/**
 * A virtualised list of rows with inputs, for a `FormScreen` with `isScrollable={false}`. It is not a FlashList,
 * whose recycling would hand a focused input to another item.
 */
export function FieldList<Item extends { id: string }>({ items, renderItem, header, ref }: FieldListProps<Item>) {
  const keyboardOffset = use(KeyboardOffsetContext);
  const listRef = useRef<FlatList<Item>>(null);
  const headerHeightRef = useRef(0);

  useImperativeHandle(ref, () => ({
    scrollToTop: () => listRef.current?.scrollToOffset({ offset: 0, animated: false }),
    scrollToFirstRow: () => listRef.current?.scrollToOffset({ offset: headerHeightRef.current }),
  }));

  return (
    <FlatList
      ref={listRef}
      data={items}
      renderItem={({ item, index }) => (
        <GroupedRow isFirst={index === 0} isLast={index === items.length - 1}>
          <MemoisedRow>{renderItem(item)}</MemoisedRow>
        </GroupedRow>
      )}
      renderScrollComponent={(props) => <KeyboardAwareScrollView {...props} bottomOffset={keyboardOffset} />}
      ListHeaderComponent={
        <View style={styles.header} onLayout={(event) => (headerHeightRef.current = event.nativeEvent.layout.height)}>
          {header}
        </View>
      }
      ListEmptyComponent={NoResultsState}
      windowSize={WINDOW_SIZE}
      // The return key cannot focus an input that Android has clipped.
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
  header: { gap: spacing.md, paddingBottom: spacing.md },
});
