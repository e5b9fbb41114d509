import type { QueryKey } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import type { Page } from '../../hooks/usePagedQuery';

export interface BoardItem {
  id: string;
}

export interface BoardStage<Stage extends string> {
  stage: Stage;
  title: string;
  /** Undefined while it loads. */
  count?: number;
  /** A formatted figure opposite the title, such as the stage's total value. */
  value?: string;
  /** Shown while the column has no cards. */
  emptyMessage: string;
}

/** How the board loads, names and draws its cards. */
export interface BoardSource<Item extends BoardItem, Stage extends string> {
  getQueryKey: (stage: Stage) => QueryKey;
  list: (stage: Stage, cursor: string | undefined, signal: AbortSignal) => Promise<Page<Item>>;
  /** The card's first line, and its name for screen readers. */
  getTitle: (item: Item) => string;
  /** The lines under the title. */
  renderDetails: (item: Item) => ReactNode;
  /** A locked card opens, but has neither a drag nor a menu. */
  isLocked?: (item: Item) => boolean;
}

/** A card and the stage that it is in. */
export interface BoardEntry<Item extends BoardItem, Stage extends string> {
  item: Item;
  stage: Stage;
}

export interface BoardMove<Item extends BoardItem, Stage extends string> extends BoardEntry<Item, Stage> {
  targetStage: Stage;
}
