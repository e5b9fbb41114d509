import type { ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';

/** The props that every field takes. */
export interface FieldProps<Input extends FieldValues, Output> {
  control: Control<Input, unknown, Output>;
  name: FieldPath<Input>;
  label: string;
  hint?: string;
  isDisabled?: boolean;
}

interface FieldShellProps {
  label?: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** A label above a control, and its error or hint below. */
export function FieldShell({ label, hint, error, children }: FieldShellProps) {
  return (
    <View style={styles.field}>
      {label ? (
        <Text variant="label" accessible={false} importantForAccessibility="no">
          {label}
        </Text>
      ) : null}
      {children}
      {error ? (
        <View style={styles.error}>
          <Icon name="alert-circle-outline" size={17} color="error" />
          <Text variant="caption" color="error" role="alert" aria-live="polite" style={styles.errorText}>
            {error}
          </Text>
        </View>
      ) : null}
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  error: { flexDirection: 'row', gap: spacing.xs + 2 },
  errorText: { flex: 1 },
});
