import { useCallback, useState } from 'react';
import type { ReorderableListReorderEvent as Move } from 'react-native-reorderable-list';
import { scheduleOnRN } from 'react-native-worklets';
import { useDebouncedCallback } from 'use-debounce';
import useLatestCallback from 'use-latest-callback';

import { useServices } from '../../services';

/** Longer than the list's drop animation. */
const DROP_TIMEOUT_MS = 500;

/**
 * Returns the event props of a `ReorderableList` that calls `onMove` once for each drop at a new index.
 *
 * The list calls `onReorder`, and resets its displaced rows, at the end of its drop animation. A row that is released
 * exactly in its new position has no animation, so that drop is completed after a timeout. `keySuffix` then changes,
 * and must be part of each row's key.
 */
export function useReorderEvents(onMove: (move: Move) => void) {
  const { haptics } = useServices();
  const [isDragging, setIsDragging] = useState(false);
  const [keySuffix, setKeySuffix] = useState(0);

  const scheduleDrop = useDebouncedCallback((move: Move) => {
    setKeySuffix((suffix) => suffix + 1);
    onMove(move);
  }, DROP_TIMEOUT_MS);

  const handleDragStart = useLatestCallback(() => {
    haptics.playImpact();
    setIsDragging(true);
  });

  const handleDragEnd = useLatestCallback((move: Move) => {
    haptics.playImpact();
    setIsDragging(false);
    if (move.from !== move.to) {
      scheduleDrop(move);
    }
  });

  const onDragStart = useCallback(() => {
    'worklet';
    scheduleOnRN(handleDragStart);
  }, [handleDragStart]);

  const onDragEnd = useCallback(
    (move: Move) => {
      'worklet';
      scheduleOnRN(handleDragEnd, move);
    },
    [handleDragEnd],
  );

  function onReorder(move: Move) {
    if (scheduleDrop.isPending()) {
      scheduleDrop.cancel();
      onMove(move);
    }
  }

  return { isDragging, keySuffix, eventProps: { onDragStart, onDragEnd, onReorder } };
}
