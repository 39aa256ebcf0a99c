import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { spacing, type TextVariant } from '@/theme/tokens';

/** A `ListGroup` row of case paragraphs. */
export function CaseText({ paragraphs, variant }: { paragraphs: string[]; variant?: TextVariant }) {
  return (
    <View style={styles.container}>
      {paragraphs.map((paragraph, index) => (
        <Text key={index} variant={variant}>
          {paragraph}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
