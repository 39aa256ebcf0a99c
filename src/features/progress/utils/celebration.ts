import { formatCount } from '@/lib/format';

export interface Celebration {
  kind: 'milestone' | 'goal';
  title: string;
  detail: string;
}

export interface Achievements {
  milestoneTitles: string[];
  /** Today's target if it has just been met, and null otherwise. */
  metTarget: number | null;
}

/** Merges simultaneous achievements into one celebration. A milestone outranks the daily goal. */
export function chooseCelebration({
  milestoneTitles,
  metTarget,
}: Achievements): Celebration | null {
  const [firstTitle, ...otherTitles] = milestoneTitles;

  if (otherTitles.length > 0) {
    const detail = `${firstTitle} and ${otherTitles.length} more`;
    return { kind: 'milestone', title: 'Milestones earned', detail };
  }
  if (firstTitle) return { kind: 'milestone', title: 'Milestone earned', detail: firstTitle };
  if (metTarget === null) return null;
  return {
    kind: 'goal',
    title: 'Daily goal met',
    detail: `${formatCount(metTarget, 'question')} done`,
  };
}
