import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { IconButton } from '../Button/IconButton';
import { TextField, type TextFieldProps } from './TextField';

export function PasswordField(props: TextFieldProps) {
  const [shown, setShown] = useState(false);
  return (
    <TextField
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      accessory={
        <IconButton
          kind="link"
          icon={shown ? EyeOff : Eye}
          label={shown ? 'Hide what I type' : 'Show what I type'}
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
    />
  );
}
