import path from 'node:path';

const SERVER_DIRECTORY = path.resolve(import.meta.dirname, '../..');

export const CONTENT_DIRECTORY = path.join(SERVER_DIRECTORY, 'content');
export const MIGRATIONS_DIRECTORY = path.join(SERVER_DIRECTORY, 'migrations');
export const OPENAPI_FILE_PATH = path.join(SERVER_DIRECTORY, 'openapi.json');
