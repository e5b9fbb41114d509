import type { ReportRow } from '@crewfold/api-client';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, G } from 'react-native-svg';

import { Card, Text } from '../../../components';
import { spacing, type Accent } from '../../../constants/theme';
import { useTheme } from '../../../hooks';
import { listCostSlices } from './chartData';
import { LegendItem } from './LegendItem';

const SIZE = 116;
const THICKNESS = 20;
const RADIUS = (SIZE - THICKNESS) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const SLICE_GAP = 2;
const MIN_LEGEND_WIDTH = 160;
const ACCENTS: readonly Accent[] = ['primary', 'cyan', 'orange', 'pink', 'slate'];

export function CostChart({ rows }: { rows: readonly ReportRow[] }) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const slices = listCostSlices(rows).map((slice, index, allSlices) => ({
    ...slice,
    accent: ACCENTS[index] ?? 'slate',
    start: allSlices.slice(0, index).reduce((sum, { share }) => sum + share, 0),
  }));
  if (slices.length === 0) {
    return null;
  }
  return (
    <Card>
      <Text variant="title" role="heading">
        Costs by account
      </Text>
      <View style={styles.content}>
        <Svg aria-hidden width={SIZE} height={SIZE}>
          <G transform={`rotate(-90 ${SIZE / 2} ${SIZE / 2})`}>
            {slices.map(({ accent, share, start }) => (
              <Circle
                key={accent}
                cx={SIZE / 2}
                cy={SIZE / 2}
                r={RADIUS}
                fill="none"
                stroke={colors[accent]}
                strokeWidth={THICKNESS}
                strokeDasharray={[Math.max(share * CIRCUMFERENCE - SLICE_GAP, 1), CIRCUMFERENCE]}
                strokeDashoffset={-start * CIRCUMFERENCE}
              />
            ))}
          </G>
        </Svg>
        <View style={[styles.legend, { flexBasis: MIN_LEGEND_WIDTH * fontScale }]}>
          {slices.map(({ accent, name, share }) => (
            <LegendItem key={accent} accent={accent} name={name} value={`${Math.round(share * 100)}%`} />
          ))}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center', gap: spacing.lg },
  legend: { flexGrow: 1, flexShrink: 1, gap: spacing.sm },
});
