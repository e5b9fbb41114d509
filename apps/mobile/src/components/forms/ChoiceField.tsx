import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useDisclosure } from '../../hooks/useDisclosure';
import { SelectSheet } from '../overlays/SelectSheet';
import { Chip } from '../primitives/Chip';
import type { IconName } from '../primitives/Icon';
import type { Option } from '../primitives/options';
import { FieldShell, type FieldProps } from './FieldShell';
import { PickerButton } from './PickerButton';

type OptionValue = string | number;

interface ChoiceFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  options: readonly Option<OptionValue>[];
}

/** One of a few options, as chips. */
export function ChoiceField<Values extends FieldValues, Output>(props: ChoiceFieldProps<Values, Output>) {
  const { control, name, label, hint, options, isDisabled } = props;
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldShell label={label} hint={hint} error={fieldState.error?.message}>
      <View role="radiogroup" aria-label={label} style={styles.chips}>
        {options.map((option) => (
          <Chip
            key={option.value}
            label={option.label}
            isSelected={option.value === field.value}
            isDisabled={isDisabled}
            onPress={() => field.onChange(option.value)}
          />
        ))}
      </View>
    </FieldShell>
  );
}

/** Any number of a few options, as chips. Holds an array of values. */
export function MultiChoiceField<Values extends FieldValues, Output>(props: ChoiceFieldProps<Values, Output>) {
  const { control, name, label, hint, options, isDisabled } = props;
  const { field, fieldState } = useController({ control, name });
  const values: OptionValue[] = field.value ?? [];

  function toggleValue(value: OptionValue) {
    field.onChange(values.includes(value) ? values.filter((other) => other !== value) : [...values, value]);
  }

  return (
    <FieldShell label={label} hint={hint} error={fieldState.error?.message}>
      <View role="group" aria-label={label} style={styles.chips}>
        {options.map((option) => (
          <Chip
            key={option.value}
            role="checkbox"
            label={option.label}
            isSelected={values.includes(option.value)}
            isDisabled={isDisabled}
            onPress={() => toggleValue(option.value)}
          />
        ))}
      </View>
    </FieldShell>
  );
}

interface SelectFieldProps<Values extends FieldValues, Output> extends ChoiceFieldProps<Values, Output> {
  placeholder?: string;
  icon?: IconName;
  isClearable?: boolean;
}

/** One of many options, in a sheet. */
export function SelectField<Values extends FieldValues, Output>(props: SelectFieldProps<Values, Output>) {
  const { control, name, hint, options, isClearable, ...buttonProps } = props;
  const { field, fieldState } = useController({ control, name });
  const sheet = useDisclosure();
  return (
    <FieldShell label={props.label} hint={hint} error={fieldState.error?.message}>
      <PickerButton
        {...buttonProps}
        text={options.find((option) => option.value === field.value)?.label}
        hasError={fieldState.invalid}
        onPress={sheet.open}
        onClear={isClearable ? () => field.onChange(null) : undefined}
      />
      <SelectSheet<OptionValue>
        title={props.label}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </FieldShell>
  );
}

const styles = StyleSheet.create({ chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm } });
