import type { LucideIcon } from 'lucide-react-native';
import Award from 'lucide-react-native/icons/award';
import Crown from 'lucide-react-native/icons/crown';
import Flame from 'lucide-react-native/icons/flame';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Sprout from 'lucide-react-native/icons/sprout';
import Target from 'lucide-react-native/icons/target';
import Trophy from 'lucide-react-native/icons/trophy';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { defineStyles } from '@/theme/theme';
import { radii } from '@/theme/tokens';

import type { MilestoneStatus } from '../utils/milestones';

const ICONS: Record<MilestoneStatus['code'], LucideIcon> = {
  'answers-100': Sprout,
  'answers-500': Award,
  'answers-1000': Trophy,
  'streak-7': Flame,
  'streak-30': Crown,
  'module-80': Target,
  'first-exam': GraduationCap,
};

/** Decorative: filled once earned, and a dashed outline until then. */
export function MilestoneMedal({ milestone }: { milestone: MilestoneStatus }) {
  const styles = useThemedStyles();
  const isEarned = milestone.earnedAt !== null;

  return (
    <View style={[styles.medal, isEarned ? styles.earned : styles.unearned]}>
      <Icon icon={ICONS[milestone.code]} color={isEarned ? 'onPrimary' : 'textMuted'} />
    </View>
  );
}

const useThemedStyles = defineStyles(({ colors }) => ({
  medal: {
    width: 40,
    flexShrink: 1,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
  },
  earned: { borderColor: colors.accent, backgroundColor: colors.accent },
  unearned: { borderStyle: 'dashed', borderColor: colors.borderStrong },
}));
