import type { SqliteDriver } from '@/db/connection';
import { expoSqliteDriver } from '@/services/expo-sqlite-driver';

/**
 * The browser's SQLite has no shared memory, so it needs exclusive locking to use a write-ahead log
 * as a phone does. Otherwise it ignores `journal_mode = wal`.
 */
export const previewSqliteDriver: SqliteDriver = {
  ...expoSqliteDriver,
  async openConnection(fileName) {
    const connection = await expoSqliteDriver.openConnection(fileName);
    await connection.execute('pragma locking_mode = exclusive', []);
    return connection;
  },
};
