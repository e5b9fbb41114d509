import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components';
import { spacing, type Accent } from '../../../constants/theme';
import { useTheme } from '../../../hooks';

export function LegendItem({ accent, name, value }: { accent: Accent; name: string; value: string }) {
  const { colors } = useTheme();
  return (
    <View accessible style={styles.item}>
      <View style={[styles.swatch, { backgroundColor: colors[accent] }]} />
      <Text variant="caption" style={styles.name}>
        {name}
      </Text>
      <Text variant="label" isTabular>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  swatch: { width: 10, height: 10, borderRadius: 3 },
  name: { flex: 1 },
});
