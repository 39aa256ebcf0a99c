import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import Timer from 'lucide-react-native/icons/timer';
import { useEffect } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { MS_PER_MINUTE } from '@/lib/dates';
import { useLocalMutation } from '@/store/local-data-hooks';
import { showToast } from '@/store/toast-store';
import { defineStyles } from '@/theme/theme';
import { radii, spacing } from '@/theme/tokens';

import { expireExam } from '../db/exam-lifecycle';
import { useCountdown } from '../hooks/use-countdown';
import { formatCountdown } from '../utils/format-time';

const WARNING_MINUTES = 5;

function getTimerPhase(remainingMs: number) {
  if (remainingMs === 0) return 'expired';
  return remainingMs < WARNING_MINUTES * MS_PER_MINUTE ? 'warning' : 'running';
}

/** Counts down to `endsAt`, warns shortly before it, and expires the exam on reaching it. */
export function ExamTimer({ examId, endsAt }: { examId: string; endsAt: string }) {
  const styles = useThemedStyles();
  const countdown = useCountdown(endsAt, formatCountdown);
  const phase = useCountdown(endsAt, getTimerPhase);
  const { mutate: saveExpiry } = useLocalMutation(expireExam);

  useEffect(() => {
    if (phase === 'expired') saveExpiry(examId);
    if (phase === 'warning') {
      void notificationAsync(NotificationFeedbackType.Warning);
      showToast({ message: `Less than ${WARNING_MINUTES} minutes left.` });
    }
  }, [examId, phase, saveExpiry]);

  const color = phase === 'running' ? 'text' : 'warning';
  return (
    <View
      accessible
      role="timer"
      aria-label={`Time left: ${countdown}`}
      style={[styles.timer, phase !== 'running' && styles.warning]}
    >
      <Icon icon={Timer} size={18} color={color} />
      <Text weight="semibold" color={color} maxFontSizeMultiplier={1.3} style={styles.countdown}>
        {countdown}
      </Text>
    </View>
  );
}

const useThemedStyles = defineStyles(({ colors }) => ({
  timer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.badge,
    backgroundColor: colors.surfaceMuted,
  },
  warning: { backgroundColor: colors.warningSoft },
  countdown: { fontVariant: ['tabular-nums'] },
}));
