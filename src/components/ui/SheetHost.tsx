import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

import { DoubleTapOverlay } from './DoubleTapOverlay';

const useSheetStore = create(() => ({ openCount: 0, changeCount: 0 }));

function updateOpenCount(offset: 1 | -1): void {
  useSheetStore.setState(({ openCount, changeCount }) => ({
    openCount: openCount + offset,
    changeCount: changeCount + 1,
  }));
}

/** Counts a sheet as open until the returned function is called. */
export function registerOpenSheet(): () => void {
  updateOpenCount(1);
  return () => updateOpenCount(-1);
}

/** Draws sheets above `children`, and hides `children` from screen readers while one is open. */
export function SheetHost({ children }: { children: ReactNode }) {
  const { openCount, changeCount } = useSheetStore();

  return (
    <>
      <BottomSheetModalProvider>
        <View aria-hidden={openCount > 0} collapsable={false} style={styles.screens}>
          {children}
        </View>
      </BottomSheetModalProvider>
      {/* With reduced motion, a sheet opens or closes between the halves of a double tap. */}
      <DoubleTapOverlay key={changeCount} />
    </>
  );
}

const styles = StyleSheet.create({ screens: { flex: 1 } });
