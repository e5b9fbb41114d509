import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { Avatar } from '../primitives/Avatar';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';

const MARKS = {
  radio: { on: 'radiobox-marked', off: 'radiobox-blank' },
  checkbox: { on: 'checkbox-marked', off: 'checkbox-blank-outline' },
} as const;

interface OptionRowProps {
  label: string;
  description?: string | null;
  role: keyof typeof MARKS;
  isSelected: boolean;
  hasAvatar?: boolean;
  onPress: () => void;
}

export function OptionRow({ label, description, role, isSelected, hasAvatar, onPress }: OptionRowProps) {
  return (
    <Touchable
      role={role}
      label={description ? `${label}, ${description}` : label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={styles.row}
    >
      {hasAvatar && <Avatar name={label} size={40} />}
      <View style={styles.text}>
        <Text variant={isSelected ? 'title' : 'body'}>{label}</Text>
        {description ? <Text variant="caption">{description}</Text> : null}
      </View>
      <Icon name={MARKS[role][isSelected ? 'on' : 'off']} color={isSelected ? 'primary' : 'textSecondary'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
});
