import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { SearchField } from '../primitives/SearchField';

/** A search field with a filter button beside it. */
export function SearchBar({ children, ...fieldProps }: ComponentProps<typeof SearchField> & { children: ReactNode }) {
  return (
    <View style={styles.bar}>
      <View style={styles.field}>
        <SearchField {...fieldProps} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  field: { flex: 1 },
});
