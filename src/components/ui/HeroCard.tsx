import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/theme/theme';
import { radii, spacing } from '@/theme/tokens';
import { useIsCompact } from '@/theme/use-is-compact';

interface HeroCardProps {
  /** Usually a `ProgressRing`. */
  graphic: ReactNode;
  /** Text in the `onHero` and `onHeroMuted` colors. */
  children: ReactNode;
  footer?: ReactNode;
}

export function HeroCard({ graphic, children, footer }: HeroCardProps) {
  const { colors } = useTheme();
  const isCompact = useIsCompact();

  return (
    <LinearGradient
      colors={[colors.heroStart, colors.heroEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.card}
    >
      <View style={isCompact ? styles.column : styles.row}>
        {graphic}
        <View style={styles.text}>{children}</View>
      </View>
      {footer}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, padding: spacing.lg, borderRadius: radii.hero },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  column: { gap: spacing.md },
  text: { flexShrink: 1, gap: 2 },
});
