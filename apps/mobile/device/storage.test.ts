import { getGenericPassword, setGenericPassword } from 'react-native-keychain';
import { createStoreOpener } from './storage';

jest.mock('react-native-mmkv', () => ({ createMMKV: (configuration) => ({ configuration }) }));
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {},
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

function resetKeychain() {
  let credentials = false;
  jest.mocked(getGenericPassword).mockImplementation(async () => credentials);
  jest.mocked(setGenericPassword).mockImplementation(async (_username, password) => (credentials = { password }));
}

async function getStoreConfiguration() {
  const openStore = await createStoreOpener();
  return openStore('session').configuration;
}

beforeEach(resetKeychain);

test('a store is encrypted with AES-256 under the key in the keychain', async () => {
  const configuration = await getStoreConfiguration();
  const { password } = await getGenericPassword();

  expect(password).toHaveLength(32);
  expect(configuration).toMatchObject({ encryptionType: 'AES-256', encryptionKey: password });
});

test('a restart uses the same key', async () => {
  expect(await getStoreConfiguration()).toEqual(await getStoreConfiguration());
});

test('each install has its own key', async () => {
  const { encryptionKey } = await getStoreConfiguration();
  resetKeychain();
  expect((await getStoreConfiguration()).encryptionKey).not.toBe(encryptionKey);
});

test('nothing is encrypted under a key that the keychain did not store', async () => {
  jest.mocked(setGenericPassword).mockResolvedValue(false);
  await expect(createStoreOpener()).rejects.toThrow('The keychain refused');
});
