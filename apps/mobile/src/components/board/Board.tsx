import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import Animated from 'react-native-reanimated';

import { radius, spacing } from '../../constants/theme';
import { useApiAction } from '../../hooks/useApiAction';
import { useDisclosure } from '../../hooks/useDisclosure';
import { createStyles } from '../../hooks/useTheme';
import { useServices } from '../../services';
import { invalidatePaths } from '../../utils/queries';
import { SelectSheet } from '../overlays/SelectSheet';
import { useToast } from '../overlays/Toast';
import { CardContent } from './BoardCard';
import { BoardColumn, COLUMN_BORDER_WIDTH, COLUMN_PADDING } from './BoardColumn';
import { COLUMN_GAP, getColumnWidth } from './geometry';
import type { BoardEntry, BoardItem, BoardMove, BoardSource, BoardStage } from './types';
import { useBoardDrag } from './useBoardDrag';

interface BoardProps<Item extends BoardItem, Stage extends string> {
  columns: readonly BoardStage<Stage>[];
  source: BoardSource<Item, Stage>;
  onOpen: (item: Item) => void;
  /** Saves a move. The card shows in its new column at once, and returns with the reason if this rejects. */
  move: (item: Item, targetStage: Stage) => Promise<unknown>;
  /** Runs before `move`, to ask a question or open a form. False leaves the card where it is. */
  confirmMove?: (item: Item, targetStage: Stage) => boolean | Promise<boolean>;
  /** The API path prefixes that a move makes stale. They must cover the columns and their counts. */
  invalidates: readonly string[];
}

/** Paged columns whose cards move by a held drag or from a menu. Put it in a `Screen` with `isScrollable={false}`. */
export function Board<Item extends BoardItem, Stage extends string>(props: BoardProps<Item, Stage>) {
  const { columns, source, onOpen, move, confirmMove, invalidates } = props;
  const styles = useStyles();
  const queryClient = useQueryClient();
  const showToast = useToast();
  const { haptics } = useServices();
  const boardWidth = useWindowDimensions().width;
  const columnWidth = getColumnWidth(boardWidth);
  const columnStride = columnWidth + COLUMN_GAP;
  const menu = useDisclosure();
  const [menuEntry, setMenuEntry] = useState<BoardEntry<Item, Stage>>();

  const moveAction = useApiAction({
    send: ({ item, targetStage }: BoardMove<Item, Stage>) => move(item, targetStage),
    invalidates,
    onSuccess: (_, { targetStage }) =>
      showToast(`Moved to ${columns.find(({ stage }) => stage === targetStage)?.title}`),
    onError: (error) => {
      haptics.notifyError();
      showToast(error.message, { isError: true });
    },
  });

  async function requestMove(entry: BoardEntry<Item, Stage> | undefined, targetStage: Stage | undefined) {
    if (!entry || !targetStage || targetStage === entry.stage) {
      return;
    }
    if (!confirmMove || (await confirmMove(entry.item, targetStage))) {
      moveAction.mutate({ ...entry, targetStage });
    }
  }

  const { boardRef, scrollRef, scrollHandler, createGesture, draggedEntry, hoveredIndex, overlayStyle } = useBoardDrag({
    boardWidth,
    columnStride,
    columnCount: columns.length,
    onDrop: (entry: BoardEntry<Item, Stage>, columnIndex) => void requestMove(entry, columns[columnIndex]?.stage),
  });

  // A board that opened on an empty column would look as if it had no cards. It scrolls only when it first has some.
  const [isLaidOut, setIsLaidOut] = useState(false);
  const hasScrolledRef = useRef(false);
  const firstFilledIndex = columns.findIndex(({ count }) => count);
  useEffect(() => {
    if (isLaidOut && firstFilledIndex >= 0 && !hasScrolledRef.current) {
      hasScrolledRef.current = true;
      scrollRef.current?.scrollTo({ x: firstFilledIndex * columnStride, animated: false });
    }
  }, [isLaidOut, firstFilledIndex, columnStride, scrollRef]);

  return (
    <Animated.View ref={boardRef} collapsable={false} style={styles.board}>
      <Animated.ScrollView
        ref={scrollRef}
        horizontal
        // A hardware keyboard can then scroll columns that hold no card.
        tabIndex={0}
        snapToInterval={columnStride}
        decelerationRate="fast"
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        onScroll={scrollHandler}
        onContentSizeChange={() => setIsLaidOut(true)}
        scrollEventThrottle={16}
        contentContainerStyle={styles.columns}
      >
        {columns.map((column, index) => (
          <BoardColumn
            key={column.stage}
            column={column}
            source={source}
            width={columnWidth}
            isDropTarget={index === hoveredIndex && draggedEntry !== null && draggedEntry.stage !== column.stage}
            draggedId={draggedEntry?.item.id}
            pendingMove={moveAction.isPending ? moveAction.variables : undefined}
            createGesture={createGesture}
            onOpen={onOpen}
            onOpenMenu={(entry) => {
              setMenuEntry(entry);
              menu.open();
            }}
            onRefresh={() => invalidatePaths(queryClient, invalidates)}
          />
        ))}
      </Animated.ScrollView>
      {draggedEntry && (
        <Animated.View
          aria-hidden
          style={[styles.overlay, { width: columnWidth - 2 * (COLUMN_PADDING + COLUMN_BORDER_WIDTH) }, overlayStyle]}
        >
          <CardContent item={draggedEntry.item} source={source} />
        </Animated.View>
      )}
      <SelectSheet
        title="Move to"
        subtitle={menuEntry && source.getTitle(menuEntry.item)}
        isOpen={menu.isOpen}
        onClose={menu.close}
        options={columns.map(({ stage, title }) => ({ value: stage, label: title }))}
        value={menuEntry?.stage}
        onChange={(targetStage) => void requestMove(menuEntry, targetStage)}
      />
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  board: { flex: 1, overflow: 'hidden' },
  columns: { gap: COLUMN_GAP, paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
  overlay: {
    position: 'absolute',
    top: 0,
    start: 0,
    pointerEvents: 'none',
    borderRadius: radius.button,
    boxShadow: `0 14px 28px ${colors.glow}`,
  },
}));
