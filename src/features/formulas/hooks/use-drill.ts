import { useState } from 'react';

import { announceAnswerResult } from '@/lib/answer-feedback';

import {
  drawNextFormula,
  generateDrill,
  isDrillAnswerCorrect,
  parseAnswerCandidates,
} from '../utils/drills';
import type { Formula } from '../utils/formula';
import { appendUnit, solveFormula } from '../utils/solve-formula';

export type DrillOutcome = 'correct' | 'incorrect' | 'revealed';

/** Draws every problem from `selectedFormula`, or from all formulas if it is undefined. */
export function useDrill(selectedFormula: Formula | undefined) {
  const createDrill = (previousFormula?: Formula) =>
    generateDrill(Math.random, selectedFormula ?? drawNextFormula(Math.random, previousFormula));

  const [drill, setDrill] = useState(() => createDrill());
  const [answerText, setAnswerText] = useState('');
  const [outcome, setOutcome] = useState<DrillOutcome | null>(null);
  const [results, setResults] = useState<boolean[]>([]);

  const solution = solveFormula(drill.formula, drill.values);
  const isAnswerValid = parseAnswerCandidates(drill.formula, answerText).length > 0;

  function recordOutcome(newOutcome: DrillOutcome) {
    const isCorrect = newOutcome === 'correct';
    announceAnswerResult(isCorrect, appendUnit(solution.resultText, drill.formula.unit));
    setResults([...results, isCorrect]);
    setOutcome(newOutcome);
  }

  function checkAnswer() {
    if (!isAnswerValid) return;
    recordOutcome(isDrillAnswerCorrect(drill, answerText) ? 'correct' : 'incorrect');
  }

  function startNextDrill() {
    setDrill(createDrill(drill.formula));
    setAnswerText('');
    setOutcome(null);
  }

  return {
    drill,
    solution,
    answerText,
    isAnswerValid,
    outcome,
    results,
    setAnswerText,
    checkAnswer,
    revealAnswer: () => recordOutcome('revealed'),
    startNextDrill,
  };
}
