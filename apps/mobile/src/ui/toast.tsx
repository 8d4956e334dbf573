import { atom, useAtom, useSetAtom } from 'jotai';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { CORNER_RADIUS, FLOATING_SHADOW, SPACE, useAppTheme } from './theme';

const TOAST_DURATION_MS = 3500;

const toastAtom = atom<string | null>(null);

/** Returns a function that briefly confirms an action. Errors belong in a `Banner`, which stays. */
export function useShowToast(): (message: string) => void {
  return useSetAtom(toastAtom);
}

export function ToastHost(): ReactNode {
  const [message, setMessage] = useAtom(toastAtom);
  const { colors } = useAppTheme();

  useEffect(() => {
    if (message === null) return;
    // iOS has no live regions.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
    const timer = setTimeout(() => setMessage(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [message, setMessage]);

  return (
    <View aria-live="polite" style={styles.host}>
      {message !== null && (
        <View style={[styles.toast, { backgroundColor: colors.inverseSurface }]}>
          <Text variant="bodyMedium" style={{ color: colors.inverseOnSurface }}>
            {message}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Above the bottom bar and a screen's footer, so that it never covers the next action.
  host: {
    position: 'absolute',
    left: SPACE.lg,
    right: SPACE.lg,
    bottom: 140,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: { maxWidth: 420, padding: SPACE.lg, borderRadius: CORNER_RADIUS, boxShadow: FLOATING_SHADOW },
});
