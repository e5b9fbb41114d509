import { Row } from '../../../components';
import type { PagedQuery } from '../../../hooks';
import type { MapCircle } from '../../../services';
import { getGeofenceStatus } from '../geofenceStatus';
import type { LivePosition } from '../hooks/useLivePosition';

interface PositionRowProps extends LivePosition {
  geofences: PagedQuery<MapCircle>;
}

/** Says in words where the user stands, so that nothing depends on the map's tiles. */
export function PositionRow({ position, hasFailed, geofences }: PositionRowProps) {
  if (geofences.isLoaded && geofences.items.length === 0) {
    return (
      <Row
        icon="map-marker-plus-outline"
        accent="warning"
        title="No work sites yet"
        subtitle="HR needs to add one before you can check in."
      />
    );
  }
  if (hasFailed) {
    return (
      <Row
        icon="crosshairs-question"
        accent="warning"
        title="Can't find your location"
        subtitle="Move into the open and wait a moment."
      />
    );
  }
  if (!geofences.isLoaded && (geofences.error || geofences.isPaused)) {
    return (
      <Row
        icon="map-marker-question-outline"
        accent="slate"
        title="Work sites didn't load"
        subtitle="You can go ahead. Your location is checked when it syncs."
      />
    );
  }
  const status = position && getGeofenceStatus(position, geofences.items);
  if (!status) {
    return (
      <Row
        icon="crosshairs-gps"
        accent="slate"
        title="Finding your location…"
        subtitle="This is quickest in the open."
      />
    );
  }
  return (
    <Row
      icon={status.isAcceptable ? 'map-marker-check-outline' : 'map-marker-alert-outline'}
      accent={status.isAcceptable ? 'success' : 'warning'}
      title={status.title}
      subtitle={status.detail}
    />
  );
}
