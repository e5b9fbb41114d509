import { useGetDevice, type LatestReading } from '@crewfold/api-client';
import { useState } from 'react';

import { IconButton, IdentityCard, Notice, QueryView, Screen } from '../../components';
import { ACCESS } from '../../constants/access';
import { useAccess, useDisclosure } from '../../hooks';
import type { DevicesStackParamList } from '../../navigation/DevicesStack';
import type { DomainScreenProps } from '../../navigation/types';
import { KeySection } from './components/KeySection';
import { MetricCard } from './components/MetricCard';
import { ThresholdsSheet } from './components/ThresholdsSheet';
import { getDeviceStatus } from './deviceText';
import { usePollInterval } from './useDevices';

export function DeviceDetailScreen({ route, navigation }: DomainScreenProps<DevicesStackParamList, 'Device'>) {
  const { id } = route.params;
  const isAdmin = useAccess(ACCESS.admin);
  const query = useGetDevice(id, { query: { refetchInterval: usePollInterval() } });
  const sheet = useDisclosure();
  const [editedReading, setEditedReading] = useState<LatestReading | null>(null);

  function editThresholds(reading: LatestReading) {
    setEditedReading(reading);
    sheet.open();
  }

  return (
    <Screen
      title="Device"
      onRefresh={query.refetch}
      actions={
        isAdmin && (
          <IconButton icon="pencil-outline" label="Edit" onPress={() => navigation.navigate('DeviceForm', { id })} />
        )
      }
    >
      <QueryView query={query}>
        {(device) => (
          <>
            <IdentityCard
              title={device.name}
              subtitle={device.location}
              icon="access-point"
              accent="blue"
              status={getDeviceStatus(device)}
            />
            {device.metrics.length === 0 && (
              <Notice tone="info" message="Measurements appear here as soon as the device sends its first readings." />
            )}
            {device.metrics.map((reading) => (
              <MetricCard
                key={reading.metric}
                reading={reading}
                onOpenHistory={() => navigation.navigate('MetricHistory', { id, metric: reading.metric })}
                onEditThresholds={() => editThresholds(reading)}
              />
            ))}
            {isAdmin && <KeySection device={device} />}
          </>
        )}
      </QueryView>
      {editedReading && (
        <ThresholdsSheet deviceId={id} reading={editedReading} isOpen={sheet.isOpen} onClose={sheet.close} />
      )}
    </Screen>
  );
}
