import { formatImportReport, importContent } from '../features/content-import/import-content.ts';
import { CONTENT_DIRECTORY } from '../lib/paths.ts';
import { runDatabaseCommand } from './run-command.ts';

await runDatabaseCommand(async (db) => {
  console.log(formatImportReport(await importContent(db, CONTENT_DIRECTORY)));
});
