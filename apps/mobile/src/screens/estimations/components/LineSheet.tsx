import type { EstimationLineKind, EstimationLineRequest } from '@crewfold/api-client';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { Button, Columns, FormSheet, MoneyField, NumberField, Panel, TextField } from '../../../components';
import { useApiForm, useFormat } from '../../../hooks';
import { requireNumber, requireText } from '../../../utils/fieldSchemas';
import { parseDecimal } from '../../../utils/numbers';
import { LINE_KIND_TEXT } from '../estimationText';
import { calculateLineAmount } from '../estimationTotals';

const schema = z.object({
  desc: requireText('Describe this line'),
  qty: requireNumber('Enter a quantity', { min: 0.001, max: 999_999, maxDecimals: 3 }),
  rate: requireNumber('Enter a rate', { min: 0, max: 99_999_999, maxDecimals: 3 }),
});

export type LineDraft = Partial<EstimationLineRequest> & { kind: EstimationLineKind };

interface LineSheetProps {
  isOpen: boolean;
  onClose: () => void;
  draft: LineDraft;
  onSave: (line: EstimationLineRequest) => void;
  /** Given for a line that is already in the estimation. */
  onRemove?: () => void;
}

export function LineSheet({ isOpen, onClose, draft, onSave, onRemove }: LineSheetProps) {
  const format = useFormat();
  const form = useApiForm({
    schema,
    defaultValues: { desc: draft.desc ?? '', qty: String(draft.qty ?? 1), rate: String(draft.rate ?? '') },
    send: async (values) => onSave({ kind: draft.kind, ...values }),
    onSuccess: onClose,
  });
  const { control } = form;
  const [qty, rate] = useWatch({ control, name: ['qty', 'rate'] });
  const amount = calculateLineAmount({ qty: parseDecimal(qty) ?? 0, rate: parseDecimal(rate) ?? 0 }, format.currency);
  const { singular, example } = LINE_KIND_TEXT[draft.kind];

  return (
    <FormSheet
      title={singular}
      isOpen={isOpen}
      onClose={onClose}
      form={form}
      submitLabel={onRemove ? 'Update line' : 'Add line'}
    >
      <TextField control={control} name="desc" label="Description" placeholder={example} returnKeyType="next" />
      <Columns>
        <NumberField control={control} name="qty" label="Quantity" selectTextOnFocus />
        <MoneyField control={control} name="rate" label="Rate" selectTextOnFocus />
      </Columns>
      <Panel title="Amount" value={format.money(amount)} />
      {onRemove && (
        <Button
          variant="outline"
          icon="trash-can-outline"
          label="Remove line"
          onPress={() => {
            onRemove();
            onClose();
          }}
        />
      )}
    </FormSheet>
  );
}
