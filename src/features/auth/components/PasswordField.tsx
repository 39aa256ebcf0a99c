import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';

import { MIN_PASSWORD_LENGTH } from '../utils/credential-schemas';

export function PasswordField({ isNew, ...props }: TextFieldProps & { isNew: boolean }) {
  const [isVisible, setIsVisible] = useState(false);

  return (
    <TextField
      secureTextEntry={!isVisible}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="go"
      hint={isNew ? `${MIN_PASSWORD_LENGTH} or more characters of any kind` : undefined}
      trailing={
        <IconButton
          icon={isVisible ? EyeOff : Eye}
          label={isVisible ? 'Hide password' : 'Show password'}
          color="textMuted"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
