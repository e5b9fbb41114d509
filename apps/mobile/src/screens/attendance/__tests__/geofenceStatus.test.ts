import { METRES_PER_DEGREE } from '../../../services/geometry';
import { formatDistance, getGeofenceStatus } from '../geofenceStatus';

function createGeofence(name: string, distanceM: number, radiusM: number) {
  return { id: name, name, lat: distanceM / METRES_PER_DEGREE, lng: 0, radiusM };
}

const position = { lat: 0, lng: 0, accuracyM: 12, isMocked: false };

it('reports the distance and accuracy inside a geofence', () => {
  expect(getGeofenceStatus(position, [createGeofence('Marina site', 50, 200)])).toMatchObject({
    isAcceptable: true,
    title: 'Inside Marina site',
    detail: '50 m from the centre · accurate to 12 m',
  });
});

it('reports the distance to the edge outside a geofence', () => {
  expect(getGeofenceStatus(position, [createGeofence('Marina site', 500, 200)])).toMatchObject({
    isAcceptable: false,
    title: 'Outside Marina site',
    detail: '500 m from the centre · move 300 m closer',
  });
});

it('prefers a containing geofence to a nearer one', () => {
  const geofences = [createGeofence('Office', 100, 50), createGeofence('Yard', 900, 1_000)];

  expect(getGeofenceStatus(position, geofences)?.title).toBe('Inside Yard');
});

it.each([
  [{ accuracyM: 100 }, true],
  [{ accuracyM: 101 }, false],
  [{ accuracyM: null }, false],
  [{ isMocked: true }, false],
])('with %j, isAcceptable is %s', (overrides, expected) => {
  const status = getGeofenceStatus({ ...position, ...overrides }, [createGeofence('Yard', 0, 200)]);

  expect(status?.isAcceptable).toBe(expected);
});

it.each([
  [999.4, '999 m'],
  [999.6, '1.0 km'],
  [12_400, '12 km'],
])('formats %d metres as %s', (distanceM, expected) => {
  expect(formatDistance(distanceM)).toBe(expected);
});
