import { installNativeModule } from '../../../dev/testing/nativeModules';

const keychain = new Map();
const nativeStore = installNativeModule('ExpoSecureStore', {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getValueWithKeyAsync: async (key) => keychain.get(key) ?? null,
  setValueWithKeyAsync: jest.fn(async (value, key) => keychain.set(key, value)),
  deleteValueWithKeyAsync: async (key) => keychain.delete(key),
});
const { secureStorage } = jest.requireActual('./secureStorage');

test('returns a stored value until it is removed', async () => {
  await secureStorage.setItem('session', 'token');
  expect(await secureStorage.getItem('session')).toBe('token');

  await secureStorage.removeItem('session');
  expect(await secureStorage.getItem('session')).toBeNull();
});

test('binds the value to this device', async () => {
  await secureStorage.setItem('session', 'token');

  expect(nativeStore.setValueWithKeyAsync).toHaveBeenCalledWith('token', 'session', {
    keychainAccessible: nativeStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});
