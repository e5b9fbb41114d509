import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { Circle, Marker, PROVIDER_GOOGLE, type LatLng, type Region } from 'react-native-maps';
import { useTheme } from 'react-native-paper';

import { calculateViewport } from '../geometry';
import type { Coordinate, GeofenceMapProps } from '../types';
import { isFeatureConfigured } from './buildFeatures';

/** Appended to a six-digit hex colour. */
const FILL_ALPHA_HEX = '24';
const CENTRE_ANCHOR = { x: 0.5, y: 0.5 };

function toLatLng({ lat, lng }: Coordinate): LatLng {
  return { latitude: lat, longitude: lng };
}

function getRegion(props: GeofenceMapProps): Region | undefined {
  const viewport = calculateViewport(props);
  return viewport
    ? { ...toLatLng(viewport), latitudeDelta: viewport.latDelta, longitudeDelta: viewport.lngDelta }
    : undefined;
}

/** Google Maps, or Apple Maps on an iOS build without a Google key. */
export function GeofenceMap(props: GeofenceMapProps) {
  const { circles, position, onSelectCoordinate, accessibilityLabel, style } = props;
  const { colors, dark: isDark } = useTheme();
  const mapRef = useRef<MapView>(null);
  const isInteractive = onSelectCoordinate !== undefined;
  const region = getRegion(props);
  const { latitude, longitude, latitudeDelta = 0, longitudeDelta = 0 } = region ?? {};

  // A controlled `region` would undo the user's panning on every render.
  useEffect(() => {
    if (latitude !== undefined && longitude !== undefined) {
      mapRef.current?.animateToRegion({ latitude, longitude, latitudeDelta, longitudeDelta });
    }
  }, [latitude, longitude, latitudeDelta, longitudeDelta]);

  return (
    <View
      accessible
      accessibilityRole="image"
      accessibilityLabel={accessibilityLabel}
      pointerEvents={isInteractive ? 'auto' : 'none'}
      style={style}
    >
      <MapView
        ref={mapRef}
        style={StyleSheet.absoluteFill}
        provider={isFeatureConfigured('hasGoogleMapsKey') ? PROVIDER_GOOGLE : undefined}
        initialRegion={region}
        userInterfaceStyle={isDark ? 'dark' : 'light'}
        pitchEnabled={false}
        rotateEnabled={false}
        toolbarEnabled={false}
        onPress={({ nativeEvent: { coordinate } }) =>
          onSelectCoordinate?.({ lat: coordinate.latitude, lng: coordinate.longitude })
        }
      >
        {circles.map((circle) => (
          <Circle
            key={circle.id}
            center={toLatLng(circle)}
            radius={circle.radiusM}
            strokeWidth={2}
            strokeColor={colors.primary}
            fillColor={`${colors.primary}${FILL_ALPHA_HEX}`}
          />
        ))}
        {position && (
          <Marker coordinate={toLatLng(position)} anchor={CENTRE_ANCHOR}>
            <View style={[styles.position, { backgroundColor: colors.primary, borderColor: colors.surface }]} />
          </Marker>
        )}
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({
  position: { width: 20, height: 20, borderRadius: 10, borderWidth: 3 },
});
