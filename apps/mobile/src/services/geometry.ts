import type { Coordinate, GeofenceMapProps } from './types';

const EARTH_RADIUS_M = 6_371_000;
export const METRES_PER_DEGREE = (EARTH_RADIUS_M * Math.PI) / 180;
const VIEWPORT_MARGIN = 1.3;
const MIN_VIEWPORT_RADIUS_M = 60;

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Haversine distance. */
export function calculateDistanceM(from: Coordinate, to: Coordinate): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) * Math.cos(toRadians(to.lat)) * Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export interface MapViewport extends Coordinate {
  latDelta: number;
  lngDelta: number;
}

/** Returns the area that shows the focused circles and `position`, or null when there is nothing to show. */
export function calculateViewport({
  circles,
  focusedCircleId,
  position,
}: Pick<GeofenceMapProps, 'circles' | 'focusedCircleId' | 'position'>): MapViewport | null {
  const areas = [
    ...circles.filter((circle) => focusedCircleId === undefined || circle.id === focusedCircleId),
    ...(position ? [{ ...position, radiusM: MIN_VIEWPORT_RADIUS_M }] : []),
  ].map(({ lat, lng, radiusM }) => {
    const latRadius = radiusM / METRES_PER_DEGREE;
    return { lat, lng, latRadius, lngRadius: latRadius / Math.cos(toRadians(lat)) };
  });
  if (areas.length === 0) {
    return null;
  }
  const south = Math.min(...areas.map((area) => area.lat - area.latRadius));
  const north = Math.max(...areas.map((area) => area.lat + area.latRadius));
  const west = Math.min(...areas.map((area) => area.lng - area.lngRadius));
  const east = Math.max(...areas.map((area) => area.lng + area.lngRadius));
  return {
    lat: (south + north) / 2,
    lng: (west + east) / 2,
    latDelta: Math.min((north - south) * VIEWPORT_MARGIN, 170),
    lngDelta: Math.min((east - west) * VIEWPORT_MARGIN, 350),
  };
}
