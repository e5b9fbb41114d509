import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FieldShell, IconButton, Input, Text } from '../../../components';
import { spacing } from '../../../constants/theme';
import { useFormat } from '../../../hooks';
import { calculateLinesTotal, formatQuantity, type ItemLineValue } from '../../../utils/itemLines';
import { parseDecimal } from '../../../utils/numbers';
import { stepQuantity, type CounterControl } from './counterForm';

interface CartLineProps {
  control: CounterControl;
  index: number;
  line: ItemLineValue;
  onRemove: () => void;
}

export function CartLine({ control, index, line, onRemove }: CartLineProps) {
  const format = useFormat();
  const { field, fieldState } = useController({ control, name: `data.lines.${index}.qty` });
  const qty = parseDecimal(field.value) ?? 0;
  const canDecrease = qty > 1;
  const shortStockQty = line.stockQty !== null && qty > line.stockQty ? line.stockQty : null;
  return (
    <View style={styles.line}>
      <View style={styles.row}>
        <Text variant="title" style={styles.text}>
          {line.name}
        </Text>
        <Text variant="title" isTabular>
          {format.amount(calculateLinesTotal([{ ...line, qty: field.value }], format.currency))}
        </Text>
      </View>
      <FieldShell error={fieldState.error?.message}>
        <View style={styles.row}>
          <Text variant="caption" color={shortStockQty === null ? undefined : 'warning'} style={styles.text}>
            {shortStockQty === null
              ? `${format.amount(Number(line.unitPrice))} each`
              : `Only ${formatQuantity(shortStockQty, line.unit)} in stock`}
          </Text>
          <IconButton
            icon={canDecrease ? 'minus' : 'trash-can-outline'}
            label={canDecrease ? `One less ${line.name}` : `Remove ${line.name}`}
            onPress={canDecrease ? () => field.onChange(stepQuantity(field.value, -1)) : onRemove}
          />
          <View style={styles.quantity}>
            <Input
              label={`Quantity of ${line.name}`}
              value={field.value}
              onChangeText={field.onChange}
              onBlur={field.onBlur}
              hasError={fieldState.invalid}
              keyboardType="decimal-pad"
              returnKeyType="done"
              selectTextOnFocus
            />
          </View>
          <IconButton
            icon="plus"
            label={`One more ${line.name}`}
            onPress={() => field.onChange(stepQuantity(field.value, 1))}
          />
        </View>
      </FieldShell>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
  quantity: { width: 76 },
});
