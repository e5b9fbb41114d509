import type { Device } from '@crewfold/api-client';
import { StyleSheet, View } from 'react-native';

import { Card, Row, Text, Touchable } from '../../../components';
import { spacing } from '../../../constants/theme';
import { useFormat } from '../../../hooks';
import { formatMeasurement, formatMetricName, getDeviceStatus, getReadingAccent } from '../deviceText';
import { Sparkline } from './Sparkline';

export function DeviceCard({ device, onPress }: { device: Device; onPress: () => void }) {
  const format = useFormat();
  const status = getDeviceStatus(device);
  const readingTexts = device.metrics.map(
    ({ metric, value, unit }) => `${formatMetricName(metric)} ${formatMeasurement(value, unit)}`,
  );
  return (
    <Touchable label={[device.name, status.label, ...readingTexts].join(', ')} onPress={onPress}>
      <Card style={styles.card}>
        <Row isFlush icon="access-point" accent="blue" title={device.name} subtitle={device.location} status={status} />
        {device.metrics.map((reading) => (
          <View key={reading.metric} style={styles.reading}>
            <View style={styles.column}>
              <Text variant="caption">{formatMetricName(reading.metric)}</Text>
              <Text variant="section" color={reading.isAlerting ? 'error' : undefined} isTabular>
                {formatMeasurement(reading.value, reading.unit)}
              </Text>
              {reading.isStale && reading.at && (
                <Text variant="caption" color="warning">
                  Stale · {format.dateTime(reading.at)}
                </Text>
              )}
            </View>
            <View style={styles.column}>
              <Sparkline values={reading.sparkline} accent={getReadingAccent(reading)} height={34} />
            </View>
          </View>
        ))}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  reading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  column: { flex: 1 },
});
