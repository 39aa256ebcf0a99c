import { router } from 'expo-router';
import Calculator from 'lucide-react-native/icons/calculator';
import Droplets from 'lucide-react-native/icons/droplets';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Lock from 'lucide-react-native/icons/lock';
import { StyleSheet, View } from 'react-native';

import { TouchableCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme/tokens';
import { useIsCompact } from '@/theme/use-is-compact';

const MIN_TILE_LAYOUT_WIDTH = 355;

const TOOLS = [
  { mode: 'steps', icon: ListOrdered, title: 'Five steps', subtitle: 'Learn on a worked case' },
  {
    mode: 'calculator',
    icon: Calculator,
    title: 'Calculator',
    subtitle: 'Interpret any blood gas',
  },
  { mode: 'practice', icon: Droplets, title: 'Practice', subtitle: 'A new case every time' },
];

function openTool(mode: string) {
  router.navigate(`/blood-gas?mode=${mode}`);
}

export function BloodGasTiles({ isLocked }: { isLocked: boolean }) {
  const isCompact = useIsCompact(MIN_TILE_LAYOUT_WIDTH);

  if (isCompact)
    return (
      <ListGroup>
        {TOOLS.map(({ mode, ...row }) => (
          <ListRow key={mode} {...row} isLocked={isLocked} onPress={() => openTool(mode)} />
        ))}
      </ListGroup>
    );

  return (
    <View style={styles.row}>
      {TOOLS.map(({ mode, icon, title, subtitle }) => (
        <TouchableCard
          key={mode}
          aria-label={isLocked ? `${title}, ${subtitle}, locked` : undefined}
          onPress={() => openTool(mode)}
          style={styles.tile}
        >
          <View style={styles.iconRow}>
            <IconTile icon={icon} tone={isLocked ? 'neutral' : 'primary'} />
            {isLocked && <Icon icon={Lock} size={16} />}
          </View>
          <View>
            <Text variant="callout" weight="semibold">
              {title}
            </Text>
            <Text variant="caption" color="textMuted">
              {subtitle}
            </Text>
          </View>
        </TouchableCard>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  tile: { flex: 1, padding: spacing.md },
  iconRow: { flexDirection: 'row', justifyContent: 'space-between' },
});
