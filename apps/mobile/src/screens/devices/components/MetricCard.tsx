import type { LatestReading } from '@crewfold/api-client';
import { StyleSheet, View } from 'react-native';

import { Card, Divider, Row, StatusPill, Text } from '../../../components';
import { spacing } from '../../../constants/theme';
import { useFormat } from '../../../hooks';
import { describeThresholds, formatMeasurement, formatMetricName, getReadingAccent } from '../deviceText';
import { Sparkline } from './Sparkline';

interface MetricCardProps {
  reading: LatestReading;
  onOpenHistory: () => void;
  onEditThresholds: () => void;
}

export function MetricCard({ reading, onOpenHistory, onEditThresholds }: MetricCardProps) {
  const format = useFormat();
  const { unit, at } = reading;
  const means = reading.sparkline.filter((mean) => mean !== null);
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <View accessible style={styles.figure}>
          <Text variant="title">{formatMetricName(reading.metric)}</Text>
          <Text variant="display" color={reading.isAlerting ? 'error' : undefined} isTabular>
            {formatMeasurement(reading.value, unit)}
          </Text>
          <Text variant="caption">{at ? format.dateTime(at) : 'No readings yet'}</Text>
        </View>
        {reading.isStale && <StatusPill label="Stale" accent="warning" />}
      </View>
      {means.length > 0 && (
        <>
          <Sparkline values={reading.sparkline} accent={getReadingAccent(reading)} height={72} />
          <Text variant="caption">
            Last 24 hours: {formatMeasurement(Math.min(...means), '')} to {formatMeasurement(Math.max(...means), unit)},
            by hourly average
          </Text>
        </>
      )}
      <Divider />
      <Row isFlush title="History" subtitle="Up to 30 days, and every reading" onPress={onOpenHistory} />
      <Divider />
      <Row isFlush title="Limits" subtitle={describeThresholds(reading)} onPress={onEditThresholds} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  figure: { flex: 1 },
});
