import type { FieldValues } from 'react-hook-form';
import { Platform } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import { formatAmountInput } from '../../utils/numbers';
import { Text } from '../primitives/Text';
import { TextField, type TextFieldProps } from './TextField';

type NumberFieldProps<Values extends FieldValues, Output> = TextFieldProps<Values, Output> & {
  /** Shown after the number, such as "hours". */
  unit?: string;
  /** Shows a keypad with a minus sign. */
  isSigned?: boolean;
};

const SIGNED_KEYBOARD = Platform.select({ ios: 'numbers-and-punctuation', default: 'numeric' } as const);

/** Holds the typed text. Validate it with `requireNumber` or `allowNumber`. */
export function NumberField<Values extends FieldValues, Output>({
  unit,
  isSigned,
  ...props
}: NumberFieldProps<Values, Output>) {
  return (
    <TextField
      keyboardType={isSigned ? SIGNED_KEYBOARD : 'decimal-pad'}
      autoCorrect={false}
      trailing={unit ? <Text color="textSecondary">{unit}</Text> : undefined}
      {...props}
    />
  );
}

export function MoneyField<Values extends FieldValues, Output>(props: NumberFieldProps<Values, Output>) {
  const format = useFormat();
  return (
    <NumberField
      unit={format.currency}
      placeholder={format.amount(0)}
      formatText={(text) => formatAmountInput(text, format.currency)}
      {...props}
    />
  );
}
