import { useNavigation } from 'expo-router';
import { startTransition, useEffect, useState } from 'react';

/**
 * Like `useIsFocused`, but it updates in a transition. Otherwise a tab switch would wait for both
 * screens to render again.
 */
export function useDeferredIsFocused(): boolean {
  const navigation = useNavigation();
  const [isFocused, setIsFocused] = useState(navigation.isFocused);

  useEffect(() => {
    const updateFocus = () => startTransition(() => setIsFocused(navigation.isFocused()));
    const removeFocusListener = navigation.addListener('focus', updateFocus);
    const removeBlurListener = navigation.addListener('blur', updateFocus);
    // The focus may have changed between the render and this effect.
    updateFocus();

    return () => {
      removeFocusListener();
      removeBlurListener();
    };
  }, [navigation]);

  return isFocused;
}
