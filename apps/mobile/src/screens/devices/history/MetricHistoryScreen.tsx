import {
  getListDeviceReadingsQueryKey,
  listDeviceReadings,
  useGetDevice,
  useGetMetricHistory,
  type Device,
  type GetMetricHistoryPeriod,
  type LatestReading,
} from '@crewfold/api-client';
import { useState } from 'react';

import {
  Card,
  PagedList,
  QueryScreen,
  QueryView,
  Row,
  Screen,
  SegmentedControl,
  Skeleton,
  Text,
  toOptions,
} from '../../../components';
import { useFormat, usePagedQuery } from '../../../hooks';
import type { DevicesStackParamList } from '../../../navigation/DevicesStack';
import type { DomainScreenProps } from '../../../navigation/types';
import { formatInTimezone } from '../../../utils/dates';
import { describeThresholds, formatMeasurement, formatMetricName, getLimitStatus } from '../deviceText';
import { CHART_HEIGHT, HistoryChart } from './HistoryChart';
import { HistoryFigures } from './HistoryFigures';

const PERIOD_OPTIONS = toOptions({ hour: 'Hour', day: 'Day', week: 'Week', month: 'Month' });

function MetricHistory({ device, reading }: { device: Device; reading: LatestReading }) {
  const format = useFormat();
  const { metric, unit } = reading;
  const [period, setPeriod] = useState<GetMetricHistoryPeriod>('day');
  const history = useGetMetricHistory(device.id, { metric, period });
  const readings = usePagedQuery(getListDeviceReadingsQueryKey(device.id, { metric }), (cursor, signal) =>
    listDeviceReadings(device.id, { metric, cursor }, signal),
  );

  const chart = (
    <Card>
      <SegmentedControl options={PERIOD_OPTIONS} value={period} onChange={setPeriod} />
      <QueryView query={history} skeleton={<Skeleton height={CHART_HEIGHT} />}>
        {(loadedHistory) =>
          loadedHistory.intervals.length === 0 ? (
            <Text color="textSecondary" isCentered>
              No readings in the last {period}.
            </Text>
          ) : (
            <>
              <HistoryFigures intervals={loadedHistory.intervals} unit={unit} />
              <HistoryChart history={loadedHistory} reading={reading} staleAfterMinutes={device.staleAfterMinutes} />
              <Text variant="caption">{describeThresholds(reading)}</Text>
            </>
          )
        }
      </QueryView>
    </Card>
  );

  return (
    <Screen title={formatMetricName(metric)} subtitle={device.name} isScrollable={false}>
      <PagedList
        query={{ ...readings, refetch: () => Promise.all([readings.refetch(), history.refetch()]) }}
        header={readings.items.length > 0 && chart}
        getKey={({ at }) => at}
        getGroupTitle={({ at }) => format.relativeDate(format.dateOf(at))}
        renderItem={({ at, value }) => (
          <Row
            title={formatInTimezone(at, format.timezone, 'HH:mm:ss')}
            value={formatMeasurement(value, unit)}
            status={getLimitStatus(value, reading)}
          />
        )}
        empty={{
          icon: 'chart-line',
          accent: 'blue',
          title: 'No readings yet',
          message: 'They appear here as soon as the device sends them.',
        }}
      />
    </Screen>
  );
}

export function MetricHistoryScreen({ route }: DomainScreenProps<DevicesStackParamList, 'MetricHistory'>) {
  const { id, metric } = route.params;
  const query = useGetDevice(id);
  return (
    <QueryScreen title={formatMetricName(metric)} query={query}>
      {(device) => {
        const reading = device.metrics.find((candidate) => candidate.metric === metric);
        return reading && <MetricHistory device={device} reading={reading} />;
      }}
    </QueryScreen>
  );
}
