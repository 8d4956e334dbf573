import { mapValues } from 'es-toolkit';
import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { createThemedStyles, TYPE_STYLES, type Tone } from './theme';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPE_STYLES;
  tone?: Tone | 'faint';
}

export function Text({ variant = 'bodyLarge', tone, style, ...props }: TextProps): ReactNode {
  const toneStyles = useToneStyles();
  return <NativeText {...props} style={[variantStyles[variant], toneStyles[tone ?? 'default'], style]} />;
}

const variantStyles = StyleSheet.create(mapValues(TYPE_STYLES, (typeStyle) => ({ ...typeStyle, flexShrink: 1 })));

const useToneStyles = createThemedStyles(({ colors, tones }) =>
  StyleSheet.create({
    ...mapValues(tones, ({ foreground }) => ({ color: foreground })),
    default: { color: colors.onSurface },
    faint: { color: colors.onSurfaceVariant },
  }),
);
