import Calendar from '@lucide/icons/icons/calendar';
import ChevronDown from '@lucide/icons/icons/chevron-down';
import ChevronLeft from '@lucide/icons/icons/chevron-left';
import ChevronRight from '@lucide/icons/icons/chevron-right';
import ChevronUp from '@lucide/icons/icons/chevron-up';
import Clock from '@lucide/icons/icons/clock';
import Keyboard from '@lucide/icons/icons/keyboard';
import Pencil from '@lucide/icons/icons/pencil';
import X from '@lucide/icons/icons/x';
import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { configureFonts, MD3DarkTheme, MD3LightTheme, PaperProvider, type MD3Theme } from 'react-native-paper';
import { Icon, type IconData } from './Icon';
import { CORNER_RADIUS, FONT_FAMILY, TYPE_STYLES, useAppTheme, type AppTheme } from './theme';

/** The icons that Paper's date and time pickers ask for by their Material names. */
const ICONS_BY_MATERIAL_NAME: Record<string, IconData> = {
  calendar: Calendar,
  'calendar-blank': Calendar,
  'chevron-left': ChevronLeft,
  'chevron-right': ChevronRight,
  'clock-outline': Clock,
  close: X,
  'keyboard-outline': Keyboard,
  'menu-down': ChevronDown,
  'menu-up': ChevronUp,
  'pencil-outline': Pencil,
};

function renderPaperIcon({ name, color, size }: { name: string; color?: string; size: number }): ReactNode {
  const icon = ICONS_BY_MATERIAL_NAME[name];
  return icon && <Icon icon={icon} color={color} size={size} />;
}

const PAPER_SETTINGS = { icon: renderPaperIcon };

function createPaperTheme({ isDark, colors }: AppTheme): MD3Theme {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  const { surface } = colors;
  return {
    ...baseTheme,
    // Paper multiplies this by 4 or 5, depending on the component.
    roundness: CORNER_RADIUS / 4,
    fonts: { ...configureFonts({ config: { fontFamily: FONT_FAMILY.regular, fontWeight: 'normal' } }), ...TYPE_STYLES },
    colors: {
      ...baseTheme.colors,
      ...colors,
      secondary: colors.onSurfaceVariant,
      onSecondary: colors.background,
      secondaryContainer: colors.surfaceVariant,
      onSecondaryContainer: colors.onSurface,
      tertiary: colors.primary,
      onTertiary: colors.onPrimary,
      tertiaryContainer: colors.primaryContainer,
      onTertiaryContainer: colors.primary,
      onPrimaryContainer: colors.primary,
      onBackground: colors.onSurface,
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}

/** Gives Paper the app's theme. Only the pickers use Paper, so it loads with them rather than with the first screen. */
export function PickerThemeProvider({ children }: PropsWithChildren): ReactNode {
  const appTheme = useAppTheme();
  const paperTheme = useMemo(() => createPaperTheme(appTheme), [appTheme]);
  return (
    <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
      {children}
    </PaperProvider>
  );
}
