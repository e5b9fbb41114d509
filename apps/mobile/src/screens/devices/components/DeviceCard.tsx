import type { Device } from '@crewfold/api-client';
import { StyleSheet, View } from 'react-native';

import { Card, Columns, Row, Text, Touchable } from '../../../components';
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
          <Columns key={reading.metric}>
            <View>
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
            <Sparkline values={reading.sparkline} accent={getReadingAccent(reading)} height={40} />
          </Columns>
        ))}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
