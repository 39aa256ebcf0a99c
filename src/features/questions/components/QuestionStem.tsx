import { memo } from 'react';

import { Text } from '@/components/ui/Text';

import { ClinicalDataTable } from './ClinicalDataTable';
import { QuestionFigure } from './QuestionFigure';
import type { Question } from '../db/question-queries';
import { splitStem } from '../utils/stem';

/** The case, its data and figure, and then the question itself. */
export const QuestionStem = memo(function QuestionStem({ question }: { question: Question }) {
  const { caseParagraphs, prompt } = splitStem(question.stem);

  return (
    <>
      {caseParagraphs.map((paragraph, index) => (
        <Text key={index} variant="stem">
          {paragraph}
        </Text>
      ))}
      {question.clinicalData.length > 0 && <ClinicalDataTable data={question.clinicalData} />}
      {question.figure && <QuestionFigure figure={question.figure} />}
      <Text variant="stem" weight="semibold">
        {prompt}
      </Text>
    </>
  );
});
