import { router } from 'expo-router';
import GitBranch from 'lucide-react-native/icons/git-branch';
import Layers from 'lucide-react-native/icons/layers';
import Library from 'lucide-react-native/icons/library';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Lock from 'lucide-react-native/icons/lock';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Shuffle from 'lucide-react-native/icons/shuffle';
import { StyleSheet, View } from 'react-native';

import { TouchableCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { useAccess } from '@/features/billing/hooks/use-access';
import { countFreeScenarios } from '@/features/content/db/content-queries';
import { useLocalQuery } from '@/store/local-data-hooks';
import { spacing } from '@/theme/tokens';
import { useIsCompact } from '@/theme/use-is-compact';

/** In a narrower window, a lock does not fit beside the longest label, so it replaces the icon. */
const MIN_INLINE_LOCK_WIDTH = 375;

export function StudyShortcuts() {
  const { hasFullAccess } = useAccess();
  const isSingleColumn = useIsCompact();
  const hasRoomForLock = !useIsCompact(MIN_INLINE_LOCK_WIDTH) || isSingleColumn;
  const { data: freeScenarioCount = 0 } = useLocalQuery(['freeScenarioCount'], countFreeScenarios);

  const shortcuts = [
    { label: 'Mixed set', icon: Shuffle, href: '/mixed', isFree: true },
    { label: 'Review', icon: RotateCcw, href: '/review', isFree: true },
    { label: 'Flashcards', icon: Layers, href: '/flashcards', isFree: false },
    { label: 'Scenarios', icon: GitBranch, href: '/scenarios', isFree: freeScenarioCount > 0 },
    { label: 'Library', icon: Library, href: '/library', isFree: false },
    { label: 'Tips', icon: Lightbulb, href: '/tips', isFree: false },
  ];

  return (
    <View style={styles.grid}>
      {shortcuts.map(({ label, icon, href, isFree }) => {
        const isLocked = !isFree && !hasFullAccess;
        return (
          <TouchableCard
            key={href}
            aria-label={isLocked ? `${label}, locked` : label}
            onPress={() => router.navigate(href)}
            style={[styles.tile, isSingleColumn && styles.fullWidthTile]}
          >
            {isLocked && !hasRoomForLock ? (
              <IconTile icon={Lock} tone="neutral" />
            ) : (
              <IconTile icon={icon} />
            )}
            <Text variant="footnote" weight="semibold">
              {label}
            </Text>
            {isLocked && hasRoomForLock && (
              <View style={styles.lock}>
                <Icon icon={Lock} size={14} />
              </View>
            )}
          </TouchableCard>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '45%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: 10,
  },
  fullWidthTile: { flexBasis: '100%' },
  lock: { position: 'absolute', right: spacing.md },
});
