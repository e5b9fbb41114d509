import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { typography, type ColorName, type TextVariant } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** Defaults to `textSecondary` for a caption, and to `text` otherwise. */
  color?: ColorName;
  isCentered?: boolean;
  /** Gives digits equal widths, so that figures line up. */
  isTabular?: boolean;
}

const MAX_FONT_SCALE: Partial<Record<TextVariant, number>> = { display: 1.4, header: 1.6, overline: 1.5 };

export function Text({ variant = 'body', color, isCentered, isTabular, style, ...props }: TextProps) {
  const { colors } = useTheme();
  const textColor = colors[color ?? (variant === 'caption' ? 'textSecondary' : 'text')];
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE[variant] ?? 2}
      style={[
        typography[variant],
        { color: textColor },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
