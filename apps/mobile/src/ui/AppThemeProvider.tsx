import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import type { LucideIcon } from 'lucide-react-native';
import Calendar from 'lucide-react-native/icons/calendar';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Clock from 'lucide-react-native/icons/clock';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Pencil from 'lucide-react-native/icons/pencil';
import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { DARK_THEME, FONT_FILES, LIGHT_THEME } from './theme';

/** The icons that Paper's date and time pickers ask for by their Material names. */
const ICONS_BY_MATERIAL_NAME: Record<string, LucideIcon> = {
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
  const Icon = ICONS_BY_MATERIAL_NAME[name];
  return Icon && <Icon color={color} size={size} />;
}

const PAPER_SETTINGS = { icon: renderPaperIcon };

export function AppThemeProvider({ children }: PropsWithChildren): ReactNode {
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  return (
    <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
      <StatusBar style="auto" />
      {(areFontsLoaded || fontError !== null) && children}
    </PaperProvider>
  );
}
