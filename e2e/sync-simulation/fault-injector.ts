import type { RandomChoices } from './random-choices';

/** `appKill` is for each SQL statement, and the others are for each request. */
const FAULT_PROBABILITIES = {
  lostRequest: 0.08,
  lostResponse: 0.08,
  expiredToken: 0.03,
  appKill: 0.004,
};

type Fault = keyof typeof FAULT_PROBABILITIES;

export function createFaultInjector(random: RandomChoices, isEnabled: () => boolean) {
  const faultCounts: Partial<Record<Fault, number>> = {};

  /** Decides whether `fault` occurs now. */
  function drawFault(fault: Fault): boolean {
    const isInjected = isEnabled() && random.pickBoolean(FAULT_PROBABILITIES[fault]);
    if (isInjected) faultCounts[fault] = (faultCounts[fault] ?? 0) + 1;
    return isInjected;
  }

  return { faultCounts, drawFault };
}

export type FaultInjector = ReturnType<typeof createFaultInjector>;
