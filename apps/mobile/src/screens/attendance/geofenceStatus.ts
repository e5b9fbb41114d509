import type { MapCircle, Position } from '../../services';
import { calculateDistanceM } from '../../services/geometry';

/** The server's limit. The app only previews it. */
const MAX_ACCURACY_M = 100;

export interface GeofenceStatus {
  /** The nearest geofence that contains the position, or else the one with the nearest edge. */
  geofence: MapCircle;
  isAcceptable: boolean;
  title: string;
  detail: string;
}

export function formatDistance(distanceM: number): string {
  const roundedDistanceM = Math.round(distanceM);
  if (roundedDistanceM < 1_000) {
    return `${roundedDistanceM} m`;
  }
  return `${(distanceM / 1_000).toFixed(distanceM < 10_000 ? 1 : 0)} km`;
}

/** Returns null when there is no geofence. */
export function getGeofenceStatus(position: Position, geofences: readonly MapCircle[]): GeofenceStatus | null {
  const candidates = geofences.map((geofence) => {
    const distanceM = calculateDistanceM(position, geofence);
    return { geofence, distanceM, edgeDistanceM: Math.max(0, distanceM - geofence.radiusM) };
  });
  const [nearest] = candidates.sort((a, b) => a.edgeDistanceM - b.edgeDistanceM || a.distanceM - b.distanceM);
  if (!nearest) {
    return null;
  }
  const { geofence, distanceM, edgeDistanceM } = nearest;
  const distanceText = `${formatDistance(distanceM)} from the centre`;
  const createWarning = (title: string, detail: string) => ({ geofence, isAcceptable: false, title, detail });

  if (position.isMocked) {
    return createWarning('Simulated location', 'Turn off the app that changes your location.');
  }
  if (position.accuracyM === null || position.accuracyM > MAX_ACCURACY_M) {
    return createWarning('Weak location signal', `Move into the open. It must be accurate to ${MAX_ACCURACY_M} m.`);
  }
  if (edgeDistanceM > 0) {
    return createWarning(
      `Outside ${geofence.name}`,
      `${distanceText} · move ${formatDistance(Math.max(1, edgeDistanceM))} closer`,
    );
  }
  return {
    geofence,
    isAcceptable: true,
    title: `Inside ${geofence.name}`,
    detail: `${distanceText} · accurate to ${formatDistance(position.accuracyM)}`,
  };
}
