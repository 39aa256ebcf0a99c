const STRONG_SCORE_PERCENT = 80;

export function getResultHeadline(scorePercent: number, passLinePercent: number): string {
  if (scorePercent === 100) return 'Every one right';
  if (scorePercent >= STRONG_SCORE_PERCENT) return 'Strong work';
  if (scorePercent >= passLinePercent) return 'On track';
  return 'Every miss teaches';
}
