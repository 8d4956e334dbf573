import { IBMPlexSans_400Regular } from '@expo-google-fonts/ibm-plex-sans/400Regular';
import { IBMPlexSans_600SemiBold } from '@expo-google-fonts/ibm-plex-sans/600SemiBold';
import { configureFonts, MD3DarkTheme, MD3LightTheme, useTheme, type MD3Theme } from 'react-native-paper';

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const CORNER_RADIUS = 6;
export const TOUCH_TARGET = 48;
export const MAX_CONTENT_WIDTH = 720;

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

export interface AppTheme extends MD3Theme {
  tones: Record<Tone, { foreground: string; background: string }>;
  board: { background: string; foreground: string };
}

type TypeStyle = MD3Theme['fonts']['bodyLarge'];

// The weight is in the font file. Any other fontWeight would make Android fall back to the system font.
function createTypeStyle(weight: keyof typeof FONT_FAMILY, fontSize: number, lineHeight: number): TypeStyle {
  return { fontFamily: FONT_FAMILY[weight], fontWeight: 'normal', fontSize, lineHeight, letterSpacing: 0 };
}

const FONTS: MD3Theme['fonts'] = {
  ...configureFonts({ config: { fontFamily: FONT_FAMILY.regular, fontWeight: 'normal' } }),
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

function createTheme(baseTheme: MD3Theme, palette: Palette, inversePalette: Palette): AppTheme {
  const { paper, sheet, kraft, ink, faintInk, primary, onPrimary, selection, tones } = palette;
  return {
    ...baseTheme,
    // Paper multiplies this by 4 or 5, depending on the component.
    roundness: CORNER_RADIUS / 4,
    fonts: FONTS,
    tones,
    board: { background: palette.board, foreground: '#EBD9BB' },
    colors: {
      ...baseTheme.colors,
      primary,
      onPrimary,
      primaryContainer: selection,
      onPrimaryContainer: primary,
      secondary: faintInk,
      onSecondary: paper,
      secondaryContainer: kraft,
      onSecondaryContainer: ink,
      tertiary: primary,
      onTertiary: onPrimary,
      tertiaryContainer: selection,
      onTertiaryContainer: primary,
      background: paper,
      onBackground: ink,
      surface: sheet,
      onSurface: ink,
      surfaceVariant: kraft,
      onSurfaceVariant: faintInk,
      outline: palette.outline,
      outlineVariant: palette.rule,
      error: tones.danger.foreground,
      errorContainer: tones.danger.background,
      inverseSurface: inversePalette.kraft,
      inverseOnSurface: inversePalette.ink,
      inversePrimary: inversePalette.primary,
      backdrop: 'rgba(16, 12, 9, 0.6)',
      elevation: { level0: 'transparent', level1: sheet, level2: sheet, level3: sheet, level4: sheet, level5: sheet },
    },
  };
}

export const LIGHT_THEME = createTheme(MD3LightTheme, LIGHT_PALETTE, DARK_PALETTE);
export const DARK_THEME = createTheme(MD3DarkTheme, DARK_PALETTE, LIGHT_PALETTE);

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}
