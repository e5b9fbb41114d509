import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../../../hooks';

const OVAL_ASPECT_RATIO = 0.78;

/** Dims the camera picture outside an oval for the face. */
export function FaceGuide() {
  const { colors } = useTheme();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const radiusX = Math.min(width * 0.36, height * 0.33 * OVAL_ASPECT_RATIO);
  const radiusY = radiusX / OVAL_ASPECT_RATIO;
  const arc = `a${radiusX} ${radiusY} 0 1 0`;
  const oval = `M${width / 2 - radiusX} ${height * 0.44}${arc} ${2 * radiusX} 0${arc} ${-2 * radiusX} 0Z`;

  return (
    <View aria-hidden style={StyleSheet.absoluteFill} onLayout={(event) => setSize(event.nativeEvent.layout)}>
      <Svg width={width} height={height}>
        <Path d={`M0 0H${width}V${height}H0Z${oval}`} fill={colors.backdrop} fillRule="evenodd" />
        <Path d={oval} fill="none" stroke={colors.onGradient} strokeWidth={3} />
      </Svg>
    </View>
  );
}
