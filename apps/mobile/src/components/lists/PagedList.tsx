import { FlashList } from '@shopify/flash-list';
import { use, type ReactElement, type ReactNode } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { PagedQuery } from '../../hooks/usePagedQuery';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import type { EmptyStateProps } from '../feedback/EmptyState';
import { BottomInsetContext } from '../layout/BottomInsetContext';
import { Section } from '../layout/Section';
import { GroupedRow } from './GroupedRow';
import { ListFooter, ListPlaceholder } from './ListStates';
import { MemoisedRow } from './MemoisedRow';

interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  /** The returned element re-renders only when its props differ in value. See `MemoisedRow`. */
  renderItem: (item: Item) => ReactElement;
  empty: EmptyStateProps;
  /** True while a search or filter applies, so that an empty result reads "No results". */
  isFiltered?: boolean;
  /** `rows` joins the items into one card. `cards` spaces items that draw their own surface. */
  variant?: 'rows' | 'cards';
  /** Starts a titled group wherever the title differs from the previous item's. */
  getGroupTitle?: (item: Item) => string;
  /** Defaults to the item's `id`. */
  getKey?: (item: Item) => string;
  /** Scrolls with the list, and remounts whenever that empties. A search field belongs in the screen's `toolbar`. */
  header?: ReactNode;
}

function getItemId(item: object, index: number): string {
  return String('id' in item ? item.id : index);
}

/** A virtualised, endless list with all its states. Put it in a `Screen` with `isScrollable={false}`. */
export function PagedList<Item extends object>(props: PagedListProps<Item>) {
  const { query, renderItem, empty, isFiltered, variant = 'rows', getGroupTitle, getKey = getItemId, header } = props;
  const refreshControl = <RefreshControl {...usePullToRefresh(query.refetch)} />;
  const headerView = header ? <View style={styles.header}>{header}</View> : null;
  const bottomInset = use(BottomInsetContext);
  const { items } = query;

  function isGroupBoundary(before: Item | undefined, after: Item | undefined): boolean {
    return !before || !after || getGroupTitle?.(before) !== getGroupTitle?.(after);
  }

  function renderCell({ item, index }: { item: Item; index: number }) {
    const isFirst = isGroupBoundary(items[index - 1], item);
    const isLast = isGroupBoundary(item, items[index + 1]);
    const content = <MemoisedRow>{renderItem(item)}</MemoisedRow>;
    return (
      <View>
        {isFirst && getGroupTitle && (
          <View style={styles.spaced}>
            <Section title={getGroupTitle(item)} />
          </View>
        )}
        {variant === 'cards' ? (
          <View style={styles.spaced}>{content}</View>
        ) : (
          <GroupedRow isFirst={isFirst} isLast={isLast}>
            {content}
          </GroupedRow>
        )}
      </View>
    );
  }

  if (items.length === 0) {
    return (
      <ScrollView
        tabIndex={0}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, styles.placeholder]}
      >
        {headerView}
        <ListPlaceholder query={query} empty={empty} isFiltered={isFiltered} />
      </ScrollView>
    );
  }
  return (
    <FlashList
      // A hardware keyboard can then scroll rows that hold no control.
      tabIndex={0}
      data={items}
      renderItem={renderCell}
      keyExtractor={getKey}
      ListHeaderComponent={headerView}
      ListFooterComponent={<ListFooter query={query} />}
      onEndReached={query.loadNextPage}
      onEndReachedThreshold={0.6}
      refreshControl={refreshControl}
      // FlashList otherwise holds the scroll position, and hides a record that was just added at the top.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // Rows scroll under the home indicator instead of being cut off above it.
      style={{ marginBottom: -bottomInset }}
      contentContainerStyle={[styles.content, { paddingBottom: bottomInset + spacing.md }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
  placeholder: { flexGrow: 1 },
  header: { gap: spacing.md, paddingBottom: spacing.md },
  spaced: { paddingBottom: spacing.md },
});
