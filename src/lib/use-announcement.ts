import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Reads `message` to a screen reader when it appears or changes. iOS has no live regions. */
export function useAnnouncement(message: string | null | undefined): void {
  const isScreenFocused = useIsFocused();

  useEffect(() => {
    if (message && isScreenFocused) AccessibilityInfo.announceForAccessibility(message);
  }, [message, isScreenFocused]);
}
