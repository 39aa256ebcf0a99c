// The library's JavaScript runs unchanged. Only its native module is a mock.
import { expoSqliteDriver } from '../expo-sqlite-driver';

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
  jest.clearAllMocks();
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

it('finalizes a statement that succeeds', async () => {
  await executeQuery();

  expect(mockStatement.finalizeAsync).toHaveBeenCalledTimes(1);
});

it('reports the SQL error when finalizing the failed statement also fails', async () => {
  mockStatement.runAsync.mockRejectedValueOnce(new Error('database or disk is full'));
  mockStatement.finalizeAsync.mockRejectedValueOnce(new Error('finalize failed'));

  await expect(executeQuery()).rejects.toThrow('database or disk is full');
  expect(mockStatement.finalizeAsync).toHaveBeenCalledTimes(1);
});

it('closes the native database', async () => {
  const { close } = await expoSqliteDriver.openConnection('user.db');

  await close();

  expect(mockDatabase.closeAsync).toHaveBeenCalledTimes(1);
});

it('deletes only the named database', async () => {
  await expoSqliteDriver.openConnection('first.db');
  await expoSqliteDriver.openConnection('second.db');

  await expoSqliteDriver.deleteDatabase('first.db');

  expect([...mockFilePaths]).toEqual(['/databases/second.db']);
});
