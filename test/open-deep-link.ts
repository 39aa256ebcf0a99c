import { act } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { advanceTime } from './render-app';

/** Delivers a link to the running app, as the operating system does. */
export async function openDeepLink(path: string): Promise<void> {
  const [, listener] = jest.mocked(Linking.addEventListener).mock.lastCall ?? [];
  await act(async () => listener?.({ url: `eupnea:/${path}` }));
  await advanceTime();
}
