import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { Accent } from '../../../constants/theme';
import { useTheme } from '../../../hooks';
import { buildSparklinePath } from '../sparklinePath';

const STROKE_WIDTH = 2;

interface SparklineProps {
  values: readonly (number | null)[];
  accent: Accent;
  height: number;
}

export function Sparkline({ values, accent, height }: SparklineProps) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  return (
    <View aria-hidden style={{ height }} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      <Svg width="100%" height={height}>
        <Path
          d={buildSparklinePath(values, width, height, STROKE_WIDTH)}
          fill="none"
          stroke={colors[accent]}
          strokeWidth={STROKE_WIDTH}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
