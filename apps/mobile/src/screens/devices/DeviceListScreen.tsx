import { useState } from 'react';

import { IconButton, PagedList, Screen, SearchField } from '../../components';
import { ACCESS } from '../../constants/access';
import { useAccess } from '../../hooks';
import type { DevicesStackParamList } from '../../navigation/DevicesStack';
import type { DomainScreenProps } from '../../navigation/types';
import { DeviceCard } from './components/DeviceCard';
import { useDevices } from './useDevices';

export function DeviceListScreen({ navigation }: DomainScreenProps<DevicesStackParamList, 'DeviceList'>) {
  const isAdmin = useAccess(ACCESS.admin);
  const [search, setSearch] = useState('');
  const query = useDevices(search);
  const register = { label: 'Register a device', onPress: () => navigation.navigate('DeviceForm') };
  return (
    <Screen
      title="Devices"
      isScrollable={false}
      actions={isAdmin && <IconButton icon="plus" variant="solid" {...register} />}
      toolbar={<SearchField label="Search devices" onSearch={setSearch} />}
    >
      <PagedList
        query={query}
        variant="cards"
        isFiltered={search !== ''}
        renderItem={(device) => (
          <DeviceCard device={device} onPress={() => navigation.navigate('Device', { id: device.id })} />
        )}
        empty={{
          icon: 'access-point',
          accent: 'blue',
          title: 'No devices yet',
          message: isAdmin
            ? 'Register a sensor or a machine to see its readings here.'
            : 'Ask an admin to register your sensors and machines.',
          action: isAdmin ? register : undefined,
        }}
      />
    </Screen>
  );
}
