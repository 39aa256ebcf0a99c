import Target from 'lucide-react-native/icons/target';
import { useEffect, useState } from 'react';
import { BackHandler } from 'react-native';

import { IconIllustration } from '@/components/illustrations/IconIllustration';
import { Screen } from '@/components/layout/Screen';
import { ScreenIntro } from '@/components/layout/ScreenIntro';
import { Header } from '@/components/navigation/Header';
import { Button } from '@/components/ui/Button';
import { DoubleTapOverlay } from '@/components/ui/DoubleTapOverlay';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { SignOutSheet } from '@/features/auth/components/SignOutSheet';
import { formatCount } from '@/lib/format';
import { useLocalMutation } from '@/store/local-data-hooks';

import { DailyGoalField } from '../components/DailyGoalField';
import { ExamDatePicker } from '../components/ExamDatePicker';
import { TrackPicker } from '../components/TrackPicker';
import { updateProfile } from '../db/profile-queries';
import { useProfile } from '../hooks/use-profile';
import { parseDailyGoal } from '../utils/daily-goal';

const STEPS = ['track', 'examDate', 'dailyGoal'] as const;

export function OnboardingScreen() {
  const profile = useProfile();
  const saveProfile = useLocalMutation(updateProfile);
  const [stepIndex, setStepIndex] = useState(0);
  const [track, setTrack] = useState(profile.track);
  const [examDate, setExamDate] = useState(profile.examDate);
  const [goalText, setGoalText] = useState(String(profile.dailyGoal));
  const [isSigningOut, setIsSigningOut] = useState(false);

  const step = STEPS[stepIndex];
  const dailyGoal = parseDailyGoal(goalText);

  useEffect(() => {
    if (stepIndex === 0) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setStepIndex(stepIndex - 1);
      return true;
    });
    return () => subscription.remove();
  }, [stepIndex]);

  function finishOnboarding() {
    if (dailyGoal === null) return;
    saveProfile.mutate({ track, examDate, dailyGoal, onboardedAt: new Date().toISOString() });
  }

  return (
    <>
      <Screen
        layout="numberForm"
        header={
          <Header
            title={`Step ${stepIndex + 1} of ${STEPS.length}`}
            progress={(stepIndex + 1) / STEPS.length}
            onLeave={() => (stepIndex === 0 ? setIsSigningOut(true) : setStepIndex(stepIndex - 1))}
          />
        }
        footer={
          step === 'dailyGoal' ? (
            <Button
              label="Start studying"
              isDisabled={dailyGoal === null}
              isLoading={saveProfile.isPending}
              onPress={finishOnboarding}
            />
          ) : (
            <Button label="Continue" onPress={() => setStepIndex(stepIndex + 1)} />
          )
        }
      >
        {step === 'track' && (
          <>
            <ScreenIntro
              title="Which exam are you preparing for?"
              message="We match your questions and mock exams to it. You can change this later."
            />
            <TrackPicker value={track} onChange={setTrack} />
          </>
        )}
        {step === 'examDate' && (
          <>
            <ScreenIntro
              title="When is your exam?"
              message="With a date, we pace your days so that you see every question in time."
            />
            <ExamDatePicker value={examDate} onChange={setExamDate} />
          </>
        )}
        {step === 'dailyGoal' && (
          <>
            <ScreenIntro
              title="Set your daily goal"
              message="Pick a number you can reach even on a long clinical day."
            />
            <DailyGoalField value={goalText} onChangeText={setGoalText} />
            {dailyGoal !== null && (
              <StatusMessage
                illustration={<IconIllustration icon={Target} />}
                title={`${formatCount(7 * dailyGoal, 'question')} a week`}
                message="A few spare minutes at a time add up."
              />
            )}
          </>
        )}
        {isSigningOut && <SignOutSheet onClose={() => setIsSigningOut(false)} />}
      </Screen>
      <DoubleTapOverlay key={step} />
    </>
  );
}
