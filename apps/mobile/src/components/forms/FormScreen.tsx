import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useFormState, type FieldValues } from 'react-hook-form';

import type { ApiForm } from '../../hooks/useApiForm';
import { Notice } from '../feedback/Notice';
import { Screen, type ScreenProps } from '../layout/Screen';
import { useConfirm } from '../overlays/ConfirmDialog';
import { DISCARD_PROMPT } from './discardPrompt';
import { SubmitButton } from './SubmitButton';

interface FormScreenProps<Values extends FieldValues, Output> extends Omit<ScreenProps, 'footer' | 'onRefresh'> {
  form: ApiForm<Values, Output>;
  submitLabel: string;
  isSubmitDisabled?: boolean;
}

/** A screen with its submit button pinned above the keyboard. It asks before unsaved input is discarded. */
export function FormScreen<Values extends FieldValues, Output>(props: FormScreenProps<Values, Output>) {
  const { form, submitLabel, isSubmitDisabled, ...screenProps } = props;
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { isDirty, errors } = useFormState({ control: form.control });

  usePreventRemove(isDirty, async ({ data }) => {
    if (form.isSaved() || (await confirm(DISCARD_PROMPT))) {
      navigation.dispatch(data.action);
    }
  });

  // The invalid field may be scrolled out of view.
  const hasFieldErrors = Object.keys(errors).length > 0 && !form.submitError;
  return (
    <Screen
      {...screenProps}
      footer={
        <>
          {hasFieldErrors && <Notice tone="warning" message="Check the highlighted fields." />}
          <SubmitButton form={form} label={submitLabel} isDisabled={isSubmitDisabled} />
        </>
      }
    />
  );
}
