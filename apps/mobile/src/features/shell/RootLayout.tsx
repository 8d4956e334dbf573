import { Slot } from 'expo-router';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { layoutStyles } from '../../ui/layout';
import { useAppTheme } from '../../ui/theme';
import { ToastHost } from '../../ui/toast';

export function RootLayout(): ReactNode {
  const { colors } = useAppTheme();
  return (
    <KeyboardAvoidingView behavior="padding" style={[layoutStyles.fill, { backgroundColor: colors.background }]}>
      <Slot />
      <ToastHost />
    </KeyboardAvoidingView>
  );
}
