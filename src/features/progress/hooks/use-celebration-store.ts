import { create } from 'zustand';

import type { Celebration } from '../utils/celebration';

export const useCelebrationStore = create<{ celebration: Celebration | null }>(() => ({
  celebration: null,
}));

export function showCelebration(celebration: Celebration): void {
  useCelebrationStore.setState({ celebration });
}

export function hideCelebration(): void {
  useCelebrationStore.setState({ celebration: null });
}
