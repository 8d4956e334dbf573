import { atom, useAtom, useSetAtom } from 'jotai';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';

const TOAST_DURATION_MS = 3500;

const toastAtom = atom<string | null>(null);

/** Returns a function that briefly confirms an action. Errors belong in a `Banner`, which stays. */
export function useShowToast(): (message: string) => void {
  return useSetAtom(toastAtom);
}

export function ToastHost(): ReactNode {
  const [message, setMessage] = useAtom(toastAtom);
  if (message === null) return null;
  return (
    <Snackbar
      key={message}
      visible
      duration={TOAST_DURATION_MS}
      onDismiss={() => setMessage(null)}
      wrapperStyle={styles.wrapper}
      pointerEvents="none"
    >
      {message}
    </Snackbar>
  );
}

// Above the bottom bar and a screen's footer, so that it never covers the next action.
const styles = StyleSheet.create({ wrapper: { bottom: 140, maxWidth: 420, alignSelf: 'center' } });
