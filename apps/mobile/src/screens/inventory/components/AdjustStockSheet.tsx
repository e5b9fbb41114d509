import { adjustInventoryItem, type InventoryItem } from '@crewfold/api-client';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { ChoiceField, FormSheet, NumberField, TextField, toOptions } from '../../../components';
import { INVENTORY_PATHS } from '../../../constants/stalePaths';
import { useApiForm } from '../../../hooks';
import { requireNumber, requireText } from '../../../utils/fieldSchemas';
import { formatQuantity } from '../../../utils/itemLines';
import { parseDecimal } from '../../../utils/numbers';

const MODE_OPTIONS = toOptions({ add: 'Add', remove: 'Remove', count: 'Set to count' });
const schema = z.object({
  mode: z.enum(['add', 'remove', 'count']),
  qty: requireNumber('Enter a quantity', { min: 0, maxDecimals: 3 }),
  reason: requireText('Enter a reason', 500),
});

function describeResult(item: InventoryItem, mode: z.input<typeof schema>['mode'], qty: number): string {
  const resultQty = { add: item.qty + qty, remove: item.qty - qty, count: qty }[mode];
  return resultQty < 0
    ? `Only ${formatQuantity(item.qty, item.unit)} in stock`
    : `${formatQuantity(resultQty, item.unit)} after this`;
}

interface AdjustStockSheetProps {
  item: InventoryItem;
  isOpen: boolean;
  onClose: () => void;
}

export function AdjustStockSheet({ item, isOpen, onClose }: AdjustStockSheetProps) {
  const form = useApiForm({
    schema,
    defaultValues: { mode: 'add', qty: '', reason: '' },
    send: (values, { id }) => adjustInventoryItem(item.id, { id, ...values }),
    invalidates: INVENTORY_PATHS,
    successMessage: 'Stock adjusted',
    fieldByErrorCode: { insufficient_stock: 'qty' },
    onSuccess: onClose,
  });
  const { control } = form;
  const [mode, qtyText] = useWatch({ control, name: ['mode', 'qty'] });
  const qty = parseDecimal(qtyText);

  return (
    <FormSheet
      title="Adjust stock"
      subtitle={`${item.name} · ${formatQuantity(item.qty, item.unit)} now`}
      isOpen={isOpen}
      onClose={onClose}
      form={form}
      submitLabel="Save adjustment"
    >
      <ChoiceField control={control} name="mode" label="Change" options={MODE_OPTIONS} />
      <NumberField
        control={control}
        name="qty"
        label="Quantity"
        unit={item.unit}
        hint={qty === null ? undefined : describeResult(item, mode, qty)}
      />
      <TextField control={control} name="reason" label="Reason" placeholder="Damaged, found, stock count…" />
    </FormSheet>
  );
}
