import { View } from 'react-native';

import { Button, Row, Skeleton } from '../../../components';
import { radius, spacing } from '../../../constants/theme';
import { createStyles, useOpenSettings, usePermission, type PagedQuery } from '../../../hooks';
import { useServices, type MapCircle } from '../../../services';
import { getGeofenceStatus } from '../geofenceStatus';
import { useLivePosition } from '../hooks/useLivePosition';
import { LOCATION_TEXT } from '../permissionText';
import { PositionRow } from './PositionRow';

const MAP_HEIGHT = 208;

/** The map, and under it the geofence status or the way to grant location access. */
export function SiteCard({ geofences }: { geofences: PagedQuery<MapCircle> }) {
  const { GeofenceMap, location } = useServices();
  const openSettings = useOpenSettings();
  const styles = useStyles();
  const { status, requestPermission } = usePermission(location);
  const { position, hasFailed } = useLivePosition(status === 'granted');
  const focusedGeofence = (position && getGeofenceStatus(position, geofences.items)?.geofence) ?? geofences.items[0];
  const isLoading = !geofences.isLoaded && !geofences.error && !geofences.isPaused;

  function renderStatus() {
    if (status === null || status === 'granted') {
      return <PositionRow position={position} hasFailed={hasFailed} geofences={geofences} />;
    }
    const { icon, title, message } = LOCATION_TEXT[status];
    return status === 'undetermined' ? (
      <>
        <Row
          icon="crosshairs-gps"
          title="Are you on site?"
          subtitle="Allow location to see your distance from the site."
        />
        <Button variant="outline" label="Allow location" onPress={requestPermission} style={styles.button} />
      </>
    ) : (
      <>
        <Row icon={icon} accent="warning" title={title} subtitle={message} />
        <Button variant="outline" label="Open settings" onPress={openSettings} style={styles.button} />
      </>
    );
  }

  return (
    <View style={styles.card}>
      {GeofenceMap && isLoading && <Skeleton height={MAP_HEIGHT} borderRadius={0} />}
      {GeofenceMap && focusedGeofence && (
        <GeofenceMap
          accessibilityLabel={`Map of ${focusedGeofence.name}`}
          circles={geofences.items}
          focusedCircleId={focusedGeofence.id}
          position={position}
          style={styles.map}
        />
      )}
      {renderStatus()}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  map: { height: MAP_HEIGHT },
  button: { marginHorizontal: spacing.lg, marginBottom: spacing.lg },
}));
