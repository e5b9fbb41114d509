import { z } from 'zod';

import { useApiForm } from '../../hooks/useApiForm';
import { requireText } from '../../utils/fieldSchemas';
import type { SheetProps } from '../overlays/Sheet';
import { FormSheet } from './FormSheet';
import { TextField } from './TextField';

const schema = z.object({ reason: requireText('Enter a reason', 500) });

interface ReasonSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose' | 'title' | 'subtitle'> {
  submitLabel: string;
  placeholder?: string;
  isDestructive?: boolean;
  /** The sheet closes when this resolves, and shows the error when it rejects. */
  send: (reason: string, context: { id: string }) => Promise<unknown>;
  invalidates?: readonly string[];
  successMessage?: string;
}

export function ReasonSheet({
  send,
  invalidates,
  successMessage,
  placeholder,
  isDestructive,
  ...sheetProps
}: ReasonSheetProps) {
  const form = useApiForm({
    schema,
    defaultValues: { reason: '' },
    send: ({ reason }, context) => send(reason, context),
    invalidates,
    successMessage,
    onSuccess: () => sheetProps.onClose(),
  });
  return (
    <FormSheet {...sheetProps} form={form} submitVariant={isDestructive ? 'danger' : 'solid'}>
      <TextField control={form.control} name="reason" label="Reason" placeholder={placeholder} multiline autoFocus />
    </FormSheet>
  );
}
