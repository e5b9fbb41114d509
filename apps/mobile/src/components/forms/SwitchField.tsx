import { useController, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import { MIN_TARGET_SIZE, radius, spacing } from '../../constants/theme';
import { createStyles } from '../../hooks/useTheme';
import { useServices } from '../../services';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { FieldShell, type FieldProps } from './FieldShell';

interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

/** A switch whose whole row is the touch target. */
export function SwitchRow({ label, hint, value, onChange, isDisabled }: SwitchRowProps) {
  const styles = useStyles();
  const { haptics } = useServices();
  return (
    <Touchable
      role="switch"
      label={label}
      accessibilityHint={hint}
      aria-checked={value}
      disabled={isDisabled}
      style={styles.row}
      onPress={() => {
        haptics.playSelection();
        onChange(!value);
      }}
    >
      <View style={styles.text}>
        <Text variant="title">{label}</Text>
        {hint ? <Text variant="caption">{hint}</Text> : null}
      </View>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

export function SwitchField<Values extends FieldValues, Output>({
  control,
  name,
  ...rowProps
}: FieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldShell error={fieldState.error?.message}>
      <SwitchRow {...rowProps} value={Boolean(field.value)} onChange={field.onChange} />
    </FieldShell>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { minHeight: MIN_TARGET_SIZE, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  track: { width: 50, padding: 3, borderRadius: radius.pill, backgroundColor: colors.fieldBorder },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: { width: 24, height: 24, borderRadius: radius.pill, backgroundColor: colors.onGradient },
}));
