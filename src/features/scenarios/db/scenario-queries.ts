import { and, eq, max, type SQL, sql } from 'drizzle-orm';
import { randomUUID } from 'expo-crypto';

import { upsertRows } from '@/db/bulk-sql';
import type { Database } from '@/db/connection';
import { scenarios } from '@/db/schema/content';
import { scenarioDrafts } from '@/db/schema/device-state';
import { scenarioAttempts } from '@/db/schema/records';
import { saveRecord } from '@/db/synced-records';

import { resolveDecisions } from '../utils/decisions';
import { calculateScore } from '../utils/scores';

async function readScenarios(db: Database, condition?: SQL) {
  const rows = await db
    .select({ scenario: scenarios, draft: scenarioDrafts })
    .from(scenarios)
    .leftJoin(scenarioDrafts, eq(scenarioDrafts.scenarioId, scenarios.id))
    .where(and(eq(scenarios.isRetired, false), condition))
    .orderBy(sql`${scenarios.title} collate nocase`);

  return rows.map(({ scenario, draft }) => {
    // An option index is valid only for the version on which it was chosen.
    const isDraftCurrent = draft?.scenarioVersion === scenario.version;
    return {
      ...scenario,
      caseText: scenario.caseText ?? '',
      /** Empty until the scenario's body is downloaded. */
      steps: scenario.steps ?? [],
      draftChoices: isDraftCurrent ? draft.choices : [],
      hasOutdatedDraft: draft !== null && !isDraftCurrent,
    };
  });
}

export type Scenario = Awaited<ReturnType<typeof readScenarios>>[number];

export async function readScenario(db: Database, scenarioId: string): Promise<Scenario | null> {
  const [scenario] = await readScenarios(db, eq(scenarios.id, scenarioId));
  return scenario ?? null;
}

export async function readScenarioListings(db: Database) {
  // With max(), SQLite takes the other columns from the row that holds the maximum.
  const bestRows = await db
    .select({ attempt: scenarioAttempts, maxPoints: max(scenarioAttempts.points) })
    .from(scenarioAttempts)
    .groupBy(scenarioAttempts.scenarioId);
  const bestAttempts = new Map(bestRows.map(({ attempt }) => [attempt.scenarioId, attempt]));

  return (await readScenarios(db)).map((scenario) => ({
    ...scenario,
    bestAttempt: bestAttempts.get(scenario.id),
  }));
}

export type ScenarioListing = Awaited<ReturnType<typeof readScenarioListings>>[number];

/** Saves `choices` as the draft or, if they cover every step, replaces the draft with an attempt. */
export async function saveScenarioChoices(
  tx: Database,
  { scenario, choices }: { scenario: Scenario; choices: number[] },
): Promise<void> {
  const { id: scenarioId, version: scenarioVersion, steps } = scenario;
  if (choices.length < steps.length) {
    await upsertRows(tx, scenarioDrafts, [{ scenarioId, scenarioVersion, choices }]);
    return;
  }

  await tx.delete(scenarioDrafts).where(eq(scenarioDrafts.scenarioId, scenarioId));
  await saveRecord(tx, 'scenarioAttempts', {
    id: randomUUID(),
    scenarioId,
    choices,
    points: calculateScore(resolveDecisions(steps, choices)).points,
    completedAt: new Date().toISOString(),
  });
}
