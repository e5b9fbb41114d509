import { useEffect, useState } from 'react';
import { Animated, StyleSheet, View, type DimensionValue } from 'react-native';

import { spacing } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { RowGroup } from '../layout/Card';

const PULSE_DURATION_MS = 700;

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  borderRadius?: number;
}

export function Skeleton({ width = '100%', height = 14, borderRadius = 7 }: SkeletonProps) {
  const { colors } = useTheme();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    const fadeTo = (toValue: number) =>
      Animated.timing(opacity, { toValue, duration: PULSE_DURATION_MS, useNativeDriver: true, isInteraction: false });
    const pulse = Animated.loop(Animated.sequence([fadeTo(0.6), fadeTo(1)]));
    pulse.start();
    return () => pulse.stop();
  }, [opacity]);

  return <Animated.View style={{ width, height, borderRadius, opacity, backgroundColor: colors.sunken }} />;
}

export function SkeletonRows({ rowCount = 6 }: { rowCount?: number }) {
  return (
    <View accessible role="progressbar" aria-label="Loading">
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <Skeleton width={44} height={44} borderRadius={12} />
            <View style={styles.lines}>
              <Skeleton width={index % 2 === 0 ? '62%' : '48%'} />
              <Skeleton width="34%" height={11} />
            </View>
          </View>
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  lines: { flex: 1, gap: spacing.sm },
});
