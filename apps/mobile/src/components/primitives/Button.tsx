import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { MIN_TARGET_SIZE, radius, spacing, type ColorName } from '../../constants/theme';
import { createStyles, useTheme } from '../../hooks/useTheme';
import { Gradient } from './Gradient';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const CONTENT_COLORS = {
  primary: 'onGradient',
  solid: 'onPrimary',
  outline: 'text',
  danger: 'error',
  text: 'primary',
  onGradient: 'gradientInk',
} as const satisfies Record<string, ColorName>;

export type ButtonVariant = keyof typeof CONTENT_COLORS;

interface ButtonProps {
  label: string;
  onPress: () => void;
  /** `primary` is the gradient, for the one main action of a screen. */
  variant?: ButtonVariant;
  icon?: IconName;
  trailingIcon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers, where several buttons share one label. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: ButtonProps) {
  const { label, onPress, variant = 'primary', icon, trailingIcon, isLoading = false, isDisabled, style } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  const color = CONTENT_COLORS[variant];
  return (
    <Touchable
      label={props.accessibilityLabel ?? label}
      onPress={() => onPress()}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      style={[styles.button, styles[variant], style]}
    >
      {variant === 'primary' && <Gradient style={[StyleSheet.absoluteFill, styles.gradient]} />}
      {isLoading && <ActivityIndicator size="small" color={colors[color]} aria-hidden />}
      {icon && !isLoading && <Icon name={icon} size={20} color={color} />}
      <Text variant="title" color={color} isCentered style={styles.label}>
        {label}
      </Text>
      {trailingIcon && !isLoading && <Icon name={trailingIcon} size={20} color={color} />}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, getTint }) => ({
  button: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.field,
  },
  gradient: { borderRadius: radius.button },
  label: { flexShrink: 1 },
  primary: { minHeight: 52, borderRadius: radius.button, boxShadow: `0 6px 14px ${colors.glow}` },
  solid: { backgroundColor: colors.primary },
  outline: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.fieldBorder },
  danger: { backgroundColor: getTint('error'), borderWidth: 1, borderColor: getTint('error', 0.3) },
  text: { paddingHorizontal: spacing.sm },
  onGradient: { backgroundColor: colors.onGradient },
}));
