import { useIsCompact } from './use-is-compact';

/** Narrower than any phone, so only an enlarged font scale falls below it. */
const MIN_WIDTH = 280;

/** True if text is so large that it needs the full width of its row. */
export function useIsLargeText(): boolean {
  return useIsCompact(MIN_WIDTH);
}
