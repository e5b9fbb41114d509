import { useNavigation } from '@react-navigation/native';

import { ListFooter, ListPlaceholder, Section } from '../../../components';
import { useDevices } from '../useDevices';
import { DeviceCard } from './DeviceCard';

const MAX_CARD_COUNT = 10;

/** The manufacturing hub's devices. Those that are out of range come first, and revoked ones are left out. */
export function LatestReadingsSection() {
  const navigation = useNavigation();
  const query = useDevices();
  const devices = query.items.filter((device) => !device.isRevoked);
  const alertingDevices = devices.filter((device) => device.metrics.some((reading) => reading.isAlerting));
  const shownDevices = [...new Set([...alertingDevices, ...devices])].slice(0, MAX_CARD_COUNT);
  const openList = () => navigation.navigate('Devices', { screen: 'DeviceList' });
  return (
    <Section title="Latest readings" action={{ label: 'All devices', onPress: openList }}>
      {shownDevices.length === 0 && (
        <ListPlaceholder
          query={query}
          empty={{
            icon: 'access-point',
            accent: 'blue',
            title: 'No devices connected',
            message: 'Once an admin registers a sensor or a machine, its readings show here.',
          }}
        />
      )}
      {shownDevices.length > 0 && <ListFooter query={query} />}
      {shownDevices.map((device) => (
        <DeviceCard
          key={device.id}
          device={device}
          onPress={() => navigation.navigate('Devices', { screen: 'Device', params: { id: device.id } })}
        />
      ))}
    </Section>
  );
}
