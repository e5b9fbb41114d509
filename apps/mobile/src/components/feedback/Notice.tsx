import { StyleSheet, View } from 'react-native';

import { radius, spacing, type Accent } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Button } from '../primitives/Button';
import { Icon, type IconName } from '../primitives/Icon';
import { Text } from '../primitives/Text';

const TONES = {
  info: { accent: 'blue', icon: 'information-outline' },
  success: { accent: 'success', icon: 'check-circle-outline' },
  warning: { accent: 'warning', icon: 'alert-outline' },
  error: { accent: 'error', icon: 'alert-circle-outline' },
} as const satisfies Record<string, { accent: Accent; icon: IconName }>;

interface NoticeProps {
  message: string;
  tone?: keyof typeof TONES;
  action?: { label: string; onPress: () => void };
}

/** An inline message that stays until its cause is gone. */
export function Notice({ message, tone = 'info', action }: NoticeProps) {
  const { getTint } = useTheme();
  const { accent, icon } = TONES[tone];
  return (
    <View style={[styles.notice, { backgroundColor: getTint(accent), borderColor: getTint(accent, 0.22) }]}>
      <Icon name={icon} size={20} color={accent} />
      <Text
        variant="label"
        color={accent}
        role={tone === 'error' ? 'alert' : undefined}
        aria-live="polite"
        style={styles.message}
      >
        {message}
      </Text>
      {action && <Button variant="text" label={action.label} onPress={action.onPress} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: spacing.md,
    borderRadius: radius.field,
    borderWidth: 1,
  },
  message: { flex: 1 },
  action: { marginVertical: -spacing.md, maxWidth: '45%' },
});
