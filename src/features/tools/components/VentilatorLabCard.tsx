import { router } from 'expo-router';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Lock from 'lucide-react-native/icons/lock';
import Target from 'lucide-react-native/icons/target';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { defineStyles } from '@/theme/theme';
import { MIN_TARGET_SIZE, radii, spacing } from '@/theme/tokens';

import { WaveformIllustration } from './WaveformIllustration';

export function VentilatorLabCard({ isLocked }: { isLocked: boolean }) {
  const styles = useThemedStyles();

  return (
    <ListGroup hasIcons={false}>
      <Touchable
        aria-label={isLocked ? 'Ventilator lab, locked' : undefined}
        onPress={() => router.navigate('/ventilator')}
        style={styles.panel}
      >
        <View style={styles.titleRow}>
          <View style={styles.text}>
            <Text variant="title" color="onMonitor">
              Ventilator lab
            </Text>
            <Text variant="footnote" color="onMonitorMuted">
              Change the lung and watch the waves
            </Text>
          </View>
          <View style={[styles.indicator, isLocked && styles.lockedIndicator]}>
            <Icon
              icon={isLocked ? Lock : ArrowRight}
              color={isLocked ? 'onMonitor' : 'onPrimary'}
            />
          </View>
        </View>
        <WaveformIllustration />
      </Touchable>
      <ListRow
        icon={Target}
        tone="warning"
        title="Challenges"
        subtitle="Find the settings that fix the patient"
        isLocked={isLocked}
        onPress={() => router.navigate('/ventilator/challenges')}
      />
    </ListGroup>
  );
}

const useThemedStyles = defineStyles(({ colors }) => ({
  panel: { gap: spacing.md, padding: spacing.lg, backgroundColor: colors.monitor },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: 2 },
  indicator: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  lockedIndicator: { backgroundColor: colors.monitorGrid },
}));
