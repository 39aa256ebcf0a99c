import { readFileSync } from 'node:fs';

import type { Agent } from 'supertest';
import { z } from 'zod';

import { OPENAPI_FILE_PATH } from '../../src/lib/paths.ts';
import { buildFullBatch } from './record-factories.ts';
import { PASSWORD } from './test-server.ts';

export interface RequestInput {
  body?: unknown;
  query?: Record<string, string>;
}

const credentials = { email: 'sample@example.com', password: PASSWORD };

/** A valid request for each operation that takes input. */
const SAMPLE_INPUTS: Record<string, RequestInput> = {
  signUp: { body: credentials },
  logIn: { body: credentials },
  refreshSession: { body: { refreshToken: 'sample' } },
  logOut: { body: { refreshToken: 'sample' } },
  requestMagicLink: { body: { email: credentials.email, purpose: 'signIn' } },
  inspectMagicLink: { body: { code: 'sample' } },
  verifyMagicLink: { body: { code: 'sample' } },
  setPassword: { body: { password: 'a new password' } },
  updateProfile: {
    body: {
      track: 'canadian',
      examDate: '2027-06-15',
      dailyGoal: 30,
      reminderTime: '18:30',
      streakAlerts: true,
      timezone: 'America/Toronto',
      onboardedAt: '2027-03-01T15:00:00.000Z',
      updatedAt: '2027-03-01T15:00:00.000Z',
    },
  },
  getContent: { query: { since: '0' } },
  getDailyChallenge: { query: { date: new Date().toISOString().slice(0, 10) } },
  pushRecords: { body: buildFullBatch() },
  pullRecords: { query: { since: '0' } },
  redeemReceipt: { body: { receipt: 'fake:monthly' } },
};

const methodSchema = z.enum(['get', 'post', 'put', 'delete']);
const operationSchema = z.object({
  operationId: z.string(),
  security: z.array(z.unknown()),
  parameters: z.unknown().optional(),
  requestBody: z.unknown().optional(),
  responses: z.record(z.string(), z.unknown()),
});
const documentSchema = z.object({
  paths: z.record(z.string(), z.record(z.string(), operationSchema)),
});

const { paths } = documentSchema.parse(JSON.parse(readFileSync(OPENAPI_FILE_PATH, 'utf8')));

export const operations = Object.entries(paths).flatMap(([path, operationsByMethod]) =>
  Object.entries(operationsByMethod).map(([method, { operationId, ...operation }]) => {
    const sampleInput = SAMPLE_INPUTS[operationId];
    if (!sampleInput && (operation.requestBody ?? operation.parameters))
      throw new Error(`SAMPLE_INPUTS has no entry for ${operationId}.`);

    return {
      operationId,
      sampleInput: sampleInput ?? {},
      isPublic: operation.security.length === 0,
      documentedStatuses: Object.keys(operation.responses).map(Number),
      sendRequest: (client: Agent, { body, query }: RequestInput = sampleInput ?? {}) =>
        client[methodSchema.parse(method)](`${path}?${new URLSearchParams(query)}`)
          .type('json')
          .send(JSON.stringify(body)),
    };
  }),
);
