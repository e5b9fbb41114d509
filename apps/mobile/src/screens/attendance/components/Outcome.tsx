import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Icon, Text, type IconName } from '../../../components';
import { radius, spacing, type Accent } from '../../../constants/theme';
import { useTheme } from '../../../hooks';

export interface OutcomeProps {
  /** Without an icon, a spinner is shown. */
  icon?: IconName;
  accent: Accent;
  title: string;
  message: string;
}

/** A large status mark that reads at arm's length in sunlight. */
export function Outcome({ icon, accent, title, message }: OutcomeProps) {
  const { colors, getTint } = useTheme();
  return (
    <View style={styles.outcome}>
      <View style={[styles.halo, { backgroundColor: getTint(accent, 0.14) }]}>
        <View style={[styles.mark, { backgroundColor: colors[accent] }]}>
          {icon ? (
            <Icon name={icon} size={42} color="card" />
          ) : (
            <ActivityIndicator size="large" color={colors.card} aria-hidden />
          )}
        </View>
      </View>
      <View aria-live="polite" style={styles.text}>
        <Text variant="display" role="heading" isCentered>
          {title}
        </Text>
        <Text color="textSecondary" isCentered>
          {message}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  outcome: { alignItems: 'center', gap: spacing.xl, paddingVertical: spacing.xl },
  halo: { padding: spacing.lg, borderRadius: radius.pill },
  mark: { width: 84, height: 84, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  text: { maxWidth: 320, gap: spacing.sm },
});
