import type { Colleague } from '@crewfold/api-client';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { FieldShell, Input, Row, type FieldProps } from '../../../components';
import { spacing } from '../../../constants/theme';
import { formatHours } from '../../../utils/numbers';
import { HOURS_KEYBOARD } from '../hours';

interface MemberHoursRowProps<Values extends FieldValues, Output> extends Pick<
  FieldProps<Values, Output>,
  'control' | 'name'
> {
  member: Colleague;
  /** Undefined while it is unknown. */
  loggedHours: number | undefined;
}

function describeLoggedHours(hours: number): string {
  return hours > 0 ? `${formatHours(hours)} already logged` : 'Nothing logged yet';
}

export function MemberHoursRow<Values extends FieldValues, Output>(props: MemberHoursRowProps<Values, Output>) {
  const { control, name, member, loggedHours } = props;
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <View style={styles.row}>
      <FieldShell error={fieldState.error?.message}>
        <Row
          isFlush
          avatarName={member.name}
          title={member.name}
          subtitle={loggedHours === undefined ? member.jobTitle : describeLoggedHours(loggedHours)}
          action={
            <View style={styles.input}>
              <Input
                ref={ref}
                label={`Hours for ${member.name}`}
                value={value ?? ''}
                placeholder="–"
                keyboardType={HOURS_KEYBOARD}
                returnKeyType="next"
                submitBehavior="submit"
                selectTextOnFocus
                hasError={fieldState.invalid}
                onChangeText={onChange}
                onBlur={onBlur}
                onSubmitEditing={() => KeyboardController.setFocusTo('next')}
                style={styles.hours}
              />
            </View>
          }
        />
      </FieldShell>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  input: { width: 80, marginStart: spacing.sm },
  hours: { textAlign: 'center' },
});
