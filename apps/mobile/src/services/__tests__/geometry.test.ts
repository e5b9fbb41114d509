import { calculateDistanceM, calculateViewport } from '../geometry';

const marina = { id: 'marina', name: 'Marina site', lat: 25.0805, lng: 55.1403, radiusM: 200 };
const depot = { id: 'depot', name: 'Depot', lat: 24.45, lng: 54.37, radiusM: 100 };

it('measures a quarter of the equator', () => {
  expect(calculateDistanceM({ lat: 0, lng: 0 }, { lat: 0, lng: 90 })).toBeCloseTo(10_007_543, -1);
});

it('measures across the antimeridian', () => {
  expect(calculateDistanceM({ lat: 0, lng: 179.9995 }, { lat: 0, lng: -179.9995 })).toBeCloseTo(111, 0);
});

it('centres the viewport on the focused circle', () => {
  const viewport = calculateViewport({ circles: [marina, depot], focusedCircleId: 'marina' });

  expect(viewport).toMatchObject({ lat: expect.closeTo(marina.lat, 6), lng: expect.closeTo(marina.lng, 6) });
});

it('widens the viewport to include the position', () => {
  const viewport = calculateViewport({ circles: [marina], position: depot });

  expect(viewport?.latDelta).toBeGreaterThan(marina.lat - depot.lat);
});

it('has no viewport without circles and position', () => {
  expect(calculateViewport({ circles: [] })).toBeNull();
});
