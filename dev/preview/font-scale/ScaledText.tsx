import { Text, type TextProps } from 'react-native';

import { useScaledStyle } from './font-scale';

export default function ScaledText(props: TextProps) {
  return <Text {...props} style={useScaledStyle(props)} />;
}
