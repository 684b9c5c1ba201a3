const LIGHT_COLORS = {
  page: '#F5F5F7',
  surface: '#FFFFFF',
  field: '#F5F5F7',
  primary: '#1D1D1F',
  secondary: '#636366',
  line: '#D2D2D7',
  hairline: '#E5E5EA',
  'accent-fill': '#0071E3',
  'on-accent': '#FFFFFF',
  accent: '#0066CC',
  'accent-tint': '#E8F2FE',
  ai: '#4338CA',
  'ai-tint': '#EEF2FF',
  note: '#92400E',
  'note-tint': '#FFFBEB',
  error: '#D70015',
  'error-tint': '#FEF2F2',
  success: '#1E7B34',
  'success-tint': '#EDF8F0',
  online: '#34C759',
  away: '#FF9500',
};

export type ColorRole = keyof typeof LIGHT_COLORS;
export type ThemeColors = Record<ColorRole, string>;
export type ThemeName = 'light' | 'dark';

const DARK_COLORS: ThemeColors = {
  page: '#0B0B0D',
  surface: '#151518',
  field: '#1C1C1E',
  primary: '#F5F5F7',
  secondary: '#C7C7CC',
  line: '#3A3A3C',
  hairline: '#2C2C2E',
  'accent-fill': '#0071E3',
  'on-accent': '#FFFFFF',
  accent: '#2997FF',
  'accent-tint': '#10243A',
  ai: '#A5B4FC',
  'ai-tint': '#1E1B4B',
  note: '#FCD34D',
  'note-tint': '#2B2108',
  error: '#FF6961',
  'error-tint': '#2D1213',
  success: '#34C759',
  'success-tint': '#102A18',
  online: '#34C759',
  away: '#FF9500',
};

export const THEME_COLORS: Record<ThemeName, ThemeColors> = {
  light: LIGHT_COLORS,
  dark: DARK_COLORS,
};

/** A wider window centers the app in a column. */
export const MAX_COLUMN_WIDTH = 672;

export const SCRIM_COLOR = '#00000066';

/** Base colors of tags and avatars. `getTintColors` adapts them to the theme. */
export const PALETTE = {
  blue: '#0071E3',
  indigo: '#5856D6',
  purple: '#AF52DE',
  pink: '#E83E8C',
  red: '#FF3B30',
  orange: '#FF9500',
  yellow: '#E6B800',
  green: '#34C759',
  teal: '#14B8A6',
  gray: '#8E8E93',
} as const;

/** The limit for text that cannot scroll or wrap: in bars and in segmented controls. */
export const MAX_BAR_FONT_SCALE = 1.25;

export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;
export type FontWeight = keyof typeof FONT_FAMILIES;
