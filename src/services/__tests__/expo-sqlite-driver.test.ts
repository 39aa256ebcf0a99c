// The library's JavaScript runs unchanged. Only its native module is a mock.
import { expoSqliteDriver, MAX_CACHED_STATEMENT_COUNT } from '../expo-sqlite-driver';

const mockStatement = {
  runAsync: jest.fn(),
  getAllAsync: jest.fn(),
  getColumnNamesAsync: async () => ['id', 'id'],
  finalizeAsync: jest.fn(),
};
const mockDatabase = { initAsync: jest.fn(), prepareAsync: jest.fn(), closeAsync: jest.fn() };
const mockFilePaths = new Set<string>();

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  requireNativeModule: () => ({
    defaultDatabaseDirectory: '/databases',
    NativeDatabase: jest.fn(() => mockDatabase),
    NativeStatement: jest.fn(() => mockStatement),
    ensureDatabasePathExistsAsync: async (filePath: string) => mockFilePaths.add(filePath),
    deleteDatabaseAsync: async (filePath: string) => mockFilePaths.delete(filePath),
  }),
}));
// In development the library connects to Expo's dev server.
jest.mock('expo/devtools', () => ({
  getDevToolsPluginClientAsync: async () => ({ addMessageListener: jest.fn() }),
}));

async function executeQuery(parameters: (string | number | null)[] = []) {
  const connection = await expoSqliteDriver.openConnection('user.db');
  return connection.execute('select a.id, b.id from a, b', parameters);
}

beforeEach(() => {
  mockFilePaths.clear();
  mockStatement.runAsync.mockResolvedValue({ firstRowValues: ['a1', 'b1'] });
  mockStatement.getAllAsync.mockResolvedValue([['a2', 'b2']]);
});

it('returns every row as an array, so that columns with one name stay distinct', async () => {
  expect(await executeQuery()).toEqual([
    ['a1', 'b1'],
    ['a2', 'b2'],
  ]);
});

it('binds parameters by position', async () => {
  await executeQuery(['text', 7, null]);

  expect(mockStatement.runAsync).toHaveBeenCalledWith(
    mockDatabase,
    { 0: 'text', 1: 7, 2: null },
    {},
    true,
  );
});

it('prepares a repeated statement once', async () => {
  const { execute } = await expoSqliteDriver.openConnection('user.db');

  await execute('select ?', [1]);
  await execute('select ?', [2]);

  expect(mockDatabase.prepareAsync).toHaveBeenCalledTimes(1);
});

it('finalizes the cached statements when the cache is full', async () => {
  const { execute } = await expoSqliteDriver.openConnection('user.db');

  for (let index = 0; index <= MAX_CACHED_STATEMENT_COUNT; index += 1)
    await execute(`select ${index}`, []);

  expect(mockStatement.finalizeAsync).toHaveBeenCalledTimes(MAX_CACHED_STATEMENT_COUNT);
});

it('finalizes the cached statements on closing', async () => {
  const { execute, close } = await expoSqliteDriver.openConnection('user.db');
  await execute('select 1', []);

  await close();

  expect(mockStatement.finalizeAsync).toHaveBeenCalledTimes(1);
});

it('reports the SQL error of a failed statement', async () => {
  mockStatement.runAsync.mockRejectedValueOnce(new Error('database or disk is full'));

  await expect(executeQuery()).rejects.toThrow('database or disk is full');
});

it('closes the native database even if finalizing a statement fails', async () => {
  const { execute, close } = await expoSqliteDriver.openConnection('user.db');
  await execute('select 1', []);
  mockStatement.finalizeAsync.mockRejectedValueOnce(new Error('database or disk is full'));

  await close();

  expect(mockDatabase.closeAsync).toHaveBeenCalledTimes(1);
});

it('deletes only the named database', async () => {
  await expoSqliteDriver.openConnection('first.db');
  await expoSqliteDriver.openConnection('second.db');

  await expoSqliteDriver.deleteDatabase('first.db');

  expect([...mockFilePaths]).toEqual(['/databases/second.db']);
});
