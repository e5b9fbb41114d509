import { spacing } from '../../constants/theme';

export const COLUMN_GAP = spacing.md;
const MAX_COLUMN_WIDTH = 320;
/** How much of the next column shows, which tells the user that the board scrolls. */
const NEXT_COLUMN_WIDTH = 64;
const EDGE_WIDTH = 44;

export type ScrollDirection = -1 | 0 | 1;

export function getColumnWidth(boardWidth: number): number {
  return Math.min(MAX_COLUMN_WIDTH, boardWidth - spacing.gutter - COLUMN_GAP - NEXT_COLUMN_WIDTH);
}

/** Returns the index of the column nearest to `contentX`, which is measured from the start of the scrolled content. */
export function getColumnIndex(contentX: number, columnStride: number, columnCount: number): number {
  'worklet';
  const index = Math.floor((contentX - spacing.gutter + COLUMN_GAP / 2) / columnStride);
  return Math.min(Math.max(index, 0), columnCount - 1);
}

/** Returns the direction in which a pointer at `pointerX` scrolls the board. */
export function getScrollDirection(pointerX: number, boardWidth: number): ScrollDirection {
  'worklet';
  if (pointerX < EDGE_WIDTH) {
    return -1;
  }
  return pointerX > boardWidth - EDGE_WIDTH ? 1 : 0;
}
