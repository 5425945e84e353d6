// tailwind.config.js reads this file too.

export const PALETTES = {
  light: {
    background: '#f9fafb',
    surface: '#ffffff',
    fill: '#f3f4f6',
    raised: '#ffffff',
    border: '#e5e7eb',
    text: '#111827',
    muted: '#5b6472',
    onPrimary: '#ffffff',
    primary: '#1f5ae0',
    primaryTint: '#e6effe',
    success: '#047857',
    successTint: '#dcf8ea',
    accent: '#7e22ce',
    accentTint: '#f3e8ff',
    warning: '#a14a08',
    warningTint: '#fef3c7',
    error: '#b91c1c',
    errorTint: '#fee2e2',
    backdrop: '#11182799',
  },
  dark: {
    background: '#111827',
    surface: '#1f2937',
    fill: '#2b3544',
    raised: '#4b5563',
    border: '#374151',
    text: '#f9fafb',
    muted: '#a8b0bc',
    onPrimary: '#0b1220',
    primary: '#7cb4fb',
    primaryTint: '#1c2f52',
    success: '#4ade9f',
    successTint: '#12372f',
    accent: '#d0a5fd',
    accentTint: '#35254f',
    warning: '#fbbf24',
    warningTint: '#3d2f16',
    error: '#fca5a5',
    errorTint: '#451f24',
    backdrop: '#000000a6',
  },
};

export const LOGO_COLORS = {
  background: '#1f5ae0',
  letter: '#ffffff',
  dot: '#6ee7b7',
};

// Each name is both the file name (Android) and the PostScript name (iOS).
export const FONTS = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  serif: 'NotoSerif-SemiBold',
};

export const TEXT_STYLES = {
  display: { fontFamily: FONTS.serif, fontSize: 32, lineHeight: 40 },
  title: { fontFamily: FONTS.serif, fontSize: 24, lineHeight: 31 },
  heading: { fontFamily: FONTS.semibold, fontSize: 17, lineHeight: 23 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 },
  bodyMedium: { fontFamily: FONTS.medium, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: FONTS.semibold, fontSize: 15, lineHeight: 21 },
  control: { fontFamily: FONTS.medium, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: FONTS.semibold, fontSize: 13, lineHeight: 18 },
  tag: { fontFamily: FONTS.medium, fontSize: 12, lineHeight: 18 },
};

export const RADII = { control: 12, card: 16, sheet: 24 };
export const GUTTER = 20;
export const GAP = 12;
export const MIN_TOUCH_TARGET = 44;
// For text in bars and side-by-side controls, where a larger size would split words.
export const MAX_COMPACT_FONT_SCALE = 1.4;
