import type { BottomTabBarProps } from 'expo-router/js-tabs';
import BookOpen from 'lucide-react-native/icons/book-open';
import Calculator from 'lucide-react-native/icons/calculator';
import House from 'lucide-react-native/icons/house';
import Timer from 'lucide-react-native/icons/timer';
import User from 'lucide-react-native/icons/user';
import { Platform, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { defineStyles } from '@/theme/theme';
import { MAX_CONTENT_WIDTH } from '@/theme/tokens';

const TABS = [
  { routeName: 'index', label: 'Home', icon: House },
  { routeName: 'study', label: 'Study', icon: BookOpen },
  { routeName: 'exam', label: 'Exam', icon: Timer },
  { routeName: 'tools', label: 'Tools', icon: Calculator },
  { routeName: 'profile', label: 'Profile', icon: User },
];

/** iOS has no trait for the tab role, so VoiceOver needs a button whose label names it. */
function getTabRoleProps(label: string, index: number): TouchableProps {
  return Platform.OS === 'ios'
    ? { role: 'button', 'aria-label': `${label}, tab, ${index + 1} of ${TABS.length}` }
    : { role: 'tab' };
}

interface TabBarProps extends BottomTabBarProps {
  /** Called after a press has switched to the tab. */
  onTabOpen: (routeName: string) => void;
}

export function TabBar({ state, navigation, insets, onTabOpen }: TabBarProps) {
  const styles = useThemedStyles();

  function openTab(routeName: string) {
    navigation.navigate(routeName);
    onTabOpen(routeName);
  }

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ routeName, label, icon }, index) => {
          const isSelected = state.routes[state.index]?.name === routeName;
          const color = isSelected ? 'primaryText' : 'textMuted';
          return (
            <Touchable
              key={routeName}
              {...getTabRoleProps(label, index)}
              aria-selected={isSelected}
              onPress={() => openTab(routeName)}
              style={styles.tab}
            >
              <Icon icon={icon} size={24} color={color} />
              <Text
                variant="caption"
                color={color}
                weight={isSelected ? 'semibold' : undefined}
                maxFontSizeMultiplier={1.3}
              >
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useThemedStyles = defineStyles(({ colors }) => ({
  bar: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
  tabs: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center', flexDirection: 'row' },
  tab: { flex: 1, minHeight: 58, alignItems: 'center', justifyContent: 'center', gap: 2 },
}));
