import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useAppTheme, type AppTheme, type Tone } from './theme';

interface TextProps extends NativeTextProps {
  variant?: `${Exclude<keyof AppTheme['fonts'], 'default'>}`;
  tone?: Tone | 'faint';
}

function getTextColor({ colors, tones }: AppTheme, tone: TextProps['tone']): string {
  if (tone === undefined) return colors.onSurface;
  return tone === 'faint' ? colors.onSurfaceVariant : tones[tone].foreground;
}

export function Text({ variant = 'bodyLarge', tone, style, ...props }: TextProps): ReactNode {
  const theme = useAppTheme();
  return (
    <NativeText {...props} style={[theme.fonts[variant], { color: getTextColor(theme, tone), flexShrink: 1 }, style]} />
  );
}
