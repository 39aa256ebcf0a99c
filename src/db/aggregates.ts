import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';

export function countWhere(condition: SQLWrapper): SQL<number> {
  return sql<number>`count(*) filter (where ${condition})`;
}

/** Unlike SQL's sum(), gives 0 when there are no rows. */
export function sumValues(expression: SQLWrapper): SQL<number> {
  return sql<number>`coalesce(sum(${expression}), 0)`;
}
