import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';

import { Logo } from '@/components/illustrations/Logo';
import { IconButton } from '@/components/ui/IconButton';
import { goBack } from '@/lib/navigation';
import { spacing } from '@/theme/tokens';

export function PaywallTopBar() {
  return (
    <View style={styles.bar}>
      <Logo width={44} />
      <IconButton icon={X} label="Close" onPress={goBack} />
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
