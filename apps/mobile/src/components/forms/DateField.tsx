import { format as formatWithPattern, parseISO } from 'date-fns';
import { useController, type FieldValues } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { useDisclosure } from '../../hooks/useDisclosure';
import { useFormat } from '../../hooks/useFormat';
import { useTheme } from '../../hooks/useTheme';
import { useServices } from '../../services';
import { toIsoDate } from '../../utils/dates';
import { FieldShell, type FieldProps } from './FieldShell';
import { PickerButton } from './PickerButton';

/** A day with no daylight-saving change, on which every time exists. */
const TIME_REFERENCE_DATE = '2000-01-05';
const DEFAULT_TIME = '09:00';

interface DatePickerProps {
  label: string;
  value: string | null;
  onChange: (value: string) => void;
  onClear?: () => void;
  minDate?: string;
  maxDate?: string;
  placeholder?: string;
  hasError?: boolean;
  isDisabled?: boolean;
}

function PlatformPicker({
  mode,
  value,
  onChange,
  minDate,
  maxDate,
  ...buttonProps
}: DatePickerProps & { mode: 'date' | 'time' }) {
  const { DateTimePicker } = useServices();
  const { isDark } = useTheme();
  const format = useFormat();
  const picker = useDisclosure();
  const isDate = mode === 'date';
  return (
    <>
      <PickerButton
        {...buttonProps}
        text={value && isDate ? format.date(value, 'short') : value}
        icon={isDate ? 'calendar-outline' : 'clock-outline'}
        hasChevron={false}
        onPress={() => {
          Keyboard.dismiss();
          picker.open();
        }}
      />
      <DateTimePicker
        isVisible={picker.isOpen}
        mode={mode}
        date={parseISO(isDate ? value || format.today() : `${TIME_REFERENCE_DATE}T${value || DEFAULT_TIME}`)}
        minimumDate={minDate ? parseISO(minDate) : undefined}
        maximumDate={maxDate ? parseISO(`${maxDate}T23:59`) : undefined}
        is24Hour
        isDarkModeEnabled={isDark}
        onCancel={picker.close}
        onConfirm={(date) => {
          picker.close();
          onChange(isDate ? toIsoDate(date) : formatWithPattern(date, 'HH:mm'));
        }}
      />
    </>
  );
}

/** Picks a `YYYY-MM-DD` date outside a form, such as a report's period. */
export function DatePicker(props: DatePickerProps) {
  return <PlatformPicker mode="date" {...props} />;
}

interface DateFieldProps<Values extends FieldValues, Output>
  extends FieldProps<Values, Output>, Pick<DatePickerProps, 'minDate' | 'maxDate' | 'placeholder'> {
  isClearable?: boolean;
  /** Called after the user picks, to move a dependent field. */
  onPicked?: (value: string) => void;
}

function PlatformPickerField<Values extends FieldValues, Output>(
  props: DateFieldProps<Values, Output> & { mode: 'date' | 'time' },
) {
  const { control, name, hint, isClearable, onPicked, ...pickerProps } = props;
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldShell label={props.label} hint={hint} error={fieldState.error?.message}>
      <PlatformPicker
        {...pickerProps}
        value={field.value}
        hasError={fieldState.invalid}
        onClear={isClearable ? () => field.onChange('') : undefined}
        onChange={(value) => {
          field.onChange(value);
          onPicked?.(value);
        }}
      />
    </FieldShell>
  );
}

/** Holds `YYYY-MM-DD`, or '' when empty. */
export function DateField<Values extends FieldValues, Output>(props: DateFieldProps<Values, Output>) {
  return <PlatformPickerField mode="date" {...props} />;
}

/** Holds `HH:mm`, or '' when empty. */
export function TimeField<Values extends FieldValues, Output>(
  props: Omit<DateFieldProps<Values, Output>, 'minDate' | 'maxDate'>,
) {
  return <PlatformPickerField mode="time" {...props} />;
}
