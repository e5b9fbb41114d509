import { StyleSheet, View } from 'react-native';

import { radius, type Accent, type ColorName } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  value: number;
  /** A lighter part after `value`, from 0 to 1. */
  pendingValue?: number;
  accent?: Accent;
  trackColor?: ColorName;
}

function toPercent(ratio: number): number {
  return Math.round(Math.min(Math.max(ratio || 0, 0), 1) * 100);
}

export function ProgressBar({
  label,
  value,
  pendingValue = 0,
  accent = 'primary',
  trackColor = 'sunken',
}: ProgressBarProps) {
  const { colors, getTint } = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={toPercent(value)}
      style={[styles.track, { backgroundColor: colors[trackColor] }]}
    >
      <View style={{ width: `${toPercent(value)}%`, backgroundColor: colors[accent] }} />
      <View style={{ width: `${toPercent(pendingValue)}%`, backgroundColor: getTint(accent, 0.45) }} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, flexDirection: 'row', borderRadius: radius.pill, overflow: 'hidden' },
});
