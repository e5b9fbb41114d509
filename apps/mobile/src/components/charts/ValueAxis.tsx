import { G, Line, Text as SvgText } from 'react-native-svg';

import { fonts } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { formatAxisValue, type ValueScale } from './valueScale';

/** The space that the labels take at the chart's left edge. */
export const VALUE_AXIS_WIDTH = 42;

/** A chart's horizontal grid lines and their labels. Put it in an `Svg`. */
export function ValueAxis({ scale: { ticks, getY } }: { scale: ValueScale }) {
  const { colors } = useTheme();
  return ticks.map((tick) => (
    <G key={tick}>
      <Line
        x1={VALUE_AXIS_WIDTH}
        x2="100%"
        y1={getY(tick)}
        y2={getY(tick)}
        stroke={tick ? colors.border : colors.fieldBorder}
      />
      <SvgText
        x={VALUE_AXIS_WIDTH - 6}
        y={getY(tick) + 4}
        textAnchor="end"
        fontSize={11}
        fontFamily={fonts.medium}
        fill={colors.textSecondary}
      >
        {formatAxisValue(tick)}
      </SvgText>
    </G>
  ));
}
