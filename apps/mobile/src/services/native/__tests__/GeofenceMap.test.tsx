import { fireEvent, render, screen } from '@testing-library/react-native';
import MapView, { Circle, Marker } from 'react-native-maps';

import { GeofenceMap } from '../GeofenceMap';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: ({ children }: { children: unknown }) => children,
  Circle: () => null,
  Marker: () => null,
}));

const circles = [{ id: 'marina', name: 'Marina site', lat: 25.0805, lng: 55.1403, radiusM: 200 }];

it('draws each geofence as a circle', () => {
  render(<GeofenceMap accessibilityLabel="Map" circles={circles} />);

  expect(screen.UNSAFE_getByType(Circle).props).toMatchObject({
    center: { latitude: 25.0805, longitude: 55.1403 },
    radius: 200,
  });
});

it('marks the position', () => {
  render(<GeofenceMap accessibilityLabel="Map" circles={circles} position={{ lat: 25, lng: 55 }} />);

  expect(screen.UNSAFE_getByType(Marker).props.coordinate).toEqual({ latitude: 25, longitude: 55 });
});

it('reports the coordinate of a tap', () => {
  const onSelectCoordinate = jest.fn();
  render(<GeofenceMap accessibilityLabel="Map" circles={[]} onSelectCoordinate={onSelectCoordinate} />);

  fireEvent.press(screen.UNSAFE_getByType(MapView), { nativeEvent: { coordinate: { latitude: 25, longitude: 55 } } });

  expect(onSelectCoordinate).toHaveBeenCalledWith({ lat: 25, lng: 55 });
});
