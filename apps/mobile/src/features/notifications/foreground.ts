import { atom } from 'jotai';
import { AppState } from 'react-native';

export const isForegroundAtom = atom(true);
isForegroundAtom.onMount = (setIsForeground) => {
  setIsForeground(AppState.currentState !== 'background');
  const subscription = AppState.addEventListener('change', (appState) => setIsForeground(appState !== 'background'));
  return () => subscription.remove();
};
