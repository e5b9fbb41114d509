import type { HistoryInterval, LatestReading, MetricHistory } from '@crewfold/api-client';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';

import { createValueScale, Text, VALUE_AXIS_WIDTH, ValueAxis } from '../../../components';
import { useFormat, useTheme } from '../../../hooks';
import { buildHistoryPaths, splitAtGaps } from './historyPaths';

export const CHART_HEIGHT = 180;
const STROKE_WIDTH = 2;
const DAY_MS = 24 * 60 * 60_000;

interface HistoryChartProps {
  history: MetricHistory;
  reading: LatestReading;
  staleAfterMinutes: number;
}

/** The mean as a line, the extremes as a band, and each limit as a dashed line. */
export function HistoryChart({ history, reading, staleAfterMinutes }: HistoryChartProps) {
  const format = useFormat();
  const { colors, getTint } = useTheme();
  const [width, setWidth] = useState(0);
  const { intervals } = history;
  const [start, end, intervalMs] = [Date.parse(history.start), Date.parse(history.end), history.intervalSeconds * 1000];
  const limits = [reading.minValue, reading.maxValue].filter((limit) => limit !== null);
  const extremes = intervals.flatMap(({ minValue, maxValue }) => [minValue, maxValue]);
  const scale = createValueScale([...limits, ...extremes], CHART_HEIGHT);
  const getX = (interval: HistoryInterval) =>
    VALUE_AXIS_WIDTH +
    ((Date.parse(interval.start) + intervalMs / 2 - start) / (end - start)) * (width - VALUE_AXIS_WIDTH);
  const runs = splitAtGaps(intervals, intervalMs + staleAfterMinutes * 60_000);
  const { line, band } = buildHistoryPaths(runs, getX, scale.getY);
  const formatTick = (time: number) =>
    end - start > DAY_MS ? format.date(format.dateOf(time), 'short') : format.time(time);

  return (
    <View aria-hidden onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      <Svg width="100%" height={CHART_HEIGHT}>
        <ValueAxis scale={scale} />
        <Path d={band} fill={getTint('blue', 0.18)} stroke={getTint('blue', 0.18)} strokeWidth={STROKE_WIDTH} />
        {limits.map((limit, index) => (
          <Line
            key={index}
            x1={VALUE_AXIS_WIDTH}
            x2="100%"
            y1={scale.getY(limit)}
            y2={scale.getY(limit)}
            stroke={colors.error}
            strokeWidth={1.5}
            strokeDasharray={[5, 4]}
          />
        ))}
        <Path
          d={line}
          fill="none"
          stroke={colors.blue}
          strokeWidth={STROKE_WIDTH}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
      <View style={styles.timeAxis}>
        {[formatTick(start), formatTick((start + end) / 2), 'Now'].map((label) => (
          <Text key={label} variant="pill" color="textSecondary" maxFontSizeMultiplier={1.3}>
            {label}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  timeAxis: { flexDirection: 'row', justifyContent: 'space-between', marginStart: VALUE_AXIS_WIDTH },
});
