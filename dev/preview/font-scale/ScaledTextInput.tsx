import { TextInput, type TextInputProps } from 'react-native';

import { useScaledStyle } from './font-scale';

export default function ScaledTextInput(props: TextInputProps) {
  return <TextInput {...props} style={useScaledStyle(props)} />;
}

ScaledTextInput.State = TextInput.State;
