import { Raleway_700Bold } from '@expo-google-fonts/raleway/700Bold';
import { useFonts } from 'expo-font';
import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { ToastHost } from '@/components/ui/ToastHost';
import { useRuntime } from '@/store/runtime-context';
import { type Theme, useTheme } from '@/theme/theme';
import { HEADING_FONT_FAMILY } from '@/theme/tokens';

import { NavigationTapGuard } from './NavigationTapGuard';

void SplashScreen.preventAutoHideAsync();

function createNavigationTheme({ isDark, colors }: Theme) {
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
}

export function RootLayout() {
  const theme = useTheme();
  const { sessionStore } = useRuntime();
  const isRestored = useStore(sessionStore, (state) => state.isRestored);
  const isSignedIn = useStore(sessionStore, (state) => state.session !== null);
  const [areFontsLoaded, fontError] = useFonts({ [HEADING_FONT_FAMILY]: Raleway_700Bold });
  const isReady = isRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeProvider value={createNavigationTheme(theme)}>
          <StatusBar style="auto" />
          <Stack screenOptions={{ headerShown: false }}>
            <Stack.Protected guard={isSignedIn}>
              <Stack.Screen name="(account)" />
            </Stack.Protected>
            <Stack.Protected guard={!isSignedIn}>
              <Stack.Screen name="welcome" />
              <Stack.Screen name="sign-in" />
              <Stack.Screen name="sign-up" />
              <Stack.Screen name="email-link" />
            </Stack.Protected>
            <Stack.Screen name="magic-link" dangerouslySingular />
          </Stack>
          <NavigationTapGuard />
          <ToastHost />
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
