import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { IconButton } from '../Button/IconButton';
import { TextField, type TextFieldProps } from './TextField';

export function SearchField(props: TextFieldProps) {
  return (
    <TextField
      compact
      icon={Search}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="search"
      accessory={
        !!props.value && (
          <IconButton
            kind="link"
            icon={X}
            label="Clear search"
            onPress={() => props.onChangeText?.('')}
          />
        )
      }
      {...props}
    />
  );
}
