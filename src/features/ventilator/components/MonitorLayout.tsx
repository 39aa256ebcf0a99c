import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { type ReactNode, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { Screen } from '@/components/layout/Screen';
import { Header } from '@/components/navigation/Header';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { useAnnouncement } from '@/lib/use-announcement';
import { defineStyles } from '@/theme/theme';
import { radii, spacing } from '@/theme/tokens';

import { LoopCharts, type MonitorChartsProps, ScalarCharts } from './MonitorCharts';
import { MonitorText } from './MonitorText';
import { ReadingGrid } from './ReadingGrid';
import { solveBreath } from '../utils/lung-model';
import { isAtExhalationLimit } from '../utils/setting-limits';

const CHART_HEIGHT_FRACTION = 0.3;
const MIN_CHART_HEIGHT = 180;

interface MonitorLayoutProps extends MonitorChartsProps {
  title: string;
  onReset: () => void;
  /** From 0 to 1, drawn under the header. */
  progress?: number;
  footer?: ReactNode;
  children: ReactNode;
}

/** A screen whose monitor stays pinned while `children` scroll under it. */
export function MonitorLayout({
  title,
  settings,
  reference,
  onReset,
  progress,
  footer,
  children,
}: MonitorLayoutProps) {
  const styles = useThemedStyles();
  const { height } = useWindowDimensions();
  const [isLoopView, setIsLoopView] = useState(false);
  const Charts = isLoopView ? LoopCharts : ScalarCharts;
  const limitNotice = isAtExhalationLimit(settings)
    ? 'Sliders stop here to leave time to exhale'
    : null;
  useAnnouncement(limitNotice);

  const header = (
    <Header
      title={title}
      progress={progress}
      accessory={
        <Chip label="Loops" isSelected={isLoopView} onPress={() => setIsLoopView(!isLoopView)} />
      }
      actions={<IconButton icon={RotateCcw} label="Reset settings" onPress={onReset} />}
    />
  );

  return (
    <Screen layout="fixed" header={header} footer={footer}>
      <View style={styles.monitor}>
        <View style={[styles.charts, { height: height * CHART_HEIGHT_FRACTION }]}>
          <Charts settings={settings} reference={reference} />
          {limitNotice !== null && (
            <MonitorText role="alert" weight="semibold" color="monitor" style={styles.limitNotice}>
              {limitNotice}
            </MonitorText>
          )}
        </View>
        <View style={styles.divider} />
        <ReadingGrid breath={solveBreath(settings)} />
      </View>
      <ScrollView contentContainerStyle={styles.controls}>{children}</ScrollView>
    </Screen>
  );
}

const useThemedStyles = defineStyles(({ colors }) => ({
  monitor: {
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
    backgroundColor: colors.monitor,
  },
  charts: { minHeight: MIN_CHART_HEIGHT, gap: 2 },
  // An overlay, because a change of height would move the slider during a drag.
  limitNotice: {
    position: 'absolute',
    bottom: -2,
    alignSelf: 'center',
    overflow: 'hidden',
    paddingHorizontal: spacing.sm,
    paddingVertical: 1,
    borderRadius: radii.badge,
    backgroundColor: colors.traceYellow,
  },
  divider: { height: 1, backgroundColor: colors.monitorGrid },
  controls: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.md },
}));
