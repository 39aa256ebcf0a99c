import { useState } from 'react';

import { announceAnswerResult } from '@/lib/answer-feedback';

import { type GasCase, generateCase } from '../utils/generate-case';
import { buildWalkthroughSteps, WORKED_CASE } from '../utils/walkthrough-steps';

interface WalkthroughState {
  gas: GasCase;
  stepIndex: number;
  chosenIndexes: number[];
}

function createState(gas: GasCase): WalkthroughState {
  return { gas, stepIndex: 0, chosenIndexes: [] };
}

export function useWalkthrough() {
  const [state, setState] = useState(createState(WORKED_CASE));
  const { gas, stepIndex, chosenIndexes } = state;
  const steps = buildWalkthroughSteps(gas);
  const step = steps[stepIndex];

  function chooseOption(index: number) {
    if (!step) return;
    announceAnswerResult(index === step.correctIndex, step.options[step.correctIndex] ?? '');
    setState({ ...state, chosenIndexes: [...chosenIndexes, index] });
  }

  return {
    gas,
    /** Undefined after the last step. */
    step,
    stepIndex,
    stepCount: steps.length,
    chosenIndex: chosenIndexes[stepIndex],
    correctCount: steps.filter(({ correctIndex }, index) => correctIndex === chosenIndexes[index])
      .length,
    chooseOption,
    advanceStep: () => setState({ ...state, stepIndex: stepIndex + 1 }),
    startNextCase: () => setState(createState(generateCase(Math.random))),
  };
}

export type Walkthrough = ReturnType<typeof useWalkthrough>;
