import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { Logo } from '@/components/illustrations/Logo';
import { LungsIllustration } from '@/components/illustrations/LungsIllustration';
import { TallFooterScreen } from '@/components/layout/TallFooterScreen';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useRuntime } from '@/store/runtime-context';
import { spacing } from '@/theme/tokens';
import { useIsLargeText } from '@/theme/use-is-large-text';

/** The height that the logo, the text and the buttons need. */
const RESERVED_HEIGHT = 500;
const DESCRIPTION_WIDTH = 304;

export function WelcomeScreen() {
  const { sessionStore } = useRuntime();
  const endReason = useStore(sessionStore, (state) => state.endReason);
  const isLargeText = useIsLargeText();
  const { height, fontScale } = useWindowDimensions();
  const illustrationWidth = Math.max(120, Math.min(288, height - RESERVED_HEIGHT * fontScale));

  return (
    <TallFooterScreen
      footer={
        <>
          {endReason === 'deleted' && (
            <Banner
              tone="success"
              icon={CircleCheck}
              message="Your account and its data are deleted."
            />
          )}
          {endReason === 'expired' && (
            <Banner message="Please sign in again. Your progress is safe on this phone." />
          )}
          <Button label="Create a free account" onPress={() => router.push('/sign-up')} />
          <Button label="Sign in" variant="secondary" onPress={() => router.push('/sign-in')} />
          <Button
            label="Email me a sign-in link"
            variant="text"
            onPress={() => router.push('/email-link')}
          />
        </>
      }
    >
      <View style={styles.brand}>
        <Logo />
        <Text variant="title">Eupnea</Text>
      </View>
      <View style={styles.introduction}>
        {!isLargeText && <LungsIllustration width={illustrationWidth} />}
        <Text role="heading" variant="display" align="center">
          {'Breathe easy\non exam day'}
        </Text>
        <Text color="textMuted" align="center" style={{ maxWidth: DESCRIPTION_WIDTH * fontScale }}>
          Board-style practice for respiratory therapy students in the US and Canada.
        </Text>
      </View>
    </TallFooterScreen>
  );
}

const styles = StyleSheet.create({
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    marginTop: spacing.md,
  },
  introduction: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md },
});
