import { Dimensions, type TextProps } from 'react-native';

import { devSettings } from '../dev-settings';

/** The elements that react-native-web renders for `Text`, nested `Text` and `TextInput`. */
const TEXT_SELECTOR = '[dir="auto"], [dir="auto"] span';

interface Fiber {
  memoizedProps: TextProps | null;
  return: Fiber | null;
}

/** react-native-web drops this prop, so it is read from the element's React fiber. */
function findMaxFontSizeMultiplier(element: Element): number {
  const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'));
  for (let fiber: Fiber | null = fiberEntry?.[1]; fiber; fiber = fiber.return) {
    const multiplier = fiber.memoizedProps?.maxFontSizeMultiplier;
    if (multiplier) return multiplier;
  }
  return Infinity;
}

/** Returns filled animations, which override a style without changing what React rendered. */
function scaleTextElements(fontScale: number): Animation[] {
  // Nested text inherits its size, so every size is read before any is overridden.
  const overrides = Array.from(document.querySelectorAll(TEXT_SELECTOR), (element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    const multiplier = Math.min(fontScale, findMaxFontSizeMultiplier(element));
    const keyframe = {
      fontSize: `calc(${fontSize} * ${multiplier})`,
      lineHeight: lineHeight === 'normal' ? lineHeight : `calc(${lineHeight} * ${multiplier})`,
    };
    return { element, keyframe };
  });
  return overrides.map(({ element, keyframe }) => element.animate(keyframe, { fill: 'forwards' }));
}

/** Applies `devSettings.fontScale` on each resize, because a browser's font scale is always 1. */
export function emulateFontScale(): void {
  let animations: Animation[] = [];

  function updateText() {
    const { fontScale } = Dimensions.get('window');
    animations.forEach((animation) => animation.cancel());
    animations = fontScale === 1 ? [] : scaleTextElements(fontScale);
  }

  const observer = new MutationObserver(updateText);
  // Added before the app renders, so `useWindowDimensions` receives the changed value.
  Dimensions.addEventListener('change', ({ window }) => {
    window.fontScale = devSettings.fontScale ?? 1;
    if (window.fontScale === 1) observer.disconnect();
    else observer.observe(document.body, { childList: true, subtree: true });
    updateText();
  });
}
