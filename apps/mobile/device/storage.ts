import { ACCESSIBLE, getGenericPassword, setGenericPassword } from 'react-native-keychain';
import { createMMKV } from 'react-native-mmkv';
import type { AppServices } from '../src/services';

const KEYCHAIN_SERVICE = 'storage-encryption-key';
// Base64 turns these into 32 characters, the longest key that MMKV takes.
const KEY_BYTE_COUNT = 24;

async function loadEncryptionKey(): Promise<string> {
  const credentials = await getGenericPassword({ service: KEYCHAIN_SERVICE });
  if (credentials) return credentials.password;

  const key = btoa(String.fromCharCode(...crypto.getRandomValues(new Uint8Array(KEY_BYTE_COUNT))));
  const isStored = await setGenericPassword('mmkv', key, {
    service: KEYCHAIN_SERVICE,
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK,
  });
  if (!isStored) throw new Error(`The keychain refused to store ${KEYCHAIN_SERVICE}`);
  return key;
}

export async function createStoreOpener(): Promise<AppServices['openStore']> {
  const encryptionKey = await loadEncryptionKey();
  // Without recover-on-error, MMKV discards a whole file after a checksum error, unsent work included.
  return (id) => createMMKV({ id, encryptionKey, encryptionType: 'AES-256', recoveryStrategy: 'recover-on-error' });
}
