import { getResponseData, hasErrorCode } from '@/api/api-error';
import { createAuthenticatedClient } from '@/api/authenticated-client';
import { type ApiClient, type ApiConnection, createPublicClient } from '@/api/client';
import type { Session } from '@/api/types';
import { createDatabase, type Database } from '@/db/connection';
import { syncRecords } from '@/features/sync/api/sync-records';
import { createSessionStore } from '@/store/session-store';
import { createMemorySecureStorage } from '@test/memory-secure-storage';
import { createMemorySqliteDriver } from '@test/memory-sqlite-driver';
import { openNodeDatabase } from '@test/node-database';

import { PASSWORD } from '../support/accounts';
import { getApiUrl } from '../support/scratch-server';

/** The state that a restart discards. */
interface AppProcess {
  db: Database;
  api: ApiClient;
  isKilled: boolean;
  isSyncing: boolean;
}

interface PhoneOptions {
  email: string;
  connection?: ApiConnection;
  /** Called before each SQL statement. If it returns true, the app is killed at that point. */
  shouldKillApp?: () => boolean;
}

/** Signs in and syncs a new phone that runs the app's own database, API client and sync code. */
export async function createSyncedPhone({
  email,
  connection = { apiUrl: getApiUrl(), fetch },
  shouldKillApp = () => false,
}: PhoneOptions) {
  const secureStorage = createMemorySecureStorage();
  const driver = createMemorySqliteDriver();
  const sqlite = await driver.openConnection('phone.db');
  const { db } = await openNodeDatabase({ ...driver, openConnection: async () => sqlite });

  async function createSession(): Promise<Session> {
    const body = { email, password: PASSWORD };
    const session = getResponseData(
      await createPublicClient(connection).POST('/auth/login', { body }),
    );
    await createSessionStore(secureStorage).getState().saveSession(session);
    return session;
  }

  const { userId } = await createSession();

  async function launchApp(): Promise<AppProcess> {
    const sessionStore = createSessionStore(secureStorage);
    await sessionStore.getState().restoreSession();
    const app: AppProcess = {
      isKilled: false,
      isSyncing: false,
      api: createAuthenticatedClient(
        {
          ...connection,
          async fetch(url, init) {
            const response = await connection.fetch(url, init);
            if (app.isKilled) throw new Error('The app was killed before the response arrived.');
            return response;
          },
        },
        sessionStore,
        userId,
      ),
      db: createDatabase({
        ...sqlite,
        async execute(sql, parameters) {
          app.isKilled ||= shouldKillApp();
          // The rollback takes the place of SQLite's recovery of an unfinished transaction.
          if (app.isKilled && !sql.startsWith('rollback')) throw new Error('The app was killed.');
          return sqlite.execute(sql, parameters);
        },
      }).db,
    };
    return app;
  }

  let currentApp = await launchApp();

  async function signIn(): Promise<void> {
    await createSession();
    currentApp = await launchApp();
  }

  /** Runs `task`, which a kill or a network failure may interrupt. Any other error is thrown. */
  async function runTask(task: (app: AppProcess) => Promise<void>): Promise<void> {
    if (currentApp.isKilled) currentApp = await launchApp();
    const app = currentApp;
    try {
      await task(app);
    } catch (error) {
      if (!app.isKilled && !hasErrorCode(error, 'unreachable')) throw error;
    }
  }

  const runSync = () =>
    runTask(async (app) => {
      if (app.isSyncing) return;
      app.isSyncing = true;
      try {
        await syncRecords(app.db, app.api);
      } finally {
        app.isSyncing = false;
      }
    });

  await runSync();
  return { db, clockOffsetMs: 0, isOnline: true, signIn, runTask, runSync };
}

export type Phone = Awaited<ReturnType<typeof createSyncedPhone>>;
