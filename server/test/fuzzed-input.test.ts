import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { errorSchema } from '../src/http/api-error.ts';
import { operations, type RequestInput } from './support/openapi-operations.ts';
import { createTestServer, generateEmail } from './support/test-server.ts';

const { publicClient, signInWithLink } = await createTestServer();
const { client } = await signInWithLink(generateEmail());

/** Values that pass a loose validator, and that PostgreSQL or a library refuses. */
const BOUNDARY_VALUES = [
  ...[null, -1, 1.5, 2 ** 31, 1e308, '', 'a\u0000b c d e', '\ud800 b c d e', 'x'.repeat(10_000)],
  ...[
    '0000-01-01',
    '2027-02-30',
    '0000-01-01T00:00:00Z',
    `2027-01-01T00:00:00.${'1'.repeat(200)}Z`,
  ],
  [null],
  JSON.parse('{"__proto__":[1],"constructor":[1],"toString":[1]}'),
];

/** Returns one copy of `tree` for each of its nodes, with that node replaced by `value`. */
function replaceEachNode(tree: unknown, value: unknown): unknown[] {
  if (typeof tree !== 'object' || tree === null) return [value];
  const copies = Object.entries(tree).flatMap(([key, child]) =>
    replaceEachNode(child, value).map((copy) =>
      Array.isArray(tree) ? tree.with(Number(key), copy) : { ...tree, [key]: copy },
    ),
  );
  return [value, ...copies];
}

/** Splits a sync batch by kind, so that a request does not also write eight valid records. */
function splitBatch(body: object): object[] {
  if (!Object.values(body).every(Array.isArray)) return [body];
  return Object.entries(body).map(([kind, records]) => ({ [kind]: records }));
}

function listMutations({ body, query = {} }: RequestInput, value: unknown): RequestInput[] {
  if (body) {
    return splitBatch(body)
      .flatMap((part) => replaceEachNode(part, value))
      .map((copy) => ({ body: copy }));
  }
  const text = typeof value === 'string' ? value : JSON.stringify(value);
  return Object.keys(query).map((name) => ({ query: { ...query, [name]: text } }));
}

const operationsWithInput = operations.filter(
  ({ sampleInput }) => sampleInput.body ?? sampleInput.query,
);

describe.each(operationsWithInput)('$operationId', (operation) => {
  async function assertDocumentedResponse(input?: RequestInput): Promise<void> {
    const { status, body } = await operation.sendRequest(client, input);

    expect(status, JSON.stringify(input)).toBeLessThan(500);
    expect(operation.documentedStatuses).toContain(status);
    if (status >= 400) expect(errorSchema.parse(body)).toEqual(body);
  }

  it('answers a boundary value in any field with a documented status', async () => {
    for (const value of BOUNDARY_VALUES) {
      for (const input of listMutations(operation.sampleInput, value))
        await assertDocumentedResponse(input);
    }
  });

  it('answers random JSON in any field with a documented status', async () => {
    const property = fc.asyncProperty(
      fc.jsonValue({ stringUnit: 'binary' }),
      fc.nat(),
      (value, index) => {
        const inputs = listMutations(operation.sampleInput, value);
        return assertDocumentedResponse(inputs[index % inputs.length]);
      },
    );

    await fc.assert(property, { seed: 1, numRuns: 40 });
  });
});

it.each([
  ['an unknown charset', { 'Content-Type': 'application/json; charset=unknown' }, '{}'],
  ['a corrupt gzip body', { 'Content-Encoding': 'gzip' }, '{}'],
  ['a form body', { 'Content-Type': 'application/x-www-form-urlencoded' }, 'email=a'],
  ['deep nesting', {}, '['.repeat(100_000) + ']'.repeat(100_000)],
])('answers %s with invalid_request', async (_description, headers, body) => {
  const response = await publicClient.post('/auth/login').type('json').set(headers).send(body);

  expect(response).toMatchObject({ status: 400, body: { code: 'invalid_request' } });
});
