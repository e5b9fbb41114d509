import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsActive } from 'react-native-reorderable-list';

import { radius, spacing } from '../../constants/theme';
import { createStyles } from '../../hooks';

/** Lifts its row while that is dragged. It is apart from the row, because it re-renders whenever its index changes. */
export function TodoCell({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const isDragged = useIsActive();
  return <View style={[styles.cell, isDragged && styles.dragged]}>{children}</View>;
}

const useStyles = createStyles(({ colors }) => ({
  cell: { marginBottom: spacing.sm, borderRadius: radius.card },
  dragged: { boxShadow: `0 8px 20px ${colors.glow}` },
}));
