import { StyleSheet, View } from 'react-native';

import { Chip } from '../../../components';
import { spacing } from '../../../constants/theme';
import { formatHours } from '../../../utils/numbers';

const PRESET_HOURS = [2, 4, 8, 10];

/** `value` is the text of the hours input that the presets fill. */
export function HoursPresets({ value, onChange }: { value: string; onChange: (value: string) => void }) {
  return (
    <View role="radiogroup" aria-label="Usual hours" style={styles.chips}>
      {PRESET_HOURS.map((hours) => (
        <Chip
          key={hours}
          label={formatHours(hours)}
          isSelected={value === String(hours)}
          onPress={() => onChange(String(hours))}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm } });
