import { IBMPlexSans_400Regular } from '@expo-google-fonts/ibm-plex-sans/400Regular';
import { IBMPlexSans_600SemiBold } from '@expo-google-fonts/ibm-plex-sans/600SemiBold';
import { memoize } from 'es-toolkit';
import { createContext, use } from 'react';
import type { MD3Theme } from 'react-native-paper';

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const CORNER_RADIUS = 6;
export const TOUCH_TARGET = 48;
export const MAX_CONTENT_WIDTH = 720;
export const FLOATING_SHADOW = '0 2px 6px rgba(0, 0, 0, 0.3)';

export const FONT_FILES = { IBMPlexSans_400Regular, IBMPlexSans_600SemiBold };
export const FONT_FAMILY = { regular: 'IBMPlexSans_400Regular', bold: 'IBMPlexSans_600SemiBold' } as const;

export type Tone = 'neutral' | 'info' | 'warning' | 'success' | 'danger';

const LIGHT_PALETTE = {
  paper: '#FBF9F4',
  sheet: '#FFFFFF',
  kraft: '#F0E7D6',
  board: '#46321F',
  ink: '#261E17',
  faintInk: '#62533F',
  outline: '#8A7860',
  rule: '#DFD3BE',
  primary: '#7A2230',
  onPrimary: '#FFFFFF',
  selection: '#F7E8E6',
  tones: {
    neutral: { foreground: '#54462F', background: '#F0E7D6' },
    info: { foreground: '#1D4A78', background: '#E2ECF6' },
    warning: { foreground: '#744600', background: '#FCEBC2' },
    success: { foreground: '#235C32', background: '#DFEFDF' },
    danger: { foreground: '#A82A0B', background: '#FDE6DD' },
  },
};
type Palette = typeof LIGHT_PALETTE;

const DARK_PALETTE: Palette = {
  paper: '#1B1612',
  sheet: '#241D17',
  kraft: '#372C21',
  board: '#100C09',
  ink: '#F1E8DC',
  faintInk: '#C7B8A2',
  outline: '#94836C',
  rule: '#45392C',
  primary: '#F2AEB3',
  onPrimary: '#4A0F19',
  selection: '#43242A',
  tones: {
    neutral: { foreground: '#E0D2BC', background: '#3D3125' },
    info: { foreground: '#B2D2F3', background: '#1E3347' },
    warning: { foreground: '#F5CE7E', background: '#43310C' },
    success: { foreground: '#A9DBB2', background: '#1E3A25' },
    danger: { foreground: '#FFB59F', background: '#4F2013' },
  },
};

type ColorRole =
  | 'primary'
  | 'onPrimary'
  | 'primaryContainer'
  | 'background'
  | 'surface'
  | 'onSurface'
  | 'surfaceVariant'
  | 'onSurfaceVariant'
  | 'outline'
  | 'outlineVariant'
  | 'error'
  | 'inverseSurface'
  | 'inverseOnSurface'
  | 'backdrop';

export interface AppTheme {
  isDark: boolean;
  colors: Pick<MD3Theme['colors'], ColorRole>;
  tones: Record<Tone, { foreground: string; background: string }>;
  board: { background: string; foreground: string };
}

type TypeStyle = MD3Theme['fonts']['bodyLarge'];

// The weight is in the font file. Any other fontWeight would make Android fall back to the system font.
function createTypeStyle(weight: keyof typeof FONT_FAMILY, fontSize: number, lineHeight: number): TypeStyle {
  return { fontFamily: FONT_FAMILY[weight], fontWeight: 'normal', fontSize, lineHeight, letterSpacing: 0 };
}

export const TYPE_STYLES = {
  headlineMedium: createTypeStyle('bold', 28, 34),
  headlineSmall: createTypeStyle('bold', 24, 30),
  titleLarge: createTypeStyle('bold', 20, 26),
  titleMedium: createTypeStyle('bold', 16, 22),
  titleSmall: createTypeStyle('bold', 15, 20),
  labelLarge: createTypeStyle('bold', 15, 20),
  labelMedium: createTypeStyle('bold', 13, 18),
  labelSmall: createTypeStyle('bold', 12, 16),
  bodyLarge: createTypeStyle('regular', 16, 23),
  bodyMedium: createTypeStyle('regular', 14, 20),
  bodySmall: createTypeStyle('regular', 13, 18),
};

function createTheme(palette: Palette, inversePalette: Palette): AppTheme {
  return {
    isDark: palette === DARK_PALETTE,
    tones: palette.tones,
    board: { background: palette.board, foreground: '#EBD9BB' },
    colors: {
      primary: palette.primary,
      onPrimary: palette.onPrimary,
      primaryContainer: palette.selection,
      background: palette.paper,
      surface: palette.sheet,
      onSurface: palette.ink,
      surfaceVariant: palette.kraft,
      onSurfaceVariant: palette.faintInk,
      outline: palette.outline,
      outlineVariant: palette.rule,
      error: palette.tones.danger.foreground,
      inverseSurface: inversePalette.kraft,
      inverseOnSurface: inversePalette.ink,
      backdrop: 'rgba(16, 12, 9, 0.6)',
    },
  };
}

export const LIGHT_THEME = createTheme(LIGHT_PALETTE, DARK_PALETTE);
export const DARK_THEME = createTheme(DARK_PALETTE, LIGHT_PALETTE);

export const ThemeContext = createContext(LIGHT_THEME);

export function useAppTheme(): AppTheme {
  return use(ThemeContext);
}

/**
 * Returns a hook for a style sheet that is created once per theme. Use it for parts that a screen repeats: an inline
 * style is converted and applied again for every element.
 */
export function createThemedStyles<Styles>(createStyles: (theme: AppTheme) => Styles): () => Styles {
  const getStyles = memoize(createStyles);
  return function useThemedStyles() {
    return getStyles(useAppTheme());
  };
}
