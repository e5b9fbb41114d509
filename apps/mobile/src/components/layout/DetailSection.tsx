import { StyleSheet, View } from 'react-native';

import { spacing, type ColorName } from '../../constants/theme';
import { Text } from '../primitives/Text';
import { RowGroup } from './Card';
import { Section } from './Section';

export interface DetailItem {
  label: string;
  /** An item with an empty value is left out. */
  value: string | null | undefined;
  /** A line under the label, such as how an amount was reached. */
  hint?: string;
  color?: ColorName;
  isTotal?: boolean;
}

export function DetailRow({ label, value, hint, color, isTotal }: DetailItem) {
  return (
    <View accessible style={styles.row}>
      <View style={styles.label}>
        <Text variant={isTotal ? 'title' : 'body'} color={isTotal ? 'text' : 'textSecondary'}>
          {label}
        </Text>
        {hint ? <Text variant="caption">{hint}</Text> : null}
      </View>
      <Text variant={isTotal ? 'title' : 'body'} color={color} style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

/** A titled card of labels and values. It renders nothing when every value is empty. */
export function DetailSection({ title, items }: { title?: string; items: readonly DetailItem[] }) {
  const rows = items
    .filter((item) => item.value)
    .map((item, index) => <DetailRow key={`${index}:${item.label}`} {...item} />);
  if (rows.length === 0) {
    return null;
  }
  const group = <RowGroup>{rows}</RowGroup>;
  return title ? <Section title={title}>{group}</Section> : group;
}

const styles = StyleSheet.create({
  // A value that does not fit beside its label wraps to a line of its own.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
    rowGap: 2,
    paddingHorizontal: spacing.lg,
    paddingVertical: 13,
  },
  label: { flexShrink: 1 },
  value: { flexShrink: 1 },
});
