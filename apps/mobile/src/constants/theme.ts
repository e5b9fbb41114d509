import type { TextStyle } from 'react-native';

import { darkColors, lightColors, type Accent, type ColorName } from './colors';

export { gradients, type Accent, type ColorName } from './colors';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, gutter: 16 } as const;

export const radius = { field: 12, button: 14, card: 16, sheet: 24, hero: 26, pill: 999 } as const;

export const MIN_TARGET_SIZE = 44;

export const fonts = { medium: 'Inter_500Medium', semiBold: 'Inter_600SemiBold', bold: 'Inter_700Bold' } as const;

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 27, lineHeight: 34, letterSpacing: -0.5 },
  header: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  section: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 23 },
  input: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 22 },
  title: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 21 },
  control: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 19 },
  label: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  pill: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
  overline: { fontFamily: fonts.bold, fontSize: 11, lineHeight: 15, letterSpacing: 0.9, textTransform: 'uppercase' },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

export interface Theme {
  isDark: boolean;
  colors: Record<ColorName, string>;
  /** Returns the opaque background for `accent`: the accent at `strength` (0 to 1) over the card colour. */
  getTint: (accent: Accent, strength?: number) => string;
}

function mixColors(foreground: string, background: string, ratio: number): string {
  const channels = [1, 3, 5].map((offset) => {
    const readChannel = (color: string) => parseInt(color.slice(offset, offset + 2), 16);
    return Math.round(readChannel(foreground) * ratio + readChannel(background) * (1 - ratio));
  });
  return `rgb(${channels.join(', ')})`;
}

function createTheme(isDark: boolean, colors: Theme['colors'], tintStrength: number): Theme {
  return {
    isDark,
    colors,
    getTint: (accent, strength = tintStrength) => mixColors(colors[accent], colors.card, strength),
  };
}

export const lightTheme = createTheme(false, lightColors, 0.07);
export const darkTheme = createTheme(true, darkColors, 0.14);
