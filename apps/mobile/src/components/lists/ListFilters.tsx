import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';

/** Pins search and chips above a `PagedList` that is one segment of a screen, and so has no `toolbar` of its own. */
export function ListFilters({ children }: { children: ReactNode }) {
  return <View style={styles.filters}>{children}</View>;
}

const styles = StyleSheet.create({
  filters: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
});
