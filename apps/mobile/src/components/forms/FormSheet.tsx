import { useEffect, useEffectEvent } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';

import type { ApiForm } from '../../hooks/useApiForm';
import { useConfirm } from '../overlays/ConfirmDialog';
import { Sheet, type SheetProps } from '../overlays/Sheet';
import type { ButtonVariant } from '../primitives/Button';
import { DISCARD_PROMPT } from './discardPrompt';
import { SubmitButton } from './SubmitButton';

interface FormSheetProps<Values extends FieldValues, Output> extends Omit<SheetProps, 'isLocked' | 'isFlush'> {
  form: ApiForm<Values, Output>;
  submitLabel: string;
  submitVariant?: ButtonVariant;
}

/** A short form in a sheet. Each opening starts from the form's current `defaultValues`. Close it in `onSuccess`. */
export function FormSheet<Values extends FieldValues, Output>(props: FormSheetProps<Values, Output>) {
  const { form, submitLabel, submitVariant, onClose, children, ...sheetProps } = props;
  const confirm = useConfirm();
  const { isDirty } = useFormState({ control: form.control });
  const restartForm = useEffectEvent(() => form.restart());

  useEffect(() => {
    if (props.isOpen) {
      restartForm();
    }
  }, [props.isOpen]);

  async function requestClose() {
    if (!isDirty || form.isSaved() || (await confirm(DISCARD_PROMPT))) {
      onClose();
    }
  }

  return (
    <Sheet {...sheetProps} isLocked={isDirty} onClose={requestClose}>
      {children}
      <SubmitButton form={form} label={submitLabel} variant={submitVariant} />
    </Sheet>
  );
}
