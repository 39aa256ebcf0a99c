import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

interface IllustrationProps {
  width: number;
  viewBoxWidth: number;
  viewBoxHeight: number;
  children: ReactNode;
}

/** A decorative drawing with round strokes, hidden from screen readers. */
export function Illustration({ width, viewBoxWidth, viewBoxHeight, children }: IllustrationProps) {
  return (
    <View aria-hidden>
      <Svg
        width={width}
        height={(width * viewBoxHeight) / viewBoxWidth}
        viewBox={`0 0 ${viewBoxWidth} ${viewBoxHeight}`}
        fill="none"
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        {children}
      </Svg>
    </View>
  );
}
