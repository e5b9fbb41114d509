import { FlashList } from '@shopify/flash-list';
import { RefreshControl, View } from 'react-native';

import { radius, spacing } from '../../constants/theme';
import { usePagedQuery, type PagedQuery } from '../../hooks/usePagedQuery';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { createStyles } from '../../hooks/useTheme';
import { ErrorState } from '../feedback/ErrorState';
import { SkeletonRows } from '../feedback/Skeleton';
import { ListFooter } from '../lists/ListStates';
import { formatOptionLabel } from '../primitives/options';
import { Text } from '../primitives/Text';
import { BoardCard, type CardActions } from './BoardCard';
import type { BoardItem, BoardMove, BoardSource, BoardStage } from './types';

export const COLUMN_PADDING = 10;
export const COLUMN_BORDER_WIDTH = 2;

function ColumnPlaceholder({ query, emptyMessage }: { query: PagedQuery<unknown>; emptyMessage: string }) {
  const styles = useStyles();
  if (query.error || (query.isPaused && !query.isLoaded)) {
    return <ErrorState error={query.error} onRetry={() => void query.refetch()} />;
  }
  if (!query.isLoaded) {
    return <SkeletonRows rowCount={3} />;
  }
  return (
    <Text variant="caption" isCentered style={styles.empty}>
      {emptyMessage}
    </Text>
  );
}

/** Returns a column's `items` as they will be once the server accepts `move`. */
function applyMove<Item extends BoardItem, Stage extends string>(
  items: Item[],
  stage: Stage,
  move: BoardMove<Item, Stage> | undefined,
): Item[] {
  if (!move) {
    return items;
  }
  const otherItems = items.filter(({ id }) => id !== move.item.id);
  return move.targetStage === stage ? [move.item, ...otherItems] : otherItems;
}

interface BoardColumnProps<Item extends BoardItem, Stage extends string> extends CardActions<Item, Stage> {
  column: BoardStage<Stage>;
  source: BoardSource<Item, Stage>;
  width: number;
  isDropTarget: boolean;
  draggedId: string | undefined;
  pendingMove: BoardMove<Item, Stage> | undefined;
  onRefresh: () => Promise<unknown>;
}

export function BoardColumn<Item extends BoardItem, Stage extends string>(props: BoardColumnProps<Item, Stage>) {
  const { column, source, width, isDropTarget, draggedId, pendingMove, onRefresh, ...cardActions } = props;
  const { stage, title, count, value, emptyMessage } = column;
  const styles = useStyles();
  const refreshControlProps = usePullToRefresh(onRefresh);
  const query = usePagedQuery(source.getQueryKey(stage), (cursor, signal) => source.list(stage, cursor, signal));
  const items = applyMove(query.items, stage, pendingMove);

  return (
    <View role="region" aria-label={title} style={[styles.column, { width }, isDropTarget && styles.dropTarget]}>
      <View style={styles.header}>
        <Text variant="title" role="heading">
          {formatOptionLabel({ value: stage, label: title, count })}
        </Text>
        {value ? <Text variant="caption">{value}</Text> : null}
      </View>
      <FlashList
        data={items}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <BoardCard
            {...cardActions}
            item={item}
            stage={stage}
            source={source}
            isMovable={!pendingMove && !source.isLocked?.(item)}
            isDragged={item.id === draggedId}
          />
        )}
        ListEmptyComponent={<ColumnPlaceholder query={query} emptyMessage={emptyMessage} />}
        ListFooterComponent={items.length > 0 ? <ListFooter query={query} /> : null}
        onEndReached={query.loadNextPage}
        refreshControl={<RefreshControl {...refreshControlProps} />}
        maintainVisibleContentPosition={{ disabled: true }}
        showsVerticalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.cards}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  column: {
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: COLUMN_BORDER_WIDTH,
    borderColor: colors.sunken,
    backgroundColor: colors.sunken,
  },
  dropTarget: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingHorizontal: COLUMN_PADDING + spacing.xs,
    paddingVertical: spacing.md,
  },
  cards: { paddingHorizontal: COLUMN_PADDING },
  empty: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xl },
}));
