import { View } from 'react-native';

import { MIN_TARGET_SIZE, radius, spacing, type ColorName } from '../../constants/theme';
import { createStyles } from '../../hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ICON_COLORS = {
  outline: 'text',
  solid: 'onPrimary',
  plain: 'textSecondary',
  onGradient: 'onGradient',
} as const satisfies Record<string, ColorName>;

const MAX_BADGE_COUNT = 99;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof ICON_COLORS;
  /** Shown when above 0. Include it in `label` too. */
  badgeCount?: number;
  isDisabled?: boolean;
}

export function IconButton({ icon, label, onPress, variant = 'outline', badgeCount = 0, isDisabled }: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable label={label} onPress={() => onPress()} disabled={isDisabled} style={[styles.button, styles[variant]]}>
      <Icon name={icon} color={ICON_COLORS[variant]} />
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <Text variant="pill" color="onPrimary" maxFontSizeMultiplier={1.2}>
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  outline: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
  solid: { backgroundColor: colors.primary },
  plain: {},
  onGradient: { backgroundColor: colors.onGradientTint },
  badge: {
    position: 'absolute',
    top: -spacing.xs,
    end: -spacing.xs,
    minWidth: 19,
    paddingHorizontal: 5,
    paddingVertical: 1,
    alignItems: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
}));
