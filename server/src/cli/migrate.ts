import { migrateDatabase } from '../db/connection.ts';
import { runDatabaseCommand } from './run-command.ts';

await runDatabaseCommand(migrateDatabase);
console.log('The database schema is current.');
