import type { InventoryItem } from '@crewfold/api-client';
import { Fragment } from 'react';
import {
  get,
  useFieldArray,
  useFormState,
  useWatch,
  type Control,
  type FieldError,
  type FieldValues,
} from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useFormat } from '../../hooks/useFormat';
import { calculateLinesTotal, createItemLine, formatQuantity, type ItemLineValue } from '../../utils/itemLines';
import { parseDecimal } from '../../utils/numbers';
import { FieldShell, type FieldProps } from '../forms/FieldShell';
import { MoneyField, NumberField } from '../forms/NumberField';
import { Divider } from '../layout/Card';
import { Columns } from '../layout/Columns';
import { Panel } from '../layout/Panel';
import { RecordPickerSheet } from '../overlays/RecordPickerSheet';
import { Button } from '../primitives/Button';
import { IconButton } from '../primitives/IconButton';
import { Text } from '../primitives/Text';
import { INVENTORY_SOURCE } from './inventorySource';

type LinesControl = Control<Record<string, ItemLineValue[]>>;

interface LineOptions {
  /** Without prices, a line is an item and a quantity. */
  hasPrices?: boolean;
  /** Warns when a quantity exceeds the stock. Turn it off for lines that add stock. */
  removesStock?: boolean;
}

interface LineEditorProps extends LineOptions {
  control: LinesControl;
  name: `${string}.${number}`;
  line: ItemLineValue;
  onRemove: () => void;
}

function LineEditor({ control, name, line, hasPrices, removesStock, onRemove }: LineEditorProps) {
  const format = useFormat();
  const isShort = removesStock && line.stockQty !== null && (parseDecimal(line.qty) ?? 0) > line.stockQty;
  const stock = line.stockQty === null ? null : `${formatQuantity(line.stockQty, line.unit)} in stock`;
  const total = hasPrices ? format.money(calculateLinesTotal([line], format.currency)) : null;
  return (
    <View role="group" aria-label={line.name} style={styles.line}>
      <View style={styles.heading}>
        <View style={styles.title}>
          <Text variant="title">{line.name}</Text>
          <Text variant="caption" color={isShort ? 'warning' : undefined}>
            {[total, isShort ? `Only ${stock}` : stock].filter(Boolean).join(' · ')}
          </Text>
        </View>
        <IconButton icon="trash-can-outline" variant="plain" label={`Remove ${line.name}`} onPress={onRemove} />
      </View>
      <Columns>
        <NumberField control={control} name={`${name}.qty`} label="Quantity" unit={line.unit} selectTextOnFocus />
        {hasPrices && (
          <MoneyField control={control} name={`${name}.unitPrice`} label="Unit price" unit="" selectTextOnFocus />
        )}
      </Columns>
    </View>
  );
}

interface ItemLinesFieldProps<Values extends FieldValues, Output>
  extends Omit<FieldProps<Values, Output>, 'isDisabled'>, LineOptions {
  /** Turn it off when the form shows a total of its own. */
  hasTotal?: boolean;
  /** Starts a new line at the item's selling price. Turn it off for a purchase. */
  fillsPrices?: boolean;
}

/** Holds an array of `ItemLineValue`. Validate it with `listItemLines`, and put it in a `Card`. */
export function ItemLinesField<Values extends FieldValues, Output>(props: ItemLinesFieldProps<Values, Output>) {
  const { label, hint, hasPrices = true, removesStock = true, hasTotal = hasPrices, fillsPrices = true } = props;
  const control = props.control as unknown as LinesControl;
  const name: string = props.name;
  const format = useFormat();
  const picker = useDisclosure();
  const { fields, append, remove, update } = useFieldArray({ control, name });
  const lines = useWatch({ control, name });
  const error = get(useFormState({ control, name }).errors, name) as FieldError | undefined;

  function addItem(item: InventoryItem) {
    const index = lines.findIndex((line) => line.inventoryItemId === item.id);
    const line = lines[index];
    if (line) {
      update(index, { ...line, qty: String((parseDecimal(line.qty) ?? 0) + 1) });
    } else {
      append({ ...createItemLine(item), ...(!fillsPrices && { unitPrice: '' }) }, { shouldFocus: false });
    }
  }

  return (
    <FieldShell label={label} hint={hint} error={error?.message ?? error?.root?.message}>
      <View style={styles.lines}>
        {fields.map((field, index) => (
          <Fragment key={field.id}>
            <LineEditor
              control={control}
              name={`${name}.${index}`}
              line={lines[index] ?? field}
              hasPrices={hasPrices}
              removesStock={removesStock}
              onRemove={() => remove(index)}
            />
            <Divider />
          </Fragment>
        ))}
        <Button variant="outline" icon="plus" label="Add an item" onPress={picker.open} />
        {hasTotal && fields.length > 0 && (
          <Panel title="Total" value={format.money(calculateLinesTotal(lines, format.currency))} />
        )}
      </View>
      <RecordPickerSheet
        title="Choose an item"
        isOpen={picker.isOpen}
        onClose={picker.close}
        source={INVENTORY_SOURCE}
        onPick={(_, item) => addItem(item)}
      />
    </FieldShell>
  );
}

const styles = StyleSheet.create({
  lines: { gap: spacing.md },
  line: { gap: spacing.sm },
  heading: { flexDirection: 'row', alignItems: 'center', marginEnd: -spacing.sm },
  title: { flex: 1 },
});
