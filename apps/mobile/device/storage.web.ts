import { createMMKV } from 'react-native-mmkv';
import type { AppServices } from '../src/services';

/** In a browser MMKV is localStorage, which cannot be encrypted. */
export function createStoreOpener(): Promise<AppServices['openStore']> {
  return Promise.resolve((id) => createMMKV({ id }));
}
