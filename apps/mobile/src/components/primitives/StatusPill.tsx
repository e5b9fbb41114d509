import { StyleSheet, View } from 'react-native';

import { radius, spacing, type Accent } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Text } from './Text';

export interface StatusPillProps {
  label: string;
  accent: Accent;
}

export function StatusPill({ label, accent }: StatusPillProps) {
  const { getTint } = useTheme();
  return (
    <View style={styles.container}>
      <View style={[styles.pill, { backgroundColor: getTint(accent) }]}>
        <Text variant="pill" color={accent} maxFontSizeMultiplier={1.5}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The row keeps the pill at the width of its label inside a stretching column.
  container: { flexDirection: 'row' },
  pill: { flexShrink: 1, paddingHorizontal: 10, paddingVertical: spacing.xs, borderRadius: radius.pill },
});
