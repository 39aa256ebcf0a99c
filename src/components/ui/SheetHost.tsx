import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

const useOpenSheetCount = create(() => 0);

/** Counts a sheet as open until the returned function is called. */
export function registerOpenSheet(): () => void {
  useOpenSheetCount.setState((count) => count + 1);
  return () => useOpenSheetCount.setState((count) => count - 1);
}

/** Draws sheets above `children`, and hides `children` from screen readers while one is open. */
export function SheetHost({ children }: { children: ReactNode }) {
  const isCovered = useOpenSheetCount((count) => count > 0);

  return (
    <BottomSheetModalProvider>
      <View aria-hidden={isCovered} collapsable={false} style={styles.screens}>
        {children}
      </View>
    </BottomSheetModalProvider>
  );
}

const styles = StyleSheet.create({ screens: { flex: 1 } });
