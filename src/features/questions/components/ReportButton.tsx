import MessageSquareWarning from 'lucide-react-native/icons/message-square-warning';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';

import { ReportSheet } from './ReportSheet';
import type { Question } from '../db/question-queries';

export function ReportButton({ question }: { question: Question }) {
  const [isReporting, setIsReporting] = useState(false);

  return (
    <>
      <Button
        label="Report this question"
        variant="text"
        icon={MessageSquareWarning}
        onPress={() => setIsReporting(true)}
      />
      {isReporting && <ReportSheet question={question} onClose={() => setIsReporting(false)} />}
    </>
  );
}
