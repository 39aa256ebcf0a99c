// Uses no browser. SIMULATION_SEED and SIMULATION_OPERATION_COUNT select another run.
import { isDeepStrictEqual } from 'node:util';

import { expect, test } from '@playwright/test';

import { syncQueue } from '@/db/schema/device-state';

import { runSimulation } from './run-simulation';
import { readRecordsByKey, type Row } from './write-log';

const SEED = Number(process.env.SIMULATION_SEED ?? 1);
const OPERATION_COUNT = Number(process.env.SIMULATION_OPERATION_COUNT ?? 1000);
const TIMEOUT_PER_OPERATION_MS = 50;

function hasFields(row: Row, expectedFields: Row): boolean {
  return isDeepStrictEqual(row, { ...row, ...expectedFields });
}

test(`three phones converge after ${OPERATION_COUNT} operations with seed ${SEED}`, async () => {
  test.setTimeout(test.info().timeout + OPERATION_COUNT * TIMEOUT_PER_OPERATION_MS);
  const { phones, addPhone, winnersByKey, faultCounts } = await runSimulation(
    SEED,
    OPERATION_COUNT,
  );
  const newPhone = await addPhone();
  const serverRecords = await readRecordsByKey(newPhone.db);
  console.log(`${winnersByKey.size} records; injected faults: ${JSON.stringify(faultCounts)}`);

  await test.step('no record is lost or doubled', () => {
    expect(Object.keys(serverRecords).sort()).toEqual([...winnersByKey.keys()].sort());
  });

  await test.step('each record is the write that the merge rules select', () => {
    const incorrectRecords = Object.entries(serverRecords).filter(
      ([key, row]) => !winnersByKey.get(key)?.some((winner) => hasFields(row, winner)),
    );
    expect(incorrectRecords).toEqual([]);
  });

  await test.step('every phone has the same records and an empty queue', async () => {
    for (const { db } of phones) {
      expect(await readRecordsByKey(db)).toEqual(serverRecords);
      expect(await db.select().from(syncQueue)).toEqual([]);
    }
  });
});
