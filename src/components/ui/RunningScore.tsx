import { Badge } from './Badge';

/** `results` holds whether each attempt was correct. */
export function RunningScore({ results }: { results: readonly boolean[] }) {
  if (results.length === 0) return null;
  const correctCount = results.filter(Boolean).length;
  return <Badge tone="primary" label={`${correctCount} of ${results.length} right`} />;
}
