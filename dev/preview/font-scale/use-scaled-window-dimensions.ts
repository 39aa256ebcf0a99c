import { type ScaledSize, useWindowDimensions } from 'react-native';

import { useFontScale } from './font-scale';

export default function useScaledWindowDimensions(): ScaledSize {
  return { ...useWindowDimensions(), fontScale: useFontScale() };
}
