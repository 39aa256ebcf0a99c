import { useState } from 'react';

import { announceAnswerResult } from '@/lib/answer-feedback';

import { generateCase } from '../utils/generate-case';
import {
  gradeChoices,
  PRACTICE_QUESTIONS,
  type PracticeChoices,
  type PracticeQuestionId,
} from '../utils/practice-questions';

export function useGasPractice() {
  const [gas, setGas] = useState(() => generateCase(Math.random));
  const [choices, setChoices] = useState<PracticeChoices>({});
  const [isChecked, setIsChecked] = useState(false);
  const [results, setResults] = useState<boolean[]>([]);
  const grades = gradeChoices(gas, choices);

  function chooseOption(questionId: PracticeQuestionId, optionKey: string) {
    setChoices({ ...choices, [questionId]: optionKey });
  }

  function checkAnswer() {
    const isCorrect = grades.every((grade) => grade.isCorrect);
    const correctAnswers = grades.map(({ title, correctLabel }) => `${title}: ${correctLabel}`);
    announceAnswerResult(isCorrect, correctAnswers.join('. '));
    setResults([...results, isCorrect]);
    setIsChecked(true);
  }

  function startNextCase() {
    setGas(generateCase(Math.random));
    setChoices({});
    setIsChecked(false);
  }

  return {
    gas,
    choices,
    grades,
    results,
    isChecked,
    isComplete: PRACTICE_QUESTIONS.every(({ id }) => choices[id] !== undefined),
    chooseOption,
    checkAnswer,
    startNextCase,
  };
}

export type GasPractice = ReturnType<typeof useGasPractice>;
