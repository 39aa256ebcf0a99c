// The library's JavaScript, which validates keys, runs unchanged. Only its native module is a mock.
import { createSessionStore } from '@/store/session-store';
import { SESSION } from '@test/factories';

import { deviceServices } from '../device-services';

const mockKeychain = new Map<string, string>();

jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-notifications', () => ({}));
jest.mock('expo-secure-store/build/ExpoSecureStore', () => ({
  getValueWithKeyAsync: async (key: string) => mockKeychain.get(key) ?? null,
  setValueWithKeyAsync: async (value: string, key: string) => mockKeychain.set(key, value),
  deleteValueWithKeyAsync: async (key: string) => mockKeychain.delete(key),
}));

async function restoreSessionState() {
  const sessionStore = createSessionStore(deviceServices.secureStorage);
  await sessionStore.getState().restoreSession();
  return sessionStore.getState();
}

beforeEach(() => mockKeychain.clear());

it('has no session on the first launch', async () => {
  expect((await restoreSessionState()).session).toBeNull();
});

it('restores a saved session on the next launch', async () => {
  const { saveSession } = await restoreSessionState();

  await saveSession(SESSION);

  expect((await restoreSessionState()).session).toEqual(SESSION);
});

it('leaves no token in the keychain after a sign-out', async () => {
  const { saveSession, endSession } = await restoreSessionState();
  await saveSession(SESSION);

  await endSession('signedOut');

  expect(mockKeychain.size).toBe(0);
});
