import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme/tokens';

export function ScreenIntro({ title, message }: { title: string; message: string }) {
  return (
    <View style={styles.intro}>
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text color="textMuted">{message}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: spacing.md, marginTop: spacing.md, marginBottom: spacing.sm },
});
