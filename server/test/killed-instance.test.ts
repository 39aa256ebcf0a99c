import { spawn } from 'node:child_process';
import path from 'node:path';
import { createInterface } from 'node:readline';

import supertest from 'supertest';
import { afterAll, expect, it } from 'vitest';

import { recordPageSchema } from '../src/features/sync/schemas.ts';
import { buildAnswer, buildExamSession } from './support/record-factories.ts';
import { createTestServer } from './support/test-server.ts';

const SCRIPT_PATH = path.join(import.meta.dirname, 'support/serve-database.ts');
const PUSHERS_PER_INSTANCE = 4;
const ACKNOWLEDGMENTS_BEFORE_KILL = 40;
const ACKNOWLEDGMENTS_IN_TOTAL = 80;

const { config, createFreeUser } = await createTestServer();
const { accessToken } = await createFreeUser();

async function spawnInstance() {
  const child = spawn(process.execPath, ['--import', 'tsx', SCRIPT_PATH], {
    env: {
      ...process.env,
      DATABASE_URL: config.databaseUrl,
      ACCESS_TOKEN_SECRET: config.accessTokenSecret,
      PORT: '0',
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const killProcess = () => void child.kill('SIGKILL');
  afterAll(killProcess);

  for await (const line of createInterface(child.stdout)) {
    const apiUrl = /^API: (\S+)/.exec(line)?.[1];
    if (!apiUrl) continue;
    return { client: supertest.agent(apiUrl).auth(accessToken, { type: 'bearer' }), killProcess };
  }
  throw new Error('The server exited before it printed its address.');
}

type Instance = Awaited<ReturnType<typeof spawnInstance>>;
type Batch = Record<'answers' | 'examSessions', { id: string }[]>;

const [killedInstance, survivingInstance] = await Promise.all([spawnInstance(), spawnInstance()]);
const acknowledgedBatches: Batch[] = [];
const interruptedBatches: Batch[] = [];
const pulledIds: string[] = [];
let pulledRevision = 0;

function listIds({ answers, examSessions }: Batch): string[] {
  return [...answers, ...examSessions].map(({ id }) => id);
}

/** A batch has two kinds, so that the kill can fall between the statements of one push. */
async function pushBatches({ client }: Instance): Promise<void> {
  while (acknowledgedBatches.length < ACKNOWLEDGMENTS_IN_TOTAL) {
    const batch = { answers: [buildAnswer(), buildAnswer()], examSessions: [buildExamSession()] };
    const response = await client
      .post('/sync')
      .send(batch)
      .catch(() => null);
    if (!response?.ok) return void interruptedBatches.push(batch);

    acknowledgedBatches.push(batch);
    if (acknowledgedBatches.length === ACKNOWLEDGMENTS_BEFORE_KILL) killedInstance.killProcess();
  }
}

async function pullNewRecords(): Promise<void> {
  const { body } = await survivingInstance.client.get('/sync').query({ since: pulledRevision });
  const page = recordPageSchema.parse(body);
  pulledIds.push(...listIds(page));
  pulledRevision = page.revision;
  if (page.hasMore) await pullNewRecords();
}

const pushers = [killedInstance, survivingInstance].flatMap((instance) =>
  Array.from({ length: PUSHERS_PER_INSTANCE }, () => pushBatches(instance)),
);
let isPushing = true;
void Promise.all(pushers).finally(() => (isPushing = false));
while (isPushing) await pullNewRecords();
await pullNewRecords();

it('interrupts only the pushes to the killed instance', () => {
  expect(interruptedBatches).toHaveLength(4);
});

it('delivers every acknowledged record to a phone that was pulling throughout', () => {
  const lostIds = acknowledgedBatches.flatMap(listIds).filter((id) => !pulledIds.includes(id));

  expect(lostIds).toEqual([]);
});

it('stores an interrupted push whole or not at all', () => {
  for (const batch of interruptedBatches) {
    expect(listIds(batch).filter((id) => pulledIds.includes(id)).length).toBeOneOf([0, 3]);
  }
});

it('delivers each record once after the interrupted pushes are repeated', async () => {
  for (const batch of interruptedBatches) await survivingInstance.client.post('/sync').send(batch);

  await pullNewRecords();

  const pushedIds = [...acknowledgedBatches, ...interruptedBatches].flatMap(listIds);
  expect(pulledIds.toSorted()).toEqual(pushedIds.toSorted());
});
