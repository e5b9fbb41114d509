const lightAccents = {
  primary: '#7B2FBE',
  success: '#047857',
  warning: '#B45309',
  error: '#B91C1C',
  cyan: '#0E7490',
  blue: '#0369A1',
  indigo: '#4F46E5',
  teal: '#0F766E',
  orange: '#C2410C',
  pink: '#BE185D',
  slate: '#475569',
};

/** A colour that reads as text on a card and on its own tint. */
export type Accent = keyof typeof lightAccents;

const darkAccents: Record<Accent, string> = {
  primary: '#C9A2F5',
  success: '#4ADE9B',
  warning: '#FBBF55',
  error: '#F98B8B',
  cyan: '#5FD0EA',
  blue: '#7CC4F8',
  indigo: '#A9ADFB',
  teal: '#5ADBCB',
  orange: '#FBA56E',
  pink: '#F79AC6',
  slate: '#B4BFD0',
};

export const lightColors = {
  ...lightAccents,
  onPrimary: '#FFFFFF',
  primaryTint: '#F3F0FF',
  background: '#F5F7FA',
  card: '#FFFFFF',
  /** Tracks, board columns and skeletons. */
  sunken: '#E9EDF3',
  /** The selected segment, on top of `sunken`. */
  raised: '#FFFFFF',
  border: '#E2E8F0',
  fieldBorder: '#CBD5E1',
  text: '#1A1A1A',
  textSecondary: '#5B6472',
  onGradient: '#FFFFFF',
  onGradientTint: '#FFFFFF2E',
  /** Text on an `onGradient` fill. */
  gradientInk: '#7B2FBE',
  banner: '#FEF3C7',
  onBanner: '#78350F',
  toast: '#1F2430',
  onToast: '#F1F3F7',
  toastAction: '#D9BDFA',
  backdrop: '#0F111799',
  shadow: '#0F172A14',
  glow: '#7B2FBE3D',
};

export type ColorName = keyof typeof lightColors;

export const darkColors: Record<ColorName, string> = {
  ...darkAccents,
  onPrimary: '#22103A',
  primaryTint: '#2A2140',
  background: '#0F1117',
  card: '#1A1D27',
  sunken: '#222633',
  raised: '#363C4E',
  border: '#2A2F3D',
  fieldBorder: '#454C5E',
  text: '#F1F3F7',
  textSecondary: '#A3ABBA',
  onGradient: '#FFFFFF',
  onGradientTint: '#FFFFFF2E',
  gradientInk: '#7B2FBE',
  banner: '#3D2E0B',
  onBanner: '#FDE3A7',
  toast: '#363C4E',
  onToast: '#F1F3F7',
  toastAction: '#D9BDFA',
  backdrop: '#000000B3',
  shadow: '#00000052',
  glow: '#00000052',
};

export const gradients = {
  brand: ['#0E7490', '#7B2FBE'],
  logo: ['#00B4DB', '#7B2FBE'],
} as const;
