import Calculator from 'lucide-react-native/icons/calculator';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useReducer, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { defineStyles } from '@/theme/theme';
import { radii, spacing } from '@/theme/tokens';

import { CalculatorSheet } from './CalculatorSheet';
import { QuestionGridSheet } from './QuestionGridSheet';
import { SubmitExamSheet } from './SubmitExamSheet';
import type { Exam } from '../db/exam-queries';
import { useMoveToIndex } from '../hooks/use-player-writes';
import { applyKey, INITIAL_CALCULATOR_STATE } from '../utils/calculator';

/** The player's footer, and the sheets that it opens. */
export function ExamControls({ exam }: { exam: Exam }) {
  const styles = useThemedStyles();
  const moveToIndex = useMoveToIndex(exam);
  const [openSheet, setOpenSheet] = useState<'grid' | 'calculator' | 'submit' | null>(null);
  // Kept outside its sheet, so that closing the sheet to reread the question loses nothing.
  const [calculatorState, pressCalculatorKey] = useReducer(applyKey, INITIAL_CALCULATOR_STATE);

  const closeSheet = () => setOpenSheet(null);

  function openQuestion(currentIndex: number) {
    closeSheet();
    moveToIndex(currentIndex);
  }

  return (
    <>
      <View style={styles.row}>
        <View style={styles.button}>
          <Button
            label="Back"
            variant="secondary"
            isDisabled={exam.currentIndex === 0}
            onPress={() => openQuestion(exam.currentIndex - 1)}
          />
        </View>
        <View style={styles.iconButton}>
          <IconButton
            icon={LayoutGrid}
            label="All questions"
            color="primaryText"
            onPress={() => setOpenSheet('grid')}
          />
        </View>
        <View style={styles.iconButton}>
          <IconButton
            icon={Calculator}
            label="Calculator"
            color="primaryText"
            onPress={() => setOpenSheet('calculator')}
          />
        </View>
        <View style={styles.button}>
          {exam.currentIndex < exam.length - 1 ? (
            <Button label="Next" onPress={() => openQuestion(exam.currentIndex + 1)} />
          ) : (
            <Button label="Finish" onPress={() => setOpenSheet('submit')} />
          )}
        </View>
      </View>
      {openSheet === 'grid' && (
        <QuestionGridSheet
          exam={exam}
          onSelect={openQuestion}
          onSubmit={() => setOpenSheet('submit')}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'calculator' && (
        <CalculatorSheet
          state={calculatorState}
          onKeyPress={pressCalculatorKey}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'submit' && <SubmitExamSheet exam={exam} onClose={closeSheet} />}
    </>
  );
}

const useThemedStyles = defineStyles(({ colors }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '27%' },
  iconButton: {
    width: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.borderStrong,
  },
}));
