import { DarkTheme, DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { configureFonts, type MD3Theme } from 'react-native-paper';

import { fonts, type Theme } from './theme';

export function createPaperTheme(base: MD3Theme, { colors }: Theme): MD3Theme {
  return {
    ...base,
    fonts: configureFonts({ config: { fontFamily: fonts.medium, fontWeight: 'normal' } }),
    colors: {
      ...base.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: colors.primaryTint,
      background: colors.background,
      surface: colors.card,
      onSurface: colors.text,
      onSurfaceVariant: colors.textSecondary,
      outline: colors.fieldBorder,
      outlineVariant: colors.border,
      error: colors.error,
      backdrop: colors.backdrop,
      inverseSurface: colors.toast,
      inverseOnSurface: colors.onToast,
      inversePrimary: colors.toastAction,
    },
  };
}

export function createNavigationTheme({ isDark, colors }: Theme): NavigationTheme {
  return {
    ...(isDark ? DarkTheme : DefaultTheme),
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.card,
      text: colors.text,
      border: colors.border,
      notification: colors.error,
    },
  };
}
