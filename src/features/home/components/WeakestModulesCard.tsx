import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import Play from 'lucide-react-native/icons/play';
import { StyleSheet, View } from 'react-native';

import { Meter } from '@/components/charts/Meter';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useStartPractice } from '@/features/practice/hooks/use-start-practice';
import { usePassLinePercent } from '@/features/progress/hooks/use-pass-line';
import { MIN_MODULE_ANSWER_COUNT } from '@/features/progress/utils/module-accuracy';
import { formatPercent } from '@/lib/format';
import { MIN_TARGET_SIZE, spacing } from '@/theme/tokens';
import { useIsLargeText } from '@/theme/use-is-large-text';

import { CardHeader } from './CardHeader';
import type { Dashboard } from '../db/dashboard';

const SESSION_QUESTION_COUNT = 10;

type WeakModule = Dashboard['weakestModules'][number];

export function WeakestModulesCard({ modules }: { modules: WeakModule[] }) {
  return (
    <Card>
      <CardHeader title="Weakest modules" />
      {modules.map((module) => (
        <WeakModuleRow key={module.id} module={module} />
      ))}
      {modules.length === 0 && (
        <Text variant="footnote" color="textMuted">
          Answer {MIN_MODULE_ANSWER_COUNT} questions in a module to see where practice will help
          most.
        </Text>
      )}
    </Card>
  );
}

function WeakModuleRow({ module }: { module: WeakModule }) {
  const passLinePercent = usePassLinePercent();
  const startPractice = useStartPractice();
  const isLargeText = useIsLargeText();

  const { id, name, accuracyPercent, openCount } = module;
  const accuracy = formatPercent(accuracyPercent);
  const isLocked = openCount === 0;
  const icon = isLocked ? Lock : Play;

  function openModule() {
    // The module's route explains why it is locked.
    if (isLocked) return router.navigate(`/modules/${id}`);

    const questions = { filters: { moduleIds: [id] }, count: SESSION_QUESTION_COUNT };
    startPractice({ title: name, source: 'practice', moduleId: id, questions });
  }

  return (
    <Touchable
      aria-label={`Practice ${name}, ${accuracy} accuracy${isLocked ? ', locked' : ''}`}
      onPress={openModule}
      style={styles.row}
    >
      <View aria-hidden style={styles.meter}>
        <Meter
          label={name}
          valueText={accuracy}
          percent={accuracyPercent}
          color={accuracyPercent < passLinePercent ? 'accent' : 'primary'}
        />
      </View>
      {isLargeText ? (
        <Icon icon={icon} />
      ) : (
        <IconTile icon={icon} tone={isLocked ? 'neutral' : 'primary'} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TARGET_SIZE, flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  meter: { flex: 1 },
});
