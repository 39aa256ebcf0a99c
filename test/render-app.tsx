import { act, render, screen } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/build/testing-library/mock-config';
import { TextInput } from 'react-native';

import { upsertRows } from '@/db/bulk-sql';
import { entitlements } from '@/db/schema/device-state';
import { RuntimeProvider } from '@/providers/RuntimeProvider';
import type { AppServices, DateTimePickerProps } from '@/services/app-services';
import { createServerBilling } from '@/services/server-billing';
import { createSessionStore } from '@/store/session-store';

import { SESSION } from './factories';
import { createMemoryNotifications } from './memory-notifications';
import { createMemorySecureStorage } from './memory-secure-storage';
import { createMemorySqliteDriver } from './memory-sqlite-driver';
import { createStubConnection, type StubHandlers } from './stub-api';
import { createTestDatabase, type DatabaseSeed } from './test-database';

const routeContext = getMockContext('./app');

export interface RenderAppOptions extends DatabaseSeed {
  url?: string;
  /** The device's local time at launch. */
  now?: string;
  isSignedIn?: boolean;
  isPaid?: boolean;
  /** By default the server is unreachable. */
  api?: StubHandlers;
  services?: Partial<AppServices>;
}

/** Takes a local date and time as text, such as "2027-06-15T00:00". */
function StubDateTimePicker({ label, onChange }: DateTimePickerProps) {
  return <TextInput aria-label={label} onChangeText={(text) => onChange(new Date(text))} />;
}

/** Advances the fake clock, and lets pending reads, writes and renders finish. */
export async function advanceTime(durationMs = 0): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  // React renders when `act` returns, and each render can start the next dependent read.
  for (let pass = 0; pass < 6; pass += 1) await act(() => jest.advanceTimersByTimeAsync(1));
}

async function launchApp(services: AppServices, url: string): Promise<void> {
  render(
    <RuntimeProvider services={services}>
      <ExpoRoot context={routeContext} location={url} />
    </RuntimeProvider>,
  );
  await advanceTime();
}

/** Launches the whole app on a real SQLite database and the real router, with fake timers. */
export async function renderApp(options: RenderAppOptions = {}) {
  const { url = '/', now = '2027-03-10T09:00:00', isSignedIn = true, isPaid = false } = options;
  jest.useFakeTimers({ now: new Date(now), doNotFake: ['nextTick', 'queueMicrotask'] });

  const connection = createStubConnection(options.api);
  const services: AppServices = {
    ...connection,
    createBilling: createServerBilling,
    notifications: createMemoryNotifications(),
    secureStorage: createMemorySecureStorage(),
    sqlite: createMemorySqliteDriver(),
    DateTimePicker: StubDateTimePicker,
    ...options.services,
  };

  const content = { hasFullAccess: isPaid, ...options.content };
  const db = await createTestDatabase({ ...options, content }, services.sqlite);
  await upsertRows(db, entitlements, [{ active: isPaid, lastCheckedAt: new Date().toISOString() }]);
  if (isSignedIn) await createSessionStore(services.secureStorage).getState().saveSession(SESSION);
  await launchApp(services, url);

  async function relaunchApp(relaunchUrl = '/') {
    screen.unmount();
    await launchApp(services, relaunchUrl);
  }

  return { db, services, requests: connection.requests, relaunchApp };
}
