import { StyleSheet, View } from 'react-native';

import { RowGroup, Text, Touchable } from '../../components';
import { MIN_TARGET_SIZE, spacing } from '../../constants/theme';
import { useFormat } from '../../hooks';

export interface DebitCreditRow {
  name: string;
  debit: number;
  credit: number;
  isTotal?: boolean;
  onPress?: () => void;
}

function Cells({ texts, variant }: { texts: string[]; variant: 'overline' | 'label' }) {
  const [name, ...amounts] = texts;
  const color = variant === 'overline' ? 'textSecondary' : 'text';
  return (
    <>
      <Text variant={variant} color={color} style={styles.name}>
        {name}
      </Text>
      <View style={styles.amounts}>
        {amounts.map((amount, index) => (
          <Text key={index} variant={variant} color={color} isTabular style={styles.amount}>
            {amount}
          </Text>
        ))}
      </View>
    </>
  );
}

function TableRow({ name, debit, credit, isTotal, onPress }: DebitCreditRow) {
  const format = useFormat();
  const [debitText = '', creditText = ''] = [debit, credit].map((value) =>
    value || isTotal ? format.amount(value) : '',
  );
  const label = [name, debitText && `debit ${debitText}`, creditText && `credit ${creditText}`]
    .filter(Boolean)
    .join(', ');
  const cells = <Cells variant="label" texts={[name, debitText, creditText]} />;
  return onPress ? (
    <Touchable label={label} onPress={onPress} style={styles.row}>
      {cells}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={label} style={styles.row}>
      {cells}
    </View>
  );
}

/** Accounts with a debit and a credit column. On a narrow screen, the amounts wrap under the name. */
export function DebitCreditTable({ rows }: { rows: readonly DebitCreditRow[] }) {
  return (
    <RowGroup>
      <View aria-hidden style={[styles.row, styles.heading]}>
        <Cells variant="overline" texts={['Account', 'Debit', 'Credit']} />
      </View>
      {rows.map((row, index) => (
        <TableRow key={index} {...row} />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TARGET_SIZE + 4,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  heading: { minHeight: 38 },
  name: { flexGrow: 1, flexBasis: 100 },
  amounts: { flexDirection: 'row', flexShrink: 1 },
  amount: { minWidth: 96, flexShrink: 1, paddingStart: spacing.xs, textAlign: 'right' },
});
