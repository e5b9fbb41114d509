import { calculateViewport, METRES_PER_DEGREE, toRadians } from '@crewfold/mobile/src/services/geometry';
import type { Coordinate, GeofenceMapProps } from '@crewfold/mobile/src/services/types';
import { useRef, useState } from 'react';
import { Pressable, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { useTheme } from 'react-native-paper';
import Svg, { Circle, G, Line, Rect } from 'react-native-svg';

import { MARINA_SITE } from './deviceState';

const LIGHT_COLORS = { land: '#E8EEF3', road: '#FFFFFF', park: '#DBEBDF', water: '#CFE5F3', position: '#0369A1' };
const DARK_COLORS = { land: '#1F2430', road: '#323949', park: '#1E312D', water: '#1A2C3E', position: '#5BBDF5' };
const DEFAULT_VIEWPORT = { ...MARINA_SITE, latDelta: 0.008, lngDelta: 0.008 };
const BLOCK_SIZE = { width: 150, height: 96 };
const ROAD_INDEXES = [-6, -5, -4, -3, -2, -1, 0, 1, 2, 3, 4, 5];
const ROAD_EXTENT = 1_000;

/** Invented streets around the origin. They are decoration and do not scale with the viewport. */
function Streets({ colors }: { colors: typeof LIGHT_COLORS }) {
  return (
    <G transform="rotate(-8)">
      <Rect x={75} y={48} {...BLOCK_SIZE} fill={colors.park} />
      <Rect x={-225} y={-144} {...BLOCK_SIZE} fill={colors.water} />
      {ROAD_INDEXES.map((index) => {
        const x = (index + 0.5) * BLOCK_SIZE.width;
        const y = (index + 0.5) * BLOCK_SIZE.height;
        return (
          <G key={index} stroke={colors.road}>
            <Line x1={x} x2={x} y1={-ROAD_EXTENT} y2={ROAD_EXTENT} strokeWidth={10} />
            <Line x1={-ROAD_EXTENT} x2={ROAD_EXTENT} y1={y} y2={y} strokeWidth={index % 2 === 0 ? 12 : 7} />
          </G>
        );
      })}
    </G>
  );
}

/** Draws the circles and the position to scale. */
export function FakeGeofenceMap(props: GeofenceMapProps) {
  const { circles, position, onSelectCoordinate, accessibilityLabel, style } = props;
  const theme = useTheme();
  const colors = theme.dark ? DARK_COLORS : LIGHT_COLORS;
  const viewRef = useRef<View>(null);
  const [{ width, height }, setSize] = useState({ width: 1, height: 1 });

  const viewport = calculateViewport(props) ?? DEFAULT_VIEWPORT;
  const lngRatio = Math.cos(toRadians(viewport.lat));
  const pixelsPerDegree = Math.min(height / viewport.latDelta, width / (viewport.lngDelta * lngRatio));

  function projectCoordinate({ lat, lng }: Coordinate) {
    return { cx: (lng - viewport.lng) * lngRatio * pixelsPerDegree, cy: (viewport.lat - lat) * pixelsPerDegree };
  }

  function selectCoordinate({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) {
    viewRef.current?.measureInWindow((x, y) =>
      onSelectCoordinate?.({
        lat: viewport.lat - (pageY - y - height / 2) / pixelsPerDegree,
        lng: viewport.lng + (pageX - x - width / 2) / (pixelsPerDegree * lngRatio),
      }),
    );
  }

  return (
    <View
      ref={viewRef}
      accessibilityRole="image"
      accessibilityLabel={accessibilityLabel}
      onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setSize(nativeEvent.layout)}
      style={[{ backgroundColor: colors.land }, style]}
    >
      <Svg style={StyleSheet.absoluteFill} width={width} height={height}>
        <G transform={`translate(${width / 2} ${height / 2})`}>
          <Streets colors={colors} />
          {circles.map((circle) => (
            <Circle
              key={circle.id}
              {...projectCoordinate(circle)}
              r={(circle.radiusM / METRES_PER_DEGREE) * pixelsPerDegree}
              fill={theme.colors.primary}
              fillOpacity={0.14}
              stroke={theme.colors.primary}
              strokeWidth={2}
            />
          ))}
          {position && (
            <G fill={colors.position}>
              <Circle {...projectCoordinate(position)} r={17} fillOpacity={0.22} />
              <Circle {...projectCoordinate(position)} r={8} stroke="#FFFFFF" strokeWidth={3} />
            </G>
          )}
        </G>
      </Svg>
      {onSelectCoordinate && <Pressable tabIndex={-1} onPress={selectCoordinate} style={StyleSheet.absoluteFill} />}
    </View>
  );
}
