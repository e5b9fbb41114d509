import { format as formatWithPattern, parseISO } from 'date-fns';
import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import { radius, spacing } from '../../constants/theme';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useFormat } from '../../hooks/useFormat';
import { createStyles } from '../../hooks/useTheme';
import { formatMonth } from '../../utils/dates';
import { Stepper } from '../layout/Stepper';
import { Sheet } from '../overlays/Sheet';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { FieldShell, type FieldProps } from './FieldShell';
import { PickerButton } from './PickerButton';

interface MonthRange {
  minMonth?: string;
  maxMonth?: string;
}

interface MonthGridProps extends MonthRange {
  value: string | null;
  onChange: (month: string) => void;
}

export function MonthGrid({ value, onChange, minMonth = '0000-01', maxMonth = '9999-12' }: MonthGridProps) {
  const styles = useStyles();
  const format = useFormat();
  const [year, setYear] = useState(() => Number((value || format.today()).slice(0, 4)));
  const months = Array.from({ length: 12 }, (_, index) => `${year}-${String(index + 1).padStart(2, '0')}`);
  return (
    <>
      <Stepper
        title={String(year)}
        unit="year"
        onStep={(step) => setYear(year + step)}
        hasPrevious={`${year}-01` > minMonth}
        hasNext={`${year}-12` < maxMonth}
      />
      <View role="radiogroup" aria-label="Month" style={styles.grid}>
        {months.map((month) => (
          <Touchable
            key={month}
            role="radio"
            label={formatMonth(month)}
            aria-checked={month === value}
            disabled={month < minMonth || month > maxMonth}
            onPress={() => onChange(month)}
            style={[styles.month, month === value && styles.selected]}
          >
            <Text variant="control" color={month === value ? 'onPrimary' : 'text'}>
              {formatWithPattern(parseISO(month), 'MMM')}
            </Text>
          </Touchable>
        ))}
      </View>
    </>
  );
}

/** Holds `YYYY-MM`, or '' when empty. */
export function MonthField<Values extends FieldValues, Output>(props: FieldProps<Values, Output> & MonthRange) {
  const { control, name, label, hint, isDisabled, ...range } = props;
  const { field, fieldState } = useController({ control, name });
  const sheet = useDisclosure();
  return (
    <FieldShell label={label} hint={hint} error={fieldState.error?.message}>
      <PickerButton
        label={label}
        text={field.value && formatMonth(field.value)}
        icon="calendar-month-outline"
        hasError={fieldState.invalid}
        isDisabled={isDisabled}
        onPress={sheet.open}
      />
      <Sheet title={label} isOpen={sheet.isOpen} onClose={sheet.close}>
        <MonthGrid
          {...range}
          value={field.value}
          onChange={(month) => {
            sheet.close();
            field.onChange(month);
          }}
        />
      </Sheet>
    </FieldShell>
  );
}

const useStyles = createStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  month: {
    flexGrow: 1,
    flexBasis: '30%',
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
    backgroundColor: colors.background,
  },
  selected: { backgroundColor: colors.primary },
}));
