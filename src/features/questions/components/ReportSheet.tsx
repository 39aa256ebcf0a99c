import { useState } from 'react';
import { StyleSheet } from 'react-native';

import type { QuestionReport } from '@/api/types';
import { Button } from '@/components/ui/Button';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { useIsOffline } from '@/lib/connectivity';
import { useExclusiveMutate } from '@/lib/use-exclusive-mutate';
import { useLocalMutation } from '@/store/local-data-hooks';
import { showToast } from '@/store/toast-store';

import { DraftField } from './DraftField';
import { DraftSheet } from './DraftSheet';
import type { Question } from '../db/question-queries';
import { saveReport } from '../db/report-queries';
import { isUserTextTooLong } from '../utils/user-text';

type ReportReason = QuestionReport['reason'];

const REASONS: { value: ReportReason; label: string }[] = [
  { value: 'wrongKey', label: 'Answer is wrong' },
  { value: 'unclear', label: 'Unclear' },
  { value: 'outdated', label: 'Out of date' },
  { value: 'typo', label: 'Typo' },
  { value: 'other', label: 'Other' },
];

export function ReportSheet({ question, onClose }: { question: Question; onClose: () => void }) {
  const isOffline = useIsOffline();
  const writeReport = useExclusiveMutate(useLocalMutation(saveReport));
  const [reason, setReason] = useState<ReportReason | null>(null);
  const [draft, setDraft] = useState('');
  const comment = draft.trim();

  function confirmReport() {
    onClose();
    showToast({
      message: isOffline
        ? 'Thanks. We’ll send it when you’re back online.'
        : 'Thanks. Your report helps every student.',
    });
  }

  function submitReport() {
    if (reason === null) return;
    writeReport(
      { questionId: question.id, questionVersion: question.version, reason, comment },
      { onSuccess: confirmReport },
    );
  }

  return (
    <DraftSheet
      title="What needs fixing?"
      height={448}
      hasUnsavedText={comment !== ''}
      onClose={onClose}
    >
      <ChipGroup label="Reason">
        {REASONS.map(({ value, label }) => (
          <Chip
            key={value}
            role="radio"
            label={label}
            isSelected={value === reason}
            onPress={() => setReason(value)}
          />
        ))}
      </ChipGroup>
      <DraftField
        label="Comment (optional)"
        placeholder="A detail or a source helps our editors."
        draft={draft}
        onChangeText={setDraft}
        style={styles.input}
      />
      <Button
        label="Send report"
        isDisabled={reason === null || isUserTextTooLong(draft)}
        onPress={submitReport}
      />
    </DraftSheet>
  );
}

const styles = StyleSheet.create({ input: { height: 92 } });
