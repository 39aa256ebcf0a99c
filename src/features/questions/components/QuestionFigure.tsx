import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import type { Figure } from '@/api/types';
import { Text } from '@/components/ui/Text';
import { defineStyles } from '@/theme/theme';
import { radii, spacing } from '@/theme/tokens';

const VIEW_BOX_PATTERN = /viewBox=["']([^"']+)/;

function getAspectRatio(svg: string): number {
  const [, , width, height] =
    VIEW_BOX_PATTERN.exec(svg)?.[1]
      ?.trim()
      .split(/[\s,]+/) ?? [];
  return Number(width) / Number(height) || 2;
}

export function QuestionFigure({ figure }: { figure: Figure }) {
  const styles = useThemedStyles();
  const description = (
    <Text variant="footnote" color="onMonitor" style={styles.description}>
      {figure.altText}
    </Text>
  );

  return (
    <View
      accessible
      role="img"
      aria-label={figure.altText}
      style={[styles.panel, { aspectRatio: getAspectRatio(figure.svg) }]}
    >
      <SvgXml xml={figure.svg} width="100%" height="100%" fallback={description} />
    </View>
  );
}

const useThemedStyles = defineStyles(({ colors }) => ({
  panel: {
    width: '100%',
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.monitor,
  },
  description: { padding: spacing.lg },
}));
