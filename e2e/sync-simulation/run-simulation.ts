import { saveRecord } from '@/db/synced-records';
import { MS_PER_DAY, MS_PER_MINUTE } from '@/lib/dates';

import { createFaultInjector } from './fault-injector';
import { createFaultyNetwork } from './faulty-network';
import { createRandomChoices } from './random-choices';
import { recordGenerators, SYNCED_KINDS } from './random-records';
import { createSyncedPhone, type Phone } from './simulated-phone';
import { createWriteLog } from './write-log';
import { createAccount } from '../support/accounts';

const START_TIME_MS = Date.parse('2027-03-01T00:00:00Z');
const CLOCK_OFFSETS_MS = [0, 0, 0, MS_PER_MINUTE, -MS_PER_MINUTE, MS_PER_DAY, -365 * MS_PER_DAY];
/** The clock and the keys in use advance only once a tick, so that conflicts and ties are common. */
const OPERATIONS_PER_TICK = 30;
const ACTIVE_KEY_COUNT = 3;
const CONCURRENT_OPERATION_PROBABILITY = 0.25;
const ONLINE_PROBABILITY = 0.6;

function repeatItem<Item>(item: Item, count: number): Item[] {
  return Array.from({ length: count }, () => item);
}

/** Runs `operationCount` random operations on three phones, then syncs them without faults. */
export async function runSimulation(seed: number, operationCount: number) {
  const { email } = await createAccount();
  const random = createRandomChoices(seed);
  const { winnersByKey, logWrite } = createWriteLog();
  let remainingOperationCount = 0;
  const isRunning = () => remainingOperationCount > 0;
  const faults = createFaultInjector(random, isRunning);
  const { connection, pushReplays } = createFaultyNetwork(faults, async () => {
    while (isRunning() && random.pickBoolean(CONCURRENT_OPERATION_PROBABILITY))
      await runOperation();
  });

  function addPhone(): Promise<Phone> {
    const shouldKillApp = () => faults.drawFault('appKill');
    return createSyncedPhone({ email, connection, shouldKillApp });
  }

  function writeRecord(phone: Phone): Promise<void> {
    const tick = Math.floor((operationCount - remainingOperationCount) / OPERATIONS_PER_TICK);
    const now = new Date(START_TIME_MS + tick * MS_PER_MINUTE + phone.clockOffsetMs);
    const keyIndex = tick + random.pickInteger(ACTIVE_KEY_COUNT);
    const kind = random.pickItem(SYNCED_KINDS);

    return phone.runTask(async ({ db }) => {
      const record = await recordGenerators[kind]({ db, random, now, keyIndex });
      await saveRecord(db, kind, record);
      logWrite(kind, record);
    });
  }

  async function syncIfOnline(phone: Phone): Promise<void> {
    if (phone.isOnline) await phone.runSync();
  }

  async function replayPush(): Promise<void> {
    if (pushReplays.length > 0) await random.pickItem(pushReplays)();
  }

  async function changeConditions(phone: Phone): Promise<void> {
    phone.clockOffsetMs = random.pickItem(CLOCK_OFFSETS_MS);
    phone.isOnline = random.pickBoolean(ONLINE_PROBABILITY);
  }

  const phones = [await addPhone(), await addPhone(), await addPhone()];
  const weightedOperations = [
    ...repeatItem(writeRecord, 34),
    ...repeatItem(syncIfOnline, 12),
    ...repeatItem(replayPush, 3),
    changeConditions,
  ];

  function runOperation(): Promise<void> {
    remainingOperationCount -= 1;
    return random.pickItem(weightedOperations)(random.pickItem(phones));
  }

  remainingOperationCount = operationCount;
  while (isRunning()) await runOperation();
  // The first pass pushes every queue, and the second pulls what the later phones pushed.
  for (const phone of [...phones, ...phones]) await phone.runSync();

  return { phones, addPhone, winnersByKey, faultCounts: faults.faultCounts };
}
