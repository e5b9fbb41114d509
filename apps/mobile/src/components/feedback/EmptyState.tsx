import { StyleSheet, View } from 'react-native';

import { spacing, type Accent } from '../../constants/theme';
import { Button } from '../primitives/Button';
import type { IconName } from '../primitives/Icon';
import { IconBadge } from '../primitives/IconBadge';
import { Text } from '../primitives/Text';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** Says what to do next. */
  message: string;
  accent?: Accent;
  action?: { label: string; icon?: IconName; onPress: () => void };
}

export function EmptyState({ icon, title, message, accent, action }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <IconBadge icon={icon} accent={accent} size={74} />
      <View style={styles.text}>
        <Text variant="header" role="heading" isCentered>
          {title}
        </Text>
        <Text color="textSecondary" isCentered>
          {message}
        </Text>
      </View>
      {action && <Button variant="solid" {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: 32,
  },
  text: { maxWidth: 320, gap: spacing.sm },
  action: { paddingHorizontal: 20 },
});
