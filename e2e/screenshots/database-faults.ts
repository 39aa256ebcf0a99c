import type { Page } from '@playwright/test';

/** The preview's SQLite runs in a worker. Without its messages, every query stays pending. */
export async function blockDatabaseQueries(page: Page): Promise<void> {
  await page.evaluate(() => {
    Worker.prototype.postMessage = () => undefined;
  });
}

/** From the next launch, every statement that names `tableName` fails. */
export async function failDatabaseQueries(page: Page, tableName: string): Promise<void> {
  await page.addInitScript((quotedName) => {
    const { postMessage } = Worker.prototype;
    Worker.prototype.postMessage = function (message: { data: { source?: string } }) {
      message.data.source &&= message.data.source.replaceAll(quotedName, '"missing_table"');
      postMessage.call(this, message);
    };
  }, `"${tableName}"`);
}
