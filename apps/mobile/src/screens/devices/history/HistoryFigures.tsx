import type { HistoryInterval } from '@crewfold/api-client';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components';
import { spacing } from '../../../constants/theme';
import { formatMeasurement } from '../deviceText';

/** The lowest, average and highest of all the readings in `intervals`, which must not be empty. */
export function HistoryFigures({ intervals, unit }: { intervals: readonly HistoryInterval[]; unit: string }) {
  const readingCount = intervals.reduce((sum, interval) => sum + interval.readingCount, 0);
  const total = intervals.reduce((sum, interval) => sum + interval.mean * interval.readingCount, 0);
  const figures = [
    { label: 'Lowest', value: Math.min(...intervals.map(({ minValue }) => minValue)) },
    { label: 'Average', value: total / readingCount },
    { label: 'Highest', value: Math.max(...intervals.map(({ maxValue }) => maxValue)) },
  ];
  return (
    <View style={styles.figures}>
      {figures.map(({ label, value }) => (
        <View key={label} accessible style={styles.figure}>
          <Text variant="caption">{label}</Text>
          <Text variant="title" isTabular>
            {formatMeasurement(value, unit)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  figure: { flexGrow: 1 },
});
