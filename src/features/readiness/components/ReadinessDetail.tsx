import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';

import { Screen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { Header } from '@/components/navigation/Header';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useAccess } from '@/features/billing/hooks/use-access';
import { useStartPractice } from '@/features/practice/hooks/use-start-practice';
import { formatCount } from '@/lib/format';

import { MethodSheet } from './MethodSheet';
import { ModuleAccuracy } from './ModuleAccuracy';
import { PartEstimates } from './PartEstimates';
import { ReadinessHero } from './ReadinessHero';
import { SectionAccuracy } from './SectionAccuracy';
import type { Readiness } from '../utils/readiness';
import { type Recommendation, recommendSession } from '../utils/recommend-session';

export function ReadinessDetail({ readiness }: { readiness: Readiness }) {
  const { accessLevel, hasFullAccess } = useAccess();
  const [isMethodOpen, setIsMethodOpen] = useState(false);
  const recommendation = recommendSession(readiness);

  const methodButton = (
    <IconButton icon={Info} label="How the estimate works" onPress={() => setIsMethodOpen(true)} />
  );
  const unlockButton = !hasFullAccess && (
    <Button
      label={accessLevel === 'unverified' ? 'Confirm your plan' : 'See full access'}
      onPress={() => router.navigate('/paywall')}
    />
  );

  return (
    <Screen
      header={<Header title="Readiness" actions={methodButton} />}
      footer={recommendation ? <PracticeButton {...recommendation} /> : unlockButton}
    >
      <ReadinessHero readiness={readiness} />
      {readiness.estimate && (
        <Text variant="footnote" color="textMuted" align="center">
          A guide for your studying, not a chance of passing.
        </Text>
      )}
      {recommendation && (
        <Section title="What would help most">
          <ListGroup>
            <ListRow
              icon={Sparkles}
              title={recommendation.title}
              subtitle={recommendation.reason}
            />
          </ListGroup>
        </Section>
      )}
      {readiness.estimate && <PartEstimates parts={readiness.estimate.parts} />}
      <SectionAccuracy sections={readiness.sections} />
      <ModuleAccuracy modules={readiness.modules} />
      {isMethodOpen && <MethodSheet onClose={() => setIsMethodOpen(false)} />}
    </Screen>
  );
}

function PracticeButton({ title, moduleId, filters, count }: Recommendation) {
  const startPractice = useStartPractice();
  return (
    <Button
      label={`Practice ${formatCount(count, 'question')}`}
      onPress={() =>
        startPractice({ title, moduleId, source: 'practice', questions: { filters, count } })
      }
    />
  );
}
