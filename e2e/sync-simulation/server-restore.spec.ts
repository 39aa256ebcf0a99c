// Runs on a server of its own, because a restore signs out every account.
import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { expect, test } from '@playwright/test';

import { answers } from '@/db/schema/records';
import { saveRecord } from '@/db/synced-records';
import { readProfile, updateProfile } from '@/features/profile/db/profile-queries';
import { buildAnswer } from '@test/factories';

import { createRandomChoices } from './random-choices';
import { recordGenerators, SYNCED_KINDS } from './random-records';
import { createSyncedPhone, type Phone } from './simulated-phone';
import { readRecordsByKey } from './write-log';
import { createAccount } from '../support/accounts';
import { writeFixtureBank } from '../support/fixture-bank';
import { spawnScratchServer } from '../support/scratch-server';

const SCRIPT_PATH = path.resolve(__dirname, '../../server/sql/after-restore.sql');
/** Enough for several pages of a push. */
const RECORDS_PER_KIND = 40;

let server: Awaited<ReturnType<typeof spawnScratchServer>>;

test.describe.configure({ mode: 'default' });
test.beforeAll(async () => {
  const contentDirectory = test.info().outputPath();
  writeFixtureBank(contentDirectory);
  server = await spawnScratchServer(contentDirectory);
});
test.afterAll(() => server.stopServer());

function runPostgresTool(tool: string, args: string[], input?: Buffer): Buffer {
  return execFileSync(tool, [...args, '--dbname', server.databaseUrl], { input });
}

/** Creates an account, and a backup that holds none of its records. */
async function createBackedUpAccount() {
  const { apiUrl } = server;
  const { email } = await createAccount({ apiUrl });
  const backup = runPostgresTool('pg_dump', ['--format=custom']);

  return {
    addPhone: (shouldKillApp?: () => boolean) =>
      createSyncedPhone({ email, connection: { apiUrl, fetch }, shouldKillApp }),
    restoreBackup() {
      runPostgresTool('pg_restore', ['--clean', '--single-transaction'], backup);
      runPostgresTool('psql', ['--set=ON_ERROR_STOP=1', '--file', SCRIPT_PATH]);
    },
  };
}

async function syncRecordsOfEachKind({ db, runSync }: Phone) {
  const random = createRandomChoices(1);
  for (const kind of SYNCED_KINDS) {
    for (let keyIndex = 0; keyIndex < RECORDS_PER_KIND; keyIndex += 1) {
      const record = await recordGenerators[kind]({ db, random, now: new Date(), keyIndex });
      await saveRecord(db, kind, record);
    }
  }
  await runSync();
  return readRecordsByKey(db);
}

test('a new phone gets every record that was synced after the backup', async () => {
  const { addPhone, restoreBackup } = await createBackedUpAccount();
  const phone = await addPhone();
  const expectedRecords = await syncRecordsOfEachKind(phone);

  restoreBackup();
  await phone.signIn();
  await phone.runSync();

  expect(await readRecordsByKey((await addPhone()).db)).toEqual(expectedRecords);
});

test('a phone uploads its records after another phone has pushed', async () => {
  const { addPhone, restoreBackup } = await createBackedUpAccount();
  const [phone, stalePhone] = [await addPhone(), await addPhone()];
  await saveRecord(phone.db, 'answers', buildAnswer());
  await updateProfile(phone.db, { examDate: '2027-06-15' });
  await phone.runSync();

  restoreBackup();
  await saveRecord(stalePhone.db, 'answers', buildAnswer());
  await updateProfile(stalePhone.db, { reminderTime: '18:30' });
  for (const { signIn, runSync } of [stalePhone, phone]) {
    await signIn();
    await runSync();
  }
  await stalePhone.runSync();

  for (const { db } of [phone, stalePhone, await addPhone()]) {
    expect(await db.$count(answers)).toBe(2);
    expect(await readProfile(db)).toMatchObject({ examDate: '2027-06-15', reminderTime: '18:30' });
  }
});

test('the upload completes when each launch is killed one SQL statement later', async () => {
  const { addPhone, restoreBackup } = await createBackedUpAccount();
  let remainingStatementCount = Infinity;
  const phone = await addPhone(() => (remainingStatementCount -= 1) < 0);
  const expectedRecords = await syncRecordsOfEachKind(phone);

  restoreBackup();
  await phone.signIn();
  let launchCount = 0;
  do {
    launchCount += 1;
    remainingStatementCount = launchCount;
    await phone.runSync();
  } while (remainingStatementCount < 0);

  expect(await readRecordsByKey((await addPhone()).db)).toEqual(expectedRecords);
});

test('a second restore of the same backup loses nothing', async () => {
  const { addPhone, restoreBackup } = await createBackedUpAccount();
  const phone = await addPhone();
  const expectedRecords = await syncRecordsOfEachKind(phone);

  for (let restoreCount = 0; restoreCount < 2; restoreCount += 1) {
    restoreBackup();
    await phone.signIn();
    await phone.runSync();
  }

  expect(await readRecordsByKey((await addPhone()).db)).toEqual(expectedRecords);
});
