import { router, useNavigation } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';

import { Logo } from '@/components/illustrations/Logo';
import { IconButton } from '@/components/ui/IconButton';
import { spacing } from '@/theme/tokens';

export function PaywallTopBar() {
  const navigation = useNavigation();

  // `router.back()` would pop only the top screen of a paid stack that the paywall covers.
  function closePaywall() {
    if (navigation.canGoBack()) navigation.goBack();
    else router.replace('/');
  }

  return (
    <View style={styles.bar}>
      <Logo width={44} />
      <IconButton icon={X} label="Close" onPress={closePaywall} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginRight: -spacing.md,
  },
});
