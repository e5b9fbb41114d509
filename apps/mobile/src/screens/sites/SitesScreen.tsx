import { getListGeofencesQueryKey, listGeofences } from '@crewfold/api-client';
import { useState } from 'react';

import { IconButton, PagedList, Row, Screen, SearchField } from '../../components';
import { usePagedQuery } from '../../hooks';
import type { AttendanceStackParamList } from '../../navigation/AttendanceStack';
import type { DomainScreenProps } from '../../navigation/types';
import { formatDistance } from '../attendance/geofenceStatus';

export function SitesScreen({ navigation }: DomainScreenProps<AttendanceStackParamList, 'Sites'>) {
  const [search, setSearch] = useState('');
  const query = usePagedQuery(getListGeofencesQueryKey({ search }), (cursor, signal) =>
    listGeofences({ search, cursor }, signal),
  );
  const openNewSite = () => navigation.navigate('SiteForm');

  return (
    <Screen
      title="Sites"
      isScrollable={false}
      actions={<IconButton icon="plus" label="Add a site" variant="solid" onPress={openNewSite} />}
      toolbar={<SearchField label="Search sites" onSearch={setSearch} />}
    >
      <PagedList
        query={query}
        isFiltered={search !== ''}
        renderItem={(site) => (
          <Row
            icon="map-marker-radius-outline"
            accent="teal"
            title={site.name}
            subtitle={`Check in within ${formatDistance(site.radiusM)} of the centre`}
            onPress={() => navigation.navigate('SiteForm', { id: site.id })}
          />
        )}
        empty={{
          icon: 'map-marker-plus-outline',
          title: 'No sites yet',
          message: 'People can check in only inside a site. Add the first one.',
          action: { label: 'Add a site', icon: 'plus', onPress: openNewSite },
        }}
      />
    </Screen>
  );
}
